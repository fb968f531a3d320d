import {POSTING_STEPS} from '@aotoji/books/closing/plannedEntry';
import {planStep} from '@aotoji/books/closing/steps';
import {getYearRange} from '@aotoji/books/dates';
import {listIncomeLines} from '@aotoji/books/reports/blueReturn/incomeLines';
import {computeProfitAndLoss} from '@aotoji/books/reports/profitAndLoss';
import {getYearSettings, getYearState} from '@aotoji/books/years';
import type {Report, ReportNotice, ReportPage, Section} from '../../report';
import type {ReportContext} from '../../reportContext';
import {listBalanceSections} from './balanceSections';
import {listAllowanceSections, buildDeductionSection, buildIncomeSection} from './incomeSections';
import {listPayeeSections} from './payeeSections';
import {listScheduleSections} from './scheduleSection';
import {buildMonthlySection, listCounterpartySections} from './tradeSections';
import {buildWithholdingSection} from './withholdingSection';

function listStepNotices({books, year, t}: ReportContext): ReportNotice[] {
  if (getYearState(books, year) === 'closed') return [];
  const stepNames = POSTING_STEPS.filter(step =>
    ['todo', 'outOfDate'].includes(planStep(books, year, step).status),
  ).map(step => t(`reports.blueReturn.steps.${step}`));
  if (stepNames.length === 0) return [];
  return [
    {
      tone: 'accent',
      message: t('reports.blueReturn.stepsNotice', {
        steps: stepNames.join(t('common.formats.separator')),
      }),
      action: {label: t('common.years.openYearEnd'), link: {kind: 'screen', name: 'YearEnd'}},
    },
  ];
}

/** The form's four pages, then the withheld tax that the return itself asks for. */
export function buildBlueReturn(context: ReportContext): Report {
  const {books, year, range, t} = context;
  const isWholeYear = range.to === getYearRange(year).to;
  const statement = computeProfitAndLoss(books, range);
  const income = listIncomeLines(statement, getYearSettings(books, year));
  const createFormPage = (
    number: number,
    title: string,
    buildSections: () => Section[],
  ): ReportPage => ({
    heading: {tab: t('reports.blueReturn.pageTab', {number}), title},
    buildSections,
  });
  return {
    banner: t('reports.blueReturn.banner'),
    notices: isWholeYear ? listStepNotices(context) : [],
    headline: {
      label: t('reports.blueReturn.income'),
      amountYen: statement.profitYen - income.deductionYen,
      tiles: [
        {id: 'profit', label: t('reports.blueReturn.profit'), amountYen: statement.profitYen},
        {id: 'deduction', label: t('reports.blueReturn.deduction'), amountYen: income.deductionYen},
      ],
    },
    pages: [
      createFormPage(1, t('reports.blueReturn.pages.income'), () => [
        buildIncomeSection(context, income),
      ]),
      createFormPage(2, t('reports.blueReturn.pages.monthly'), () => [
        buildMonthlySection(context),
        ...listPayeeSections(context, ['wages', 'familyWages', 'rent']),
        ...listAllowanceSections(context),
        buildDeductionSection(context, statement.profitYen, income.deductionYen),
      ]),
      createFormPage(3, t('reports.blueReturn.pages.details'), () => [
        ...listCounterpartySections(context),
        ...(isWholeYear ? listScheduleSections(context) : []),
        ...listPayeeSections(context, ['interest', 'professionalFees']),
      ]),
      createFormPage(4, t('reports.blueReturn.pages.balance'), () => listBalanceSections(context)),
      {
        heading: {
          tab: t('reports.blueReturn.withholdingTab'),
          title: t('reports.blueReturn.pages.withholding'),
        },
        buildSections: () => [buildWithholdingSection(context)],
      },
    ],
    isCopyable: true,
  };
}
