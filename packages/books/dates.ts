import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// A date is a YYYY-MM-DD string throughout, so it sorts as text and has no time zone.
const DATE_FORMAT = 'YYYY-MM-DD';
const JAPAN_UTC_OFFSET_HOURS = 9;
const MS_PER_DAY = 86_400_000;

/** Both bounds are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Formats an instant on Japan's wall clock. dayjs's timezone plugin returns NaN on Hermes. */
export function formatJapanTime(instant: Date | string, format: string): string {
  return dayjs.utc(instant).add(JAPAN_UTC_OFFSET_HOURS, 'hour').format(format);
}

export function getJapanDate(instant: Date | string): string {
  return formatJapanTime(instant, DATE_FORMAT);
}

export function formatDate(date: string, format: string): string {
  return dayjs.utc(date).format(format);
}

/** Returns null if the parts are not a calendar date, such as 2026-02-30. */
export function buildDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isExact =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isExact ? date.toISOString().slice(0, DATE_FORMAT.length) : null;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** 1 to 12. */
export function getMonth(date: string): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

/** 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

/** Days since 1970-01-01. Called once per entry in loops, so it avoids allocating a dayjs object. */
export function toEpochDay(date: string): number {
  return Date.UTC(getYear(date), getMonth(date) - 1, getDayOfMonth(date)) / MS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function getYearRange(year: number): DateRange {
  return {from: `${year}-01-01`, to: `${year}-12-31`};
}

export function getMonthRange(year: number, month: number): DateRange {
  const firstDay = dayjs.utc(Date.UTC(year, month - 1, 1));
  return {from: firstDay.format(DATE_FORMAT), to: firstDay.endOf('month').format(DATE_FORMAT)};
}

export function isInRange(date: string, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

const ERA_YEAR_OFFSETS: Record<string, number> = {令和: 2018, R: 2018, 平成: 1988, H: 1988};

/** ("令和", 8) and ("R", 8) → 2026. Returns null for an unknown era. */
export function convertEraYear(era: string, eraYear: number): number | null {
  const offset = ERA_YEAR_OFFSETS[era.toUpperCase()];
  return offset === undefined ? null : offset + eraYear;
}
