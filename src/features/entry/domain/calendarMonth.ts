import {
  addDays,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  getWeekday,
  getYear,
} from '@aotoji/books/dates';

const DAYS_PER_WEEK = 7;
const SUNDAY = 0;
const SATURDAY = 6;

/** The first day of today's month, or of December if `year` is not today's. */
export function getInitialMonth(year: number, today: string): string {
  return getMonthRange(year, year === getYear(today) ? getMonth(today) : 12).from;
}

function listMonthDates(firstDay: string): string[] {
  const lastDay = getMonthRange(getYear(firstDay), getMonth(firstDay)).to;
  return Array.from({length: getDayOfMonth(lastDay)}, (_, index) => addDays(firstDay, index));
}

/** Monday to Friday, public holidays included. */
export function listWeekdayDates(firstDay: string): string[] {
  return listMonthDates(firstDay).filter(date => ![SUNDAY, SATURDAY].includes(getWeekday(date)));
}

/** Rows of seven cells from Sunday. A cell outside the month is null. */
export function buildMonthGrid(firstDay: string): (string | null)[][] {
  const dates = listMonthDates(firstDay);
  const offset = getWeekday(firstDay);
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({length: weekCount}, (_, weekIndex) =>
    Array.from(
      {length: DAYS_PER_WEEK},
      (_, weekday) => dates[weekIndex * DAYS_PER_WEEK + weekday - offset] ?? null,
    ),
  );
}
