import type {Books} from '../books';
import {getMonth, getYear} from '../dates';
import {isTransactionEntry, listJournalEntries} from '../entries/entries';
import {getYearState} from '../years';
import {listFixedAssets} from './assets';
import {getFirstYear} from './openingAdjustment';

export const MONTHS_PER_YEAR = 12;

/**
 * The months of business in the year of `inServiceOn`; a part month counts as one. Until the user
 * states them, the first year of the books counts from its earliest transaction or asset.
 */
export function countBusinessMonths(books: Books, inServiceOn: string): number {
  const year = getYear(inServiceOn);
  const statedCount = books.yearSettings.get(String(year))?.businessMonthCount;
  if (statedCount !== undefined) return statedCount;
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
