import {TAX_CATEGORIES} from '@aotoji/books/records/fields';
import type {ConsumptionTaxSummary, MethodResult} from '@aotoji/books/reports/consumptionTax';
import {
  type DealingKind,
  PURCHASE_KINDS,
  SALES_KINDS,
} from '@aotoji/books/tax/consumptionTaxReturn';
import {FULL_CREDIT_PERCENT} from '@aotoji/books/tax/creditRates';
import {computeNetYen, isTaxable} from '@aotoji/books/tax/rates';
import {formatYen} from '@aotoji/books/yen';
import type {Row, Section} from '../../report';
import {linkToEntries, type ReportContext} from '../../reportContext';

const ALL_KINDS = [...SALES_KINDS, ...PURCHASE_KINDS];

/** In the order of the return. */
const RETURN_LINES = [
  'taxBaseYen',
  'salesTaxYen',
  'creditYen',
  'salesReturnsTaxYen',
  'badDebtTaxYen',
  'nationalYen',
  'nationalInterimYen',
  'nationalDueYen',
  'localYen',
  'localInterimYen',
  'localDueYen',
  'dueYen',
] as const;
type ReturnLine = (typeof RETURN_LINES)[number];
const INTERIM_LINES: readonly ReturnLine[] = [
  'nationalInterimYen',
  'nationalDueYen',
  'localInterimYen',
  'localDueYen',
];

export function getMethodName({t}: ReportContext, {method}: MethodResult): string {
  return t(`reports.consumptionTax.methods.${method.name}`);
}

/** Opens the taxable dealings from which a line of the return is computed. */
export function linkToSources(
  {totals}: ConsumptionTaxSummary,
  {method}: MethodResult,
  line: ReturnLine,
) {
  const isGeneral = method.name === 'general';
  const kindsByLine: {[Line in ReturnLine]?: readonly DealingKind[]} = {
    taxBaseYen: ['sales', 'assetSales'],
    salesTaxYen: ['sales', 'assetSales'],
    creditYen: isGeneral ? PURCHASE_KINDS : SALES_KINDS,
    salesReturnsTaxYen: ['salesReturns'],
    badDebtTaxYen: ['badDebts'],
    nationalInterimYen: [],
    localInterimYen: [],
  };
  const kinds: readonly DealingKind[] = kindsByLine[line] ?? (isGeneral ? ALL_KINDS : SALES_KINDS);
  const sources = totals.filter(
    ({kind, taxCategory}) => kinds.includes(kind) && isTaxable(taxCategory),
  );
  return linkToEntries(sources.flatMap(total => total.entryIds));
}

function describeCredit(
  {t}: ReportContext,
  {restrictingRatio}: ConsumptionTaxSummary,
  {method}: MethodResult,
): string[] {
  if (method.name === 'simplified')
    return [t('reports.consumptionTax.simplifiedNote', {percent: method.creditPercent})];
  if (method.name !== 'general')
    return [t('reports.consumptionTax.deemedNote', {percent: method.creditPercent})];
  if (!restrictingRatio) return [];
  return [
    t('reports.consumptionTax.ratioNote', {
      taxableSales: formatYen(restrictingRatio.taxableSalesYen),
      allSales: formatYen(restrictingRatio.allSalesYen),
    }),
  ];
}

function buildCalculationSection(
  context: ReportContext,
  summary: ConsumptionTaxSummary,
  result: MethodResult,
): Section {
  const {t, createColumns} = context;
  const hasInterimPayments = result.dueYen !== result.payableYen;
  const lines = RETURN_LINES.filter(line => hasInterimPayments || !INTERIM_LINES.includes(line));
  const refundNotes = lines.some(line => result[line] < 0)
    ? [t('reports.consumptionTax.refundNote')]
    : [];
  return {
    title: t('reports.consumptionTax.calculation', {method: getMethodName(context, result)}),
    columns: createColumns({item: 'title', amount: 'amount'}),
    rows: lines.map(line => ({
      cells: [t(`reports.consumptionTax.lines.${line}`), result[line]],
      link: linkToSources(summary, result, line),
      isTotal: line === 'dueYen',
    })),
    notes: [...describeCredit(context, summary, result), ...refundNotes],
  };
}

function buildCategorySection(
  {t, createColumns}: ReportContext,
  title: string,
  kinds: readonly DealingKind[],
  {totals}: ConsumptionTaxSummary,
): Section {
  const rows = totals
    .filter(({kind}) => kinds.includes(kind))
    .sort(
      (left, right) =>
        TAX_CATEGORIES.indexOf(left.taxCategory) - TAX_CATEGORIES.indexOf(right.taxCategory) ||
        right.creditPercent - left.creditPercent ||
        kinds.indexOf(left.kind) - kinds.indexOf(right.kind),
    )
    .map(({kind, taxCategory, creditPercent, simplifiedCategory, amountYen, entryIds}): Row => {
      const netYen = computeNetYen(amountYen, taxCategory);
      const kindName = t(`reports.consumptionTax.kinds.${kind}`);
      return {
        cells: [
          t(`accounts.taxCategories.${taxCategory}`),
          simplifiedCategory === undefined
            ? kindName
            : t('reports.consumptionTax.kindInCategory', {
                kind: kindName,
                category: simplifiedCategory,
              }),
          creditPercent < FULL_CREDIT_PERCENT
            ? t('reports.consumptionTax.unregistered', {percent: creditPercent})
            : null,
          amountYen,
          ...(isTaxable(taxCategory) ? [netYen, amountYen - netYen] : [null, null]),
        ],
        link: linkToEntries(entryIds),
      };
    });
  return {
    title,
    columns: createColumns({
      taxCategory: 'title',
      item: 'subtitle',
      invoiceStatus: 'subtitle',
      withTax: 'amount',
      withoutTax: 'detail',
      includedTax: 'detail',
    }),
    rows,
  };
}

export function listTaxSections(context: ReportContext, summary: ConsumptionTaxSummary): Section[] {
  const {t} = context;
  const sections = [
    buildCalculationSection(context, summary, summary.ownResult),
    ...(summary.specialRuleResult
      ? [buildCalculationSection(context, summary, summary.specialRuleResult)]
      : []),
    buildCategorySection(
      context,
      t('reports.consumptionTax.salesByCategory'),
      SALES_KINDS,
      summary,
    ),
    buildCategorySection(
      context,
      t('reports.consumptionTax.purchasesByCategory'),
      PURCHASE_KINDS,
      summary,
    ),
  ];
  return sections.filter(({rows}) => rows.length > 0);
}
