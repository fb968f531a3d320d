import {addDays, getWeekday} from '../dates';

const DAYS_UNTIL_MONDAY: Record<number, number> = {0: 1, 6: 2};

/** The income-tax deadline for a fiscal year: 15 March, or the next Monday (国税通則法10条2項). */
export function getFilingDeadline(year: number): string {
  const date = `${year + 1}-03-15`;
  return addDays(date, DAYS_UNTIL_MONDAY[getWeekday(date)] ?? 0);
}
