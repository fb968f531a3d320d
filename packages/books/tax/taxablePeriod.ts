import type {Books} from '../books';
import {getYear, getYearRange} from '../dates';
import type {YearSettings} from '../records/yearSettings';
import {getYearSettings, getYearState} from '../years';
import {isExemptYear} from './taxFacts';

/** 1 January, unless the business became taxable later in the year. Null for an exempt year. */
export function getFirstTaxableDate(books: Books, year: number): string | null {
  const {taxStatus, taxableFrom} = getYearSettings(books, year);
  return taxStatus === 'exempt' ? null : (taxableFrom?.date ?? getYearRange(year).from);
}

/** Null unless the business became taxable after 1 January. */
export function findMidYearStart({year, taxableFrom}: YearSettings) {
  return taxableFrom && taxableFrom.date > getYearRange(year).from ? taxableFrom : null;
}

export function isTaxableOn(books: Books, date: string): boolean {
  const firstDate = getFirstTaxableDate(books, getYear(date));
  return firstDate !== null && date >= firstDate;
}

export function mayBeFirstTaxableYear(books: Books, year: number): boolean {
  return isExemptYear(books, year - 1) || getYearState(books, year - 1) === 'notStarted';
}
