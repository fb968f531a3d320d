import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {groupBy} from '../../collections';
import {getDayOfMonth, getMonth} from '../../dates';
import {getMedian, MIN_PATTERN_LENGTH} from '../patterns';
import {type CheckInput, hasYearEnded, isExpense, type Transaction} from '../transactions';

const MIN_REGULAR_SHARE = 0.75;
const MAX_SERIES_LENGTH = 13;
const MIN_SPLIT_SERIES_LENGTH = 9;
/** Below 1, because holidays push some month-end payments into the next month. */
const MIN_MONTHS_PER_PAYMENT = 0.6;
const MAX_DAY_DRIFT = 4;
const DAYS_PER_MONTH = 30;
/** These run on contracts, so several missing months or a missing January are no mere pause. */
const CONTRACT_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.rent,
  ACCOUNT_ID.utilities,
  ACCOUNT_ID.communication,
  ACCOUNT_ID.leases,
  ACCOUNT_ID.insurance,
];

/** One payee's recurring cost, in date order. */
export type Series = readonly Transaction[];

export function getEntryMonth({entry}: Transaction): number {
  return getMonth(entry.date);
}

export function hasFixedAmount(series: Series): boolean {
  return series.every(cost => cost.amountYen === series[0]?.amountYen);
}

function hasRegularDay(series: Series): boolean {
  const days = series.map(({entry}) => getDayOfMonth(entry.date));
  return days.some(dueDay => {
    const nearDays = days.filter(day => {
      const distance = Math.abs(day - dueDay);
      return Math.min(distance, DAYS_PER_MONTH - distance) <= MAX_DAY_DRIFT;
    });
    return nearDays.length >= days.length * MIN_REGULAR_SHARE;
  });
}

function isContract(series: Series): boolean {
  return series.some(({mainDebit}) => CONTRACT_ACCOUNT_IDS.includes(mainDebit.accountId));
}

function isAboutMonthly(series: Series): boolean {
  if (series.length < MIN_PATTERN_LENGTH || series.length > MAX_SERIES_LENGTH) return false;
  const monthCount = new Set(series.map(getEntryMonth)).size;
  return (
    monthCount >= Math.max(MIN_PATTERN_LENGTH, series.length * MIN_MONTHS_PER_PAYMENT) &&
    series.filter(isExpense).length >= series.length * MIN_REGULAR_SHARE
  );
}

/** A payee may bill several things each month, told apart by their wording or their amount. */
export function listMonthlySeries(history: Transaction[]): Series[] {
  const costs = history.filter(({entry}) => entry.source !== 'calendar');
  if (isAboutMonthly(costs)) {
    const isOncePerMonth = new Set(costs.map(getEntryMonth)).size === costs.length;
    const isFixed = hasFixedAmount(costs);
    return hasRegularDay(costs) || (isOncePerMonth && (isFixed || isContract(costs)))
      ? [costs]
      : [];
  }
  const splitBy = (getKey: (cost: Transaction) => unknown) =>
    [...groupBy(costs, getKey).values()].filter(
      series =>
        series.length >= MIN_SPLIT_SERIES_LENGTH && isAboutMonthly(series) && hasRegularDay(series),
    );
  const seriesByWording = splitBy(cost => cost.text.description.getWording());
  return seriesByWording.length > 0 ? seriesByWording : splitBy(cost => cost.amountYen);
}

export function listMissingMonths(input: CheckInput, series: Series): number[] {
  const usualYen = getMedian(series.map(cost => cost.amountYen));
  // A payment of exactly twice the usual amount covers two months.
  const paidMonths = series.flatMap(cost =>
    Array<number>(cost.amountYen === usualYen * 2 ? 2 : 1).fill(getEntryMonth(cost)),
  );
  const surplusMonths = paidMonths.filter((month, index) => month === paidMonths[index - 1]);
  const lacksOneMonth = paidMonths.length === 11;
  const firstMonth = lacksOneMonth && isContract(series) ? 1 : Math.min(...paidMonths);
  const lastMonth = lacksOneMonth && hasYearEnded(input) ? 12 : Math.max(...paidMonths);

  const missingMonths: number[] = [];
  for (let month = firstMonth; month <= lastMonth; month++) {
    if (paidMonths.includes(month)) continue;
    // A due date on a holiday moves the payment into the next or the previous month.
    const surplusIndex = surplusMonths.findIndex(surplus => Math.abs(surplus - month) === 1);
    if (surplusIndex >= 0) surplusMonths.splice(surplusIndex, 1);
    else missingMonths.push(month);
  }
  const monthCount = lastMonth - firstMonth + 1;
  if (paidMonths.length >= monthCount && surplusMonths.length > 0 && isDueAtMonthEnd(series))
    return [];
  const maxMissingCount = isContract(series) ? monthCount * (1 - MIN_REGULAR_SHARE) : 1;
  return missingMonths.length <= maxMissingCount ? missingMonths : [];
}

function isDueAtMonthEnd(series: Series): boolean {
  return series.some(({entry}) => getDayOfMonth(entry.date) >= DAYS_PER_MONTH);
}
