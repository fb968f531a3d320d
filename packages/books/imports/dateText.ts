import {addDays, buildDate, convertEraYear, getJapanDate} from '../dates';
import {DATE_ORDERS, type DateOrder} from '../records/importPreset';

export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

const MAX_DATE_TEXT_LENGTH = 50;
const LEAP_YEAR = 2000;
const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const ERA_YEAR = /(令和?|平成?|\b[RH])\.? ?(元|\d{1,2})(?= ?[年./-])/gi;
const ERA_NAMES: Record<string, string> = {令: '令和', 平: '平成'};
const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:[\d.]+)?(Z|[+-]\d\d:?\d\d)$/;
const TIME = /[ T,]+(午[前後] ?)?\d{1,2} ?[:時].*$/;
const WEEKDAY =
  /\([^\d)]{1,9}\)|[月火水木金土日]曜日?| [月火水木金土]$|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/gi;
const MONTH_NAME = new RegExp(`(${MONTH_NAMES.join('|')})[a-z]{0,6}`, 'i');
const SPREADSHEET_SERIAL = /^[45]\d{4}$/;

/** "令和8年1月" → "2026年1月"; "R08.09.01" → "2026.09.01". */
export function replaceEraYears(text: string): string {
  return text.replace(ERA_YEAR, (_, era: string, eraYear: string) =>
    String(convertEraYear(ERA_NAMES[era] ?? era, eraYear === '元' ? 1 : Number(eraYear))),
  );
}

function simplifyDateText(cell: string): string {
  const text = cell.replace(/^['="]+|"$/g, '');
  if (ZONED_TIMESTAMP.test(text)) return getJapanDate(text);
  if (SPREADSHEET_SERIAL.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text));
  return replaceEraYears(text.replace(TIME, '').replace(WEEKDAY, ''))
    .trim()
    .replace(/^(?:20)?(\d\d)(\d\d)(\d\d)$/, '20$1/$2/$3');
}

function expandYear(year: number): number {
  return year < 100 ? 2000 + year : year;
}

function arrangeNumbers(numbers: number[], order: DateOrder): DateParts | null {
  const [first, second, third] = numbers;
  if (first === undefined || second === undefined || numbers.length > 3) return null;
  const [month, day] = order === 'dmy' ? [second, first] : [first, second];
  if (third === undefined) return {year: null, month, day};
  if (first > 99 || order === 'ymd') return {year: expandYear(first), month: second, day: third};
  if (order === 'reiwa') return {year: convertEraYear('R', first), month: second, day: third};
  return {year: expandYear(third), month, day};
}

function splitDateText(text: string, order: DateOrder): DateParts | null {
  const monthName = MONTH_NAME.exec(text)?.[1];
  const numericText = text.replace(MONTH_NAME, ' ').replace(/(\d)(st|nd|rd|th)/i, '$1');
  if (!/^[\d ,./年月日-]+$/.test(numericText)) return null;
  const numbers = (numericText.match(/\d+/g) ?? []).map(Number);
  if (monthName) {
    const month = MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1;
    return arrangeNumbers([...numbers.slice(0, 1), month, ...numbers.slice(1)], 'dmy');
  }
  if (text.includes(',') || (text.includes('年') && numbers.length < 3)) return null;
  const isOrderSpelled = text.includes('月') && order !== 'reiwa';
  return arrangeNumbers(numbers, isOrderSpelled ? 'ymd' : order);
}

/** Parses a normalized cell. `order` applies only where the spelling leaves the order open. */
export function parseDateText(cell: string, order: DateOrder): DateParts | null {
  if (cell.length > MAX_DATE_TEXT_LENGTH || !/\d/.test(cell)) return null;
  const parts = splitDateText(simplifyDateText(cell), order);
  if (!parts) return null;
  const year = parts.year ?? LEAP_YEAR;
  return year >= 1989 && year <= 2099 && buildDate(year, parts.month, parts.day) ? parts : null;
}

/** Whether a cell is a date on its own evidence. Five or six digits are more likely an amount. */
export function isDateText(cell: string): boolean {
  return (
    !/^-|^\d{5,6}$/.test(cell) && DATE_ORDERS.some(order => parseDateText(cell, order) !== null)
  );
}
