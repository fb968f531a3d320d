import {computeClosingBalances} from '../balances';
import {type Books, getBusiness, getRecord, type RecordWrite} from '../books';
import {getYear} from '../dates';
import {getTaxFacts} from '../tax/taxFacts';
import {createYearSettings, getYearSettings, getYearState} from '../years';
import {hasBusinessUseRatios, setBusinessUse} from './apportionment';
import {computeYearSchedule} from './schedule';

/** Years close oldest first. Returns an API error code, or null if `year` can be closed. */
export function findCloseProblem(books: Books, year: number, today: string) {
  const state = getYearState(books, year);
  if (state === 'closed') return 'year_closed';
  if (state === 'notStarted' || year > getYear(today)) return 'year_not_started';
  return getYearState(books, year - 1) === 'open' ? 'earlier_year_open' : null;
}

/** Years reopen newest first. Returns an API error code, or null if `year` can be reopened. */
export function findReopenProblem(books: Books, year: number) {
  if (getYearState(books, year) !== 'closed') return 'year_not_closed';
  return getYearState(books, year + 1) === 'closed' ? 'later_year_closed' : null;
}

/** Starts the next year. One that is already started takes the ratios, unless it has its own. */
function carryOverSettings(books: Books, year: number): RecordWrite[] {
  const settings = getYearSettings(books, year);
  if (getYearState(books, year + 1) === 'notStarted')
    return [{collection: 'yearSettings', record: createYearSettings(year + 1, settings)}];
  return hasBusinessUseRatios(books, year) && !hasBusinessUseRatios(books, year + 1)
    ? [setBusinessUse(books, year + 1, settings.businessUse)]
    : [];
}

/** Stores the year's balances, schedule and tax facts, and starts the next year. */
export function closeYear(books: Books, year: number): RecordWrite[] {
  const nextYear = year + 1;
  const business = getBusiness(books);
  const balances = [...computeClosingBalances(books, year)].filter(
    ([, balanceYen]) => balanceYen !== 0,
  );
  const writes: RecordWrite[] = [
    {
      collection: 'yearClosings',
      record: {
        id: String(year),
        year,
        status: 'closed',
        balances: Object.fromEntries(balances),
        schedule: computeYearSchedule(books, year),
        taxFacts: getTaxFacts(books, year),
      },
    },
    ...carryOverSettings(books, year),
  ];
  if (business.currentYear < nextYear) {
    writes.push({collection: 'businesses', record: {...business, currentYear: nextYear}});
  }
  return writes;
}

export function reopenYear(books: Books, year: number, reopenReason: string): RecordWrite[] {
  const closing = getRecord(books, 'yearClosings', String(year));
  return [{collection: 'yearClosings', record: {...closing, status: 'reopened', reopenReason}}];
}
