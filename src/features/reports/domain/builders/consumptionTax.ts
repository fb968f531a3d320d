import {listAssetSales} from '@aotoji/books/closing/assetTax';
import type {PostingStep} from '@aotoji/books/closing/plannedEntry';
import {TAX_CATEGORIES} from '@aotoji/books/records/fields';
import {
  computeConsumptionTaxSummary,
  type ConsumptionTaxSummary,
  type MethodResult,
} from '@aotoji/books/reports/consumptionTax';
import {
  computeNetYen,
  type DealingKind,
  PURCHASE_KINDS,
  SALES_KINDS,
} from '@aotoji/books/tax/consumptionTaxReturn';
import {FULL_CREDIT_PERCENT} from '@aotoji/books/tax/creditRates';
import {isTaxable} from '@aotoji/books/tax/rates';
import type {Headline, Report, ReportNotice, Row, Section} from '../report';
import {linkToEntries, type ReportContext} from '../reportContext';
import {listStepNotices} from './stepNotices';

const RETURN_LINES = [
  'taxBaseYen',
  'salesTaxYen',
  'creditYen',
  'salesReturnsTaxYen',
  'badDebtTaxYen',
  'nationalYen',
  'localYen',
  'payableYen',
] as const;

function getMethodName({t}: ReportContext, {method}: MethodResult): string {
  return t(`reports.consumptionTax.methods.${method.name}`);
}

function buildCalculationSection(
  context: ReportContext,
  {totals}: ConsumptionTaxSummary,
  result: MethodResult,
): Section {
  const {t, createColumns} = context;
  const {method} = result;
  const sourceKinds: {[Line in (typeof RETURN_LINES)[number]]?: readonly DealingKind[]} = {
    taxBaseYen: ['sales', 'assetSales'],
    creditYen: method.name === 'general' ? PURCHASE_KINDS : [],
    salesReturnsTaxYen: ['salesReturns'],
    badDebtTaxYen: ['badDebts'],
  };
  const linkToKinds = (kinds: readonly DealingKind[] = []) =>
    linkToEntries(
      totals
        .filter(({kind, taxCategory}) => kinds.includes(kind) && isTaxable(taxCategory))
        .flatMap(total => total.entryIds),
    );
  const deemedNotes =
    method.name === 'general'
      ? []
      : [t('reports.consumptionTax.deemedNote', {percent: method.creditPercent})];
  return {
    title: t('reports.consumptionTax.calculation', {method: getMethodName(context, result)}),
    columns: createColumns({item: 'title', amount: 'amount'}),
    rows: RETURN_LINES.map(line => ({
      cells: [t(`reports.consumptionTax.lines.${line}`), result[line]],
      link: linkToKinds(sourceKinds[line]),
      isTotal: line === 'payableYen',
    })),
    notes: [...deemedNotes, t('reports.consumptionTax.calculationNote')],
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
    .map(({kind, taxCategory, creditPercent, amountYen, entryIds}): Row => {
      const netYen = computeNetYen(amountYen, taxCategory);
      return {
        cells: [
          t(`accounts.taxCategories.${taxCategory}`),
          t(`reports.consumptionTax.kinds.${kind}`),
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
  {ownResult, specialRuleResult}: ConsumptionTaxSummary,
): Headline {
  const {t} = context;
  const tiles: Headline['tiles'] = [
    {
      id: 'national',
      label: t('reports.consumptionTax.national'),
      amountYen: Math.abs(ownResult.nationalYen),
    },
    {
      id: 'local',
      label: t('reports.consumptionTax.local'),
      amountYen: Math.abs(ownResult.localYen),
    },
  ];
  if (specialRuleResult) {
    tiles.push({
      id: 'special-rule',
      label: t('reports.consumptionTax.bySpecialRule', {
        method: getMethodName(context, specialRuleResult),
      }),
      amountYen: specialRuleResult.payableYen,
      effect: specialRuleResult.payableYen < ownResult.payableYen ? 'gain' : undefined,
    });
  }
  return {
    label: t(`reports.consumptionTax.${ownResult.payableYen < 0 ? 'refundable' : 'payable'}`, {
      method: getMethodName(context, ownResult),
    }),
    amountYen: Math.abs(ownResult.payableYen),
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
  const {request, t} = context;
  if (request.month) return [{tone: 'accent', message: t('reports.consumptionTax.monthNotice')}];
  const notices = listStepNotices(context, listStepsAffectingTax(context, summary.ownResult));
  if (summary.isCreditRestricted)
    notices.push({tone: 'danger', message: t('reports.consumptionTax.restrictedNotice')});
  if (summary.totals.some(({kind}) => kind === 'openingStock' || kind === 'closingStock'))
    notices.push({tone: 'warning', message: t('reports.consumptionTax.stockNotice')});
  return notices;
}

export function buildConsumptionTax(context: ReportContext): Report {
  const {books, year, range, t} = context;
  const summary = computeConsumptionTaxSummary(books, range);
  if (!summary) {
    return {
      pages: [],
      notApplicable: {
        title: t('reports.consumptionTax.exemptTitle', {year}),
        message: t('reports.consumptionTax.exemptMessage'),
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
  return {
    notices: listNotices(context, summary),
    headline: createHeadline(context, summary),
    pages:
      summary.totals.length > 0
        ? [{buildSections: () => sections.filter(({rows}) => rows.length > 0)}]
        : [],
    isCopyable: true,
  };
}
