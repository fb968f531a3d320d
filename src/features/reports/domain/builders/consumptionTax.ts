import {listAssetSales} from '@aotoji/books/closing/assetTax';
import type {PostingStep} from '@aotoji/books/closing/plannedEntry';
import {formatDate} from '@aotoji/books/dates';
import {TAX_CATEGORIES} from '@aotoji/books/records/fields';
import {
  computeConsumptionTaxSummary,
  type ConsumptionTaxSummary,
  type MethodResult,
} from '@aotoji/books/reports/consumptionTax';
import {listTaxQuestions} from '@aotoji/books/reports/consumptionTaxQuestions';
import {
  computeNetYen,
  type DealingKind,
  PURCHASE_KINDS,
  SALES_KINDS,
} from '@aotoji/books/tax/consumptionTaxReturn';
import {FULL_CREDIT_PERCENT} from '@aotoji/books/tax/creditRates';
import {isTaxable} from '@aotoji/books/tax/rates';
import {exceedsExemptionLimit} from '@aotoji/books/tax/salesLimits';
import {findMidYearStart} from '@aotoji/books/tax/taxablePeriod';
import {getYearSettings} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import type {Headline, Report, ReportNotice, Row, Section} from '../report';
import {linkToEntries, type ReportContext} from '../reportContext';
import {listStepNotices} from './stepNotices';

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

function getMethodName({t}: ReportContext, {method}: MethodResult): string {
  return t(`reports.consumptionTax.methods.${method.name}`);
}

/** Opens the taxable dealings from which a line of the return is computed. */
function linkToSources({totals}: ConsumptionTaxSummary, {method}: MethodResult, line: ReturnLine) {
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

function createHeadline(
  context: ReportContext,
  summary: ConsumptionTaxSummary,
  isEstimate: boolean,
): Headline {
  const {t} = context;
  const {ownResult, specialRuleResult} = summary;
  const isRefund = ownResult.dueYen < 0;
  const orientYen = (dueYen: number) => (isRefund ? 0 - dueYen : dueYen);
  const link = linkToSources(summary, ownResult, 'dueYen');
  const tiles: Headline['tiles'] = [
    {
      id: 'national',
      label: t('reports.consumptionTax.national'),
      amountYen: orientYen(ownResult.nationalDueYen),
      link,
    },
    {
      id: 'local',
      label: t('reports.consumptionTax.local'),
      amountYen: orientYen(ownResult.localDueYen),
      link,
    },
  ];
  if (specialRuleResult) {
    tiles.push({
      id: 'special-rule',
      label: t(
        `reports.consumptionTax.${specialRuleResult.dueYen < 0 ? 'specialRuleRefund' : 'specialRuleDue'}`,
        {
          method: getMethodName(context, specialRuleResult),
        },
      ),
      amountYen: Math.abs(specialRuleResult.dueYen),
      link: linkToSources(summary, specialRuleResult, 'dueYen'),
      effect: specialRuleResult.dueYen < ownResult.dueYen ? 'gain' : undefined,
    });
  }
  const label = t(`reports.consumptionTax.${isRefund ? 'refundable' : 'payable'}`, {
    method: getMethodName(context, ownResult),
  });
  return {
    label: isEstimate ? t('reports.consumptionTax.estimate', {label}) : label,
    amountYen: orientYen(ownResult.dueYen),
    link,
    tiles,
  };
}

/** Apportionment lowers the general method's credit, and depreciation posts asset sales. */
function listStepsAffectingTax(
  {books, year}: ReportContext,
  {method}: MethodResult,
): PostingStep[] {
  const steps: PostingStep[] = method.name === 'general' ? ['apportion'] : [];
  return listAssetSales(books, year).length > 0 ? [...steps, 'depreciation'] : steps;
}

function listNotices(context: ReportContext, summary: ConsumptionTaxSummary): ReportNotice[] {
  const {books, year, request, t} = context;
  const notices: ReportNotice[] = [];
  const start = findMidYearStart(getYearSettings(books, year));
  if (start) {
    const date = formatDate(start.date, t('common.formats.monthDay'));
    notices.push({tone: 'neutral', message: t('reports.consumptionTax.midYearNotice', {date})});
  }
  if (request.month)
    return [...notices, {tone: 'accent', message: t('reports.consumptionTax.monthNotice')}];
  notices.push(...listStepNotices(context, listStepsAffectingTax(context, summary.ownResult)));
  if (summary.restrictingRatio)
    notices.push({tone: 'accent', message: t('reports.consumptionTax.restrictedNotice')});
  if (summary.totals.some(({kind}) => kind === 'openingStock' || kind === 'closingStock'))
    notices.push({tone: 'warning', message: t('reports.consumptionTax.stockNotice')});
  return notices;
}

export function buildConsumptionTax(context: ReportContext): Report {
  const {books, year, range, request, t} = context;
  const summary = computeConsumptionTaxSummary(books, range);
  if (!summary) {
    const exemption = exceedsExemptionLimit(books, year) ? 'doubtful' : 'exempt';
    return {
      pages: [],
      notApplicable: {
        tone: exemption === 'exempt' ? 'success' : 'warning',
        title: t(`reports.consumptionTax.${exemption}Title`, {year}),
        message: t(`reports.consumptionTax.${exemption}Message`),
        action: {
          label: t('reports.consumptionTax.openSettings'),
          link: {kind: 'screen', name: 'TaxSettings'},
        },
      },
    };
  }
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
  const questions = request.month ? [] : listTaxQuestions(books, year, summary);
  const isEstimate = Boolean(request.month) || questions.length > 0;
  return {
    notices: [
      ...questions.map((question): ReportNotice => ({
        tone: 'warning',
        message: t(`reports.consumptionTax.questions.${question}`),
      })),
      ...listNotices(context, summary),
    ],
    headline: createHeadline(context, summary, isEstimate),
    salesGroups: summary.ownResult.method.name === 'simplified' ? summary.salesGroups : [],
    pages:
      summary.totals.length > 0
        ? [{buildSections: () => sections.filter(({rows}) => rows.length > 0)}]
        : [],
    isCopyable: !isEstimate,
  };
}
