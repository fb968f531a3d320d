import {type Books, getRecord, type RecordWrite} from './books';
import {getYear} from './dates';
import type {YearSettings} from './records/yearSettings';

export type YearState = 'open' | 'closed' | 'notStarted';

/** The business's fiscal years, oldest first. */
export function listYears(books: Books): number[] {
  return [...books.yearSettings.values()].map(({year}) => year).sort((left, right) => left - right);
}

export function getYearSettings(books: Books, year: number): YearSettings {
  return getRecord(books, 'yearSettings', String(year));
}

export function getYearState(books: Books, year: number): YearState {
  if (!books.yearSettings.has(String(year))) return 'notStarted';
  return books.yearClosings.get(String(year))?.status === 'closed' ? 'closed' : 'open';
}

export function listOpenYears(books: Books): number[] {
  return listYears(books).filter(year => getYearState(books, year) === 'open');
}

export function listClosedYears(books: Books): number[] {
  return listYears(books).filter(year => getYearState(books, year) === 'closed');
}

export function isInOpenYear(books: Books, date: string): boolean {
  return getYearState(books, getYear(date)) === 'open';
}

/** Years stay contiguous, and a year cannot be inserted before a closed one. */
export function canStartYear(books: Books, year: number, today: string): boolean {
  const years = listYears(books);
  const isNextYear = year === Math.max(...years) + 1 && year <= getYear(today);
  const isPreviousYear = year === Math.min(...years) - 1 && listClosedYears(books).length === 0;
  return isNextYear || isPreviousYear;
}

/** Copies from `base` the settings that carry over between years, and no facts of a single year. */
export function createYearSettings(year: number, base: Partial<YearSettings> = {}): YearSettings {
  return {
    id: String(year),
    year,
    taxStatus: base.taxStatus ?? 'exempt',
    simplifiedCategory: base.simplifiedCategory ?? null,
    businessUse: base.businessUse ?? {},
    isSpecialRuleEligible: base.isSpecialRuleEligible ?? false,
    filingRoute: base.filingRoute ?? 'eTax',
    hasQualifiedBooksNotice: base.hasQualifiedBooksNotice ?? false,
    ...(base.salesCategories && {salesCategories: base.salesCategories}),
  };
}

export function changeYearSettings(
  books: Books,
  year: number,
  fields: Partial<YearSettings>,
): RecordWrite {
  return {collection: 'yearSettings', record: {...getYearSettings(books, year), ...fields}};
}
