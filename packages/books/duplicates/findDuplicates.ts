import type {Books} from '../books';
import {groupBy, memoizeByIdentity} from '../collections';
import {toEpochDay} from '../dates';
import {listDraftProposals} from '../drafts/proposal';
import {isPosted} from '../entries/entries';
import {getEntryAmountYen} from '../entries/lines';
import type {Entry} from '../records/entry';
import {getPayeeKey} from '../suggestions/payeeHistory';

const MAX_DAYS_APART = 3;

const indexByAmount = memoizeByIdentity((books: Books) =>
  groupBy(
    [
      ...[...books.entries.values()].filter(isPosted),
      ...listDraftProposals(books).map(proposal => proposal.entry),
    ],
    getEntryAmountYen,
  ),
);

/**
 * Posted entries and proposed drafts that may record the same transaction as `candidate`,
 * which need not be saved yet.
 */
export function findDuplicates(books: Books, candidate: Entry): Entry[] {
  const {date} = candidate;
  if (date === null) return [];
  return (indexByAmount(books).get(getEntryAmountYen(candidate)) ?? []).filter(
    entry =>
      entry.id !== candidate.id &&
      entry.date !== null &&
      Math.abs(toEpochDay(entry.date) - toEpochDay(date)) <= MAX_DAYS_APART &&
      getPayeeKey(entry.description) === getPayeeKey(candidate.description),
  );
}
