import {applyWrites, type Books, type RecordWrite} from '../books';
import {memoizeByIdentity} from '../collections';
import {ensureCounterparty, listShopIdentifiers} from '../counterparties';
import {getYear} from '../dates';
import {findDuplicates} from '../duplicates/findDuplicates';
import {toEntryWrite} from '../entries/entries';
import type {Entry} from '../records/entry';
import {getYearState} from '../years';
import {type DraftProposal, listDraftProposals} from './proposal';

export type ConfirmationBlocker =
  'amountMissing' | 'dateMissing' | 'splitUnconfirmed' | 'yearClosed' | 'yearNotStarted';

export interface DraftReview extends DraftProposal {
  duplicates: Entry[];
  /** Why the draft cannot be confirmed as it stands. */
  blocker: ConfirmationBlocker | null;
}

function findBlocker(
  books: Books,
  {entry, amountYen, isSplitUnconfirmed}: DraftProposal,
): ConfirmationBlocker | null {
  if (amountYen === null) return 'amountMissing';
  if (entry.date === null) return 'dateMissing';
  if (isSplitUnconfirmed) return 'splitUnconfirmed';
  const yearState = getYearState(books, getYear(entry.date));
  if (yearState === 'closed') return 'yearClosed';
  return yearState === 'notStarted' ? 'yearNotStarted' : null;
}

export function reviewProposal(books: Books, proposal: DraftProposal): DraftReview {
  const duplicates = findDuplicates(books, proposal.entry);
  const flags: Entry['flags'] = proposal.entry.flags.filter(flag => flag !== 'duplicateSuspect');
  if (duplicates.length > 0) flags.push('duplicateSuspect');
  return {
    ...proposal,
    entry: {...proposal.entry, flags},
    duplicates,
    blocker: findBlocker(books, proposal),
  };
}

/** All drafts with their flags, in order of capture. Cached. */
export const listDraftReviews = memoizeByIdentity((books: Books): readonly DraftReview[] =>
  listDraftProposals(books).map(proposal => reviewProposal(books, proposal)),
);

export function isReadyToConfirm(review: DraftReview): boolean {
  return review.blocker === null && review.entry.flags.length === 0;
}

/**
 * Posts proposals exactly as they were shown. One that is no longer a draft in `books` is
 * skipped, so a double tap posts once.
 */
export function confirmDrafts(books: Books, proposals: readonly DraftProposal[]): RecordWrite[] {
  const counterpartyWrites = new Map<string, RecordWrite>();
  const entryWrites: RecordWrite[] = [];
  let currentBooks = books;
  for (const {entry, payee, reading} of proposals) {
    if (books.entries.get(entry.id)?.status !== 'draft') continue;
    const {counterpartyId, writes} = ensureCounterparty(
      currentBooks,
      payee,
      reading ? listShopIdentifiers(reading) : [],
    );
    currentBooks = applyWrites(currentBooks, writes);
    for (const write of writes) counterpartyWrites.set(write.record.id, write);
    entryWrites.push(
      toEntryWrite({...entry, counterpartyId, status: 'posted', flags: [], draftFields: undefined}),
    );
  }
  return [...counterpartyWrites.values(), ...entryWrites];
}
