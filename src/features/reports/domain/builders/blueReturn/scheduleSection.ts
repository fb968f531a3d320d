import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {computeYearSchedule, differsOnFilingSite} from '@aotoji/books/closing/schedule';
import {formatDate} from '@aotoji/books/dates';
import type {ScheduleRow} from '@aotoji/books/records/fixedAsset';
import {formatYen, sumYen} from '@aotoji/books/yen';
import type {Cell, Section} from '../../report';
import type {ReportContext} from '../../reportContext';
import {createAmountRow, createTotalRow} from '../accountRows';

const COLUMN_SLOTS = {
  assetName: 'title',
  acquiredIn: 'subtitle',
  cost: 'detail',
  guarantee: 'detail',
  depreciationBase: 'detail',
  method: 'subtitle',
  usefulLife: 'subtitle',
  rate: 'detail',
  monthsInUse: 'detail',
  depreciation: 'detail',
  businessUse: 'detail',
  deductible: 'detail',
  bookValue: 'detail',
  remarks: 'detail',
} as const;

type ScheduleCells = {[Key in keyof typeof COLUMN_SLOTS]?: Cell};

function listCells(cells: ScheduleCells): Cell[] {
  return Object.keys(COLUMN_SLOTS).map(key => cells[key as keyof ScheduleCells] ?? null);
}

function formatRate({t}: ReportContext, {method, ratePerMille}: ScheduleRow): Cell {
  if (method === 'lumpSum3y') return t('reports.blueReturn.schedule.oneThird');
  return ratePerMille === null ? null : (ratePerMille / 1000).toFixed(3);
}

function formatRemarks({t}: ReportContext, {method, disposal, isRevisedRate}: ScheduleRow): Cell {
  if (method === 'smallAmount') return t('reports.blueReturn.schedule.smallAmount');
  if (disposal)
    return t(`reports.blueReturn.schedule.${disposal.priceYen === null ? 'scrapped' : 'sold'}`);
  return isRevisedRate ? t('reports.blueReturn.schedule.revisedRate') : null;
}

function listAssetCells(context: ReportContext, row: ScheduleRow): Cell[] {
  const {t} = context;
  return listCells({
    assetName: row.name,
    acquiredIn: formatDate(row.acquiredOn, t('common.formats.yearMonth')),
    cost: row.costYen,
    guarantee: row.guaranteeYen,
    depreciationBase: row.baseYen,
    method: t(`reports.blueReturn.schedule.methods.${row.method}`),
    usefulLife:
      row.usefulLifeYears === null
        ? null
        : t('reports.blueReturn.schedule.years', {count: row.usefulLifeYears}),
    rate: formatRate(context, row),
    monthsInUse:
      row.monthCount === null
        ? null
        : t('reports.blueReturn.schedule.months', {count: row.monthCount}),
    depreciation: row.depreciationYen,
    businessUse: `${row.businessUseRatio}%`,
    deductible: row.expenseYen,
    bookValue: row.closingYen,
    remarks: formatRemarks(context, row),
  });
}

/** Empty where the year has no fixed assets. */
export function listScheduleSections(context: ReportContext): Section[] {
  const {books, year, t, createColumns} = context;
  const schedule = computeYearSchedule(books, year);
  if (schedule.length === 0) return [];
  const totalCells = listCells({
    assetName: t('reports.total'),
    depreciation: sumYen(schedule, row => row.depreciationYen),
    deductible: sumYen(schedule, row => row.expenseYen),
    bookValue: sumYen(schedule, row => row.closingYen),
  });
  const roundedUpYen = sumYen(schedule, row => row.roundedUpExpenseYen);
  return [
    {
      title: t('reports.blueReturn.schedule.title'),
      columns: createColumns(COLUMN_SLOTS),
      rows: [
        ...schedule.map(row =>
          createAmountRow(context, listAssetCells(context, row), [row.accountId]),
        ),
        createTotalRow(context, totalCells, [ACCOUNT_ID.depreciation]),
      ],
      notes: schedule.some(differsOnFilingSite)
        ? [t('reports.blueReturn.schedule.roundingNote', {amount: formatYen(roundedUpYen)})]
        : [],
    },
  ];
}
