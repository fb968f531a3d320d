import type {Books} from '../books';
import {getMonth, getYear} from '../dates';
import {isTransactionEntry, listJournalEntries} from '../entries/entries';
import {getYearState} from '../years';
import {listFixedAssets} from './assets';
import {getFirstYear} from './openingAdjustment';

export const MONTHS_PER_YEAR = 12;

/** The months since the earliest transaction or asset, in an open first year of the books. */
function countRecordedMonths(books: Books, inServiceOn: string): number {
  const year = getYear(inServiceOn);
  // A closed year's months can no longer be stated, and its entries may not be loaded.
  if (year !== getFirstYear(books) || getYearState(books, year) === 'closed')
    return MONTHS_PER_YEAR;
  const [startDate = inServiceOn] = [
    inServiceOn,
    listJournalEntries(books, year).find(isTransactionEntry)?.date ?? inServiceOn,
    ...listFixedAssets(books).map(asset => asset.inServiceOn),
  ].sort();
  return getYear(startDate) < year ? MONTHS_PER_YEAR : MONTHS_PER_YEAR + 1 - getMonth(startDate);
}

/**
 * The possible months of business in the year of `inServiceOn`; a part month counts as one. Books
 * that start late may be a new business's or an established one's, until the user states the months.
 */
export function getBusinessMonthRange(books: Books, inServiceOn: string) {
  const statedCount = books.yearSettings.get(String(getYear(inServiceOn)))?.businessMonthCount;
  return {
    minCount: statedCount ?? countRecordedMonths(books, inServiceOn),
    maxCount: statedCount ?? MONTHS_PER_YEAR,
  };
}
