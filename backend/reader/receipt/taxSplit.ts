import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import type {ReceiptPart, ReceiptReading} from '@aotoji/books/records/receiptReading';
import {computeIncludedTaxYen} from '@aotoji/books/tax/rates';
import {prorateYen, sumYen} from '@aotoji/books/yen';
import {type Figure, findTaxRate, listValues, type TaxRate} from './figures';
import {compileKeywords} from './keywords';
import type {Line} from './lines';

type TaxSplit = Pick<ReceiptReading, 'total10' | 'total8' | 'parts'>;
/** Tax-inclusive yen. */
type RateTotals = Record<TaxRate, number>;

const TAX_RATES = [10, 8] as const;
const MAX_UNTAXED_PART_COUNT = 4;
/** Each rate's tax is rounded separately. */
const MAX_ROUNDING_YEN = 2;
/** A closing parenthesis that was read as a digit. */
const MISREAD_PARENTHESIS = /\([^)]*[1357]$/;
const TAX_WORD = compileKeywords(/税|対象|tax/);
/** "※印は軽減税率(8%)対象" is printed whether or not any item has the mark. */
const LEGEND = compileKeywords(/印|マーク|は軽|です|適用商品|対象(?:商品|品目)/);

/** Shops round tax down, up or to the nearest yen. */
function isRoundingOf(printedYen: number, truncatedYen: number): boolean {
  return printedYen === truncatedYen || printedYen === truncatedYen + 1;
}

function listTaxes(figures: readonly Figure[], rate: TaxRate): number[] {
  return listValues(
    figures.filter(figure => (figure.rate ?? rate) === rate),
    'tax',
  );
}

function isIncludedTaxPrinted(
  figures: readonly Figure[],
  amountYen: number,
  rate: TaxRate,
): boolean {
  const expectedYen = computeIncludedTaxYen(amountYen, `taxable${rate}`);
  return listTaxes(figures, rate).some(taxYen => taxYen > 0 && isRoundingOf(taxYen, expectedYen));
}

/** The rate at which a printed tax is the tax included in `amountYen`. */
export function findIncludedTaxRate(
  figures: readonly Figure[],
  amountYen: number,
): TaxRate | undefined {
  return TAX_RATES.find(rate => isIncludedTaxPrinted(figures, amountYen, rate));
}

/** The possible tax-inclusive totals at one rate, likeliest first. */
function listRateCandidates(figures: readonly Figure[], rate: TaxRate): number[] {
  const bases = figures.filter(figure => figure.role === 'taxBase' && figure.value > 0);
  const confirmed = bases.flatMap(({value, rate: printedRate = rate}) => {
    if (printedRate !== rate) return [];
    const addedTaxes = listTaxes(figures, rate).filter(taxYen =>
      isRoundingOf(taxYen, prorateYen(value, rate, 100)),
    );
    return [
      ...(isIncludedTaxPrinted(figures, value, rate) ? [value] : []),
      ...addedTaxes.map(taxYen => value + taxYen),
    ];
  });
  const printed = bases.filter(base => base.rate === rate).map(base => base.value);
  const withTax = printed.map(value => prorateYen(value, 100 + rate, 100));
  const withoutParenthesis = bases
    .filter(base => base.rate === rate && MISREAD_PARENTHESIS.test(base.line.text))
    .map(base => Math.floor(base.value / 10));
  return [...new Set([...confirmed, ...printed, ...withTax, ...withoutParenthesis])];
}

function listUntaxedParts(figures: readonly Figure[]): ReceiptPart[] {
  const untaxedFigures = figures.filter(({role, value}) => role === 'untaxed' && value > 0);
  return untaxedFigures
    .filter(figure => figure === untaxedFigures.find(({value}) => value === figure.value))
    .slice(0, MAX_UNTAXED_PART_COUNT)
    .map(({label, value: amountYen}): ReceiptPart => {
      if (label.includes('印紙'))
        return {amountYen, taxCategory: 'nontaxable', accountId: ACCOUNT_ID.taxesAndDues};
      return {amountYen, taxCategory: label.includes('非課税') ? 'nontaxable' : 'outside'};
    });
}

function listSubsets<Item>(items: readonly Item[]): Item[][] {
  return items.reduce<Item[][]>(
    (subsets, item) => [...subsets, ...subsets.map(subset => [...subset, item])],
    [[]],
  );
}

function createSplit(totals: RateTotals, untaxedParts: readonly ReceiptPart[] = []): TaxSplit {
  const taxedParts = TAX_RATES.filter(rate => totals[rate] > 0).map((rate): ReceiptPart => ({
    amountYen: totals[rate],
    taxCategory: `taxable${rate}`,
  }));
  return {
    total10: totals[10] || null,
    total8: totals[8] || null,
    parts: [...taxedParts, ...untaxedParts],
  };
}

/** A split in which the printed per-rate and untaxed amounts add up to `totalYen` exactly. */
export function findExactSplit(figures: readonly Figure[], totalYen: number): TaxSplit | undefined {
  const standardTotals = [...listRateCandidates(figures, 10), 0];
  const reducedTotals = new Set([...listRateCandidates(figures, 8), 0]);
  for (const untaxedParts of listSubsets(listUntaxedParts(figures))) {
    const taxedYen = totalYen - sumYen(untaxedParts, part => part.amountYen);
    const solutions = standardTotals.filter(amountYen => reducedTotals.has(taxedYen - amountYen));
    const standardYen =
      solutions.find(amountYen => isIncludedTaxPrinted(figures, taxedYen - amountYen, 8)) ??
      solutions[0];
    if (standardYen !== undefined)
      return createSplit({10: standardYen, 8: taxedYen - standardYen}, untaxedParts);
  }
  return undefined;
}

/** One rate's amount is unread or not printed, but its tax confirms that it is the remainder. */
function findRemainderSplit(figures: readonly Figure[], totalYen: number): TaxSplit | undefined {
  const knownAmounts = TAX_RATES.flatMap(rate =>
    listRateCandidates(figures, rate).map(amountYen => ({rate, amountYen})),
  );
  const confirmedAmounts = knownAmounts.filter(({rate, amountYen}) =>
    isIncludedTaxPrinted(figures, amountYen, rate),
  );
  const absentAmounts = TAX_RATES.toReversed().map(rate => ({rate, amountYen: 0}));
  const amounts =
    confirmedAmounts.length > 0 ? confirmedAmounts : [...knownAmounts, ...absentAmounts];
  for (const untaxedParts of listSubsets(listUntaxedParts(figures))) {
    const taxedYen = totalYen - sumYen(untaxedParts, part => part.amountYen);
    for (const {rate, amountYen} of amounts) {
      const remainderYen = taxedYen - amountYen;
      if (remainderYen > 0 && isIncludedTaxPrinted(figures, remainderYen, rate === 8 ? 10 : 8))
        return createSplit({10: remainderYen, 8: remainderYen, [rate]: amountYen}, untaxedParts);
    }
  }
  return undefined;
}

/** The printed amounts disagree with the total, through rounding, a later discount or a misreading. */
function findApproximateSplit(figures: readonly Figure[], totalYen: number): TaxSplit | undefined {
  const [standardYen = 0] = listRateCandidates(figures, 10);
  const [reducedYen = 0] = listRateCandidates(figures, 8);
  const isStandardConfirmed = isIncludedTaxPrinted(figures, standardYen, 10);
  const isReducedConfirmed = isIncludedTaxPrinted(figures, reducedYen, 8);
  const printedSplit = createSplit({10: standardYen, 8: reducedYen});
  const printedYen = standardYen + reducedYen;
  const isShort = printedYen + MAX_ROUNDING_YEN < totalYen;
  const splitAt = (amountYen: number) => createSplit({10: totalYen - amountYen, 8: amountYen});

  if (isReducedConfirmed && !isStandardConfirmed && reducedYen < totalYen)
    return splitAt(reducedYen);
  if (standardYen === 0 || reducedYen === 0)
    return isStandardConfirmed && isShort ? {...printedSplit, parts: []} : undefined;
  if (isStandardConfirmed && !isReducedConfirmed && standardYen < totalYen)
    return splitAt(totalYen - standardYen);
  if (!isStandardConfirmed && Math.abs(printedYen - totalYen) > MAX_ROUNDING_YEN) return undefined;
  return {
    ...printedSplit,
    parts: isShort ? [] : splitAt(prorateYen(totalYen, reducedYen, printedYen)).parts,
  };
}

/** Taxi and parking receipts state one rate and no amount for it. */
function findSingleRateSplit(
  lines: readonly Line[],
  figures: readonly Figure[],
  totalYen: number,
): TaxSplit | undefined {
  const zeroLines = new Set(figures.filter(({value}) => value === 0).map(({line}) => line));
  const [rate, otherRate] = new Set(
    lines
      .filter(line => TAX_WORD.test(line.keywordText) && !zeroLines.has(line))
      .flatMap(({keywordText}) => {
        const lineRate = findTaxRate(keywordText);
        return lineRate === undefined || (lineRate === 8 && LEGEND.test(keywordText))
          ? []
          : [lineRate];
      }),
  );
  return rate && !otherRate ? createSplit({10: 0, 8: 0, [rate]: totalYen}) : undefined;
}

export function findTaxSplit(
  lines: readonly Line[],
  figures: readonly Figure[],
  totalYen: number,
): TaxSplit | undefined {
  return (
    findExactSplit(figures, totalYen) ??
    findRemainderSplit(figures, totalYen) ??
    findApproximateSplit(figures, totalYen) ??
    findSingleRateSplit(lines, figures, totalYen)
  );
}
