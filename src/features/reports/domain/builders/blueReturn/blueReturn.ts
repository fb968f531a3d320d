import {POSTING_STEPS} from '@aotoji/books/closing/plannedEntry';
import {getYearRange} from '@aotoji/books/dates';
import {listIncomeLines} from '@aotoji/books/reports/blueReturn/incomeLines';
import {computeProfitAndLoss} from '@aotoji/books/reports/profitAndLoss';
import {getYearSettings} from '@aotoji/books/years';
import type {Report, ReportPage, Section} from '../../report';
import type {ReportContext} from '../../reportContext';
import {linkToProfit} from '../accountRows';
import {listStepNotices} from '../stepNotices';
import {listBalanceSections} from './balanceSections';
import {listAllowanceSections, buildDeductionSection, buildIncomeSection} from './incomeSections';
import {listPayeeSections} from './payeeSections';
import {listScheduleSections} from './scheduleSection';
import {buildMonthlySection, listCounterpartySections} from './tradeSections';
import {buildWithholdingSection} from './withholdingSection';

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
    notices: isWholeYear ? listStepNotices(context, POSTING_STEPS) : [],
    headline: {
      label: t('reports.blueReturn.income'),
      amountYen: statement.profitYen - income.deductionYen,
      link: linkToProfit(context),
      tiles: [
        {
          id: 'profit',
          label: t('reports.blueReturn.profit'),
          amountYen: statement.profitYen,
          link: linkToProfit(context),
        },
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
