import {ACCOUNT_ID} from '../accounts/defaultChart';
import {type Books, getAccount} from '../books';
import type {EntryLine} from '../records/entry';
import type {EntryKind, TemplateLine} from '../records/template';
import {getWithheldYen} from '../tax/withholding';
import {sumYen} from '../yen';
import {ADJUSTMENT_RULES, type AdjustmentType} from './adjustments';
import {
  type Adjustment,
  buildTemplateLines,
  computeFormulaYen,
  computeRemainders,
  getAdjustmentSide,
  type SimpleEntry,
  toEntryLines,
} from './buildLines';
import {
  getMainSide,
  isMainAccount,
  listPaymentAccountIds,
  listTransactionTypes,
  TRANSACTION_RULES,
  TRANSACTION_TYPES,
  type TransactionType,
} from './transactionTypes';

function getLinesKey(lines: EntryLine[]): string {
  const lineKeys = lines.map(({side, accountId, amountYen, taxCategory}) =>
    [side, accountId, amountYen, taxCategory].join(' '),
  );
  return [...lineKeys.sort(), getWithheldYen({lines})].join();
}

/** True if the two have the same effect on every report. Order is ignored. */
export function areLinesEquivalent(left: EntryLine[], right: EntryLine[]): boolean {
  return getLinesKey(left) === getLinesKey(right);
}

/** Marks the unmarked line that getWithheldYen recognizes by its amount. */
function markWithholding(lines: TemplateLine[]): TemplateLine[] {
  const withheldYen = getWithheldYen({lines});
  return lines.map(line =>
    withheldYen > 0 && line.amountYen === withheldYen && line.accountId === ACCOUNT_ID.ownerDrawings
      ? {...line, isWithholding: true}
      : line,
  );
}

function findMainLine(books: Books, type: TransactionType, lines: TemplateLine[]) {
  const candidates = lines.filter(
    line =>
      line.side === getMainSide(type) && isMainAccount(type, getAccount(books, line.accountId)),
  );
  // Of one account's two rates, the 8% line is the split.
  const standardRateLine = candidates.find(
    line => line.accountId === candidates[0]?.accountId && line.taxCategory !== 'taxable8',
  );
  return standardRateLine ?? candidates[0];
}

function fitsAdjustment(
  books: Books,
  adjustmentType: AdjustmentType,
  line: TemplateLine,
  mainLine: TemplateLine,
): boolean {
  if (adjustmentType === 'withholding') return line.isWithholding === true;
  if (adjustmentType === 'reducedRate')
    return line.accountId === mainLine.accountId && line.taxCategory === 'taxable8';
  const {accountId, isSelectableAccount} = ADJUSTMENT_RULES[adjustmentType];
  return isSelectableAccount?.(getAccount(books, line.accountId)) ?? line.accountId === accountId;
}

/** Lets an amount that a formula reproduces follow the total when that is edited. */
function inferFormula(entry: SimpleEntry, adjustment: Adjustment): Adjustment {
  if (adjustment.formula || adjustment.amountYen === 0) return adjustment;
  const formula = ADJUSTMENT_RULES[adjustment.type].formulas?.find(
    candidate => computeFormulaYen(candidate, entry) === adjustment.amountYen,
  );
  return {...adjustment, formula};
}

function parseAsType(
  books: Books,
  type: TransactionType,
  lines: TemplateLine[],
): SimpleEntry | null {
  const mainLine = findMainLine(books, type, lines);
  if (!mainLine) return null;
  const paymentAccountIds = listPaymentAccountIds(books, type);
  const paymentLine = lines.find(
    ({side, accountId, isWithholding}) =>
      side !== mainLine.side && !isWithholding && paymentAccountIds.includes(accountId),
  );
  // Deductions can take the whole amount, which leaves no payment line.
  const paymentAccountId = paymentLine?.accountId ?? paymentAccountIds[0];
  if (paymentAccountId === undefined) return null;

  const adjustments: Adjustment[] = [];
  for (const line of lines.filter(other => other !== mainLine && other !== paymentLine)) {
    const adjustmentType = TRANSACTION_RULES[type].adjustmentTypes.find(
      candidate =>
        getAdjustmentSide(type, candidate) === line.side &&
        fitsAdjustment(books, candidate, line, mainLine),
    );
    if (!adjustmentType) return null;
    const {accountId, taxCategory, amountYen, formula} = line;
    adjustments.push({type: adjustmentType, accountId, taxCategory, amountYen, formula});
  }

  const splits = adjustments.filter(({type}) => ADJUSTMENT_RULES[type].effect === 'split');
  const amountYen = sumYen([mainLine, ...splits], part => part.amountYen);
  if (computeRemainders(amountYen, adjustments).paymentYen < 0) return null;
  const {accountId, taxCategory} = mainLine;
  const entry = {type, accountId, taxCategory, paymentAccountId, amountYen, adjustments};
  return areLinesEquivalent(toEntryLines(buildTemplateLines(entry)), toEntryLines(lines))
    ? {...entry, adjustments: adjustments.map(adjustment => inferFormula(entry, adjustment))}
    : null;
}

/**
 * The simple entry that builds exactly these lines, or null if only advanced mode can.
 * `preferredKind` settles lines that two kinds build alike, such as bank interest.
 */
export function parseLines(
  books: Books,
  lines: TemplateLine[],
  preferredKind?: EntryKind,
): SimpleEntry | null {
  const markedLines = markWithholding(lines);
  const preferredTypes = preferredKind ? listTransactionTypes(preferredKind) : [];
  for (const type of new Set([...preferredTypes, ...TRANSACTION_TYPES])) {
    const entry = parseAsType(books, type, markedLines);
    if (entry) return entry;
  }
  return null;
}
