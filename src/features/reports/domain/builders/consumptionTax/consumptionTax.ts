import {listAssetSales} from '@aotoji/books/closing/assetTax';
import type {PostingStep} from '@aotoji/books/closing/plannedEntry';
import {formatDate} from '@aotoji/books/dates';
import {
  computeConsumptionTaxSummary,
  type ConsumptionTaxSummary,
  type MethodResult,
} from '@aotoji/books/reports/consumptionTax';
import {listTaxQuestions} from '@aotoji/books/reports/consumptionTaxQuestions';
import {exceedsExemptionLimit} from '@aotoji/books/tax/salesLimits';
import {findMidYearStart} from '@aotoji/books/tax/taxablePeriod';
import {getYearSettings} from '@aotoji/books/years';
import type {Headline, Report, ReportNotice} from '../../report';
import type {ReportContext} from '../../reportContext';
import {listStepNotices} from '../stepNotices';
import {getMethodName, linkToSources, listTaxSections} from './taxSections';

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
      summary.totals.length > 0 ? [{buildSections: () => listTaxSections(context, summary)}] : [],
    isCopyable: !isEstimate,
  };
}
