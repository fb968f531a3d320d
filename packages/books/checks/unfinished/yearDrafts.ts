import {memoizeByIdentity} from '../../collections';
import {getYear} from '../../dates';
import {listDraftReviews} from '../../drafts/review';
import {listJournalEntries} from '../../entries/entries';
import type {Entry} from '../../records/entry';
import {getYearState} from '../../years';
import type {CheckInput} from '../transactions';

/**
 * The drafts that may belong to the year, as proposed and with their flags. A draft without a
 * date, or with a doubtful one in no fiscal year, appears in every year rather than in none.
 */
export const listYearDrafts = memoizeByIdentity(
  ({books, year}: Pick<CheckInput, 'books' | 'year'>) =>
    listDraftReviews(books)
      .filter(({entry: {date}, doubtfulFields}) => {
        if (date === null || getYear(date) === year) return true;
        return doubtfulFields.length > 0 && getYearState(books, getYear(date)) === 'notStarted';
      })
      .map(review => review.entry),
);

export const listDraftAndPostedEntries = memoizeByIdentity((input: CheckInput): Entry[] => [
  ...listYearDrafts(input),
  ...listJournalEntries(input.books, input.year),
]);
