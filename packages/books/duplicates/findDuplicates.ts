import type {Books} from '../books';
import {memoizeByIdentity} from '../collections';
import {isTransactionEntry} from '../entries/entries';
import type {Entry, EntryLine, Side} from '../records/entry';
import {type DatedEntry, DuplicateIndex, isDated} from './duplicateIndex';
import {type EntryText, getEntryText} from './entryText';
import {compareEntryTexts, getChainName, haveSamePronunciation} from './similarity';

const MIN_REGULAR_PAYEE_ENTRIES = 6;

const getIndex = memoizeByIdentity((books: Books) => new DuplicateIndex(books));

function hasLinePair(
  left: Entry,
  right: Entry,
  isMatch: (leftLine: EntryLine, rightLine: EntryLine) => boolean,
): boolean {
  return left.lines.some(leftLine => right.lines.some(rightLine => isMatch(leftLine, rightLine)));
}

function sharesAccount(left: Entry, right: Entry, side: Side): boolean {
  return hasLinePair(
    left,
    right,
    (leftLine, rightLine) =>
      leftLine.accountId === rightLine.accountId &&
      leftLine.side === side &&
      rightLine.side === side,
  );
}

/** An invoice and its payment, or a purchase and its refund: one credits what the other debits. */
function isFollowUp(left: Entry, right: Entry): boolean {
  return (
    hasLinePair(
      left,
      right,
      (leftLine, rightLine) =>
        leftLine.accountId === rightLine.accountId && leftLine.side !== rightLine.side,
    ) && !(sharesAccount(left, right, 'debit') && sharesAccount(left, right, 'credit'))
  );
}

/** Fares, daily parking and takings repeat one amount as a matter of course. */
function isRoutineRepeat(index: DuplicateIndex, candidate: DatedEntry, saved: DatedEntry): boolean {
  const isSameDay = candidate.date === saved.date;
  if (candidate.source === 'calendar' || saved.source === 'calendar') return !isSameDay;
  if ((candidate.source === 'import') !== (saved.source === 'import')) return false;
  const routine = index.getRoutine(saved);
  if (isSameDay) return saved.source !== 'import' && routine.repeatsWithinOneDay;
  return (
    routine.repeatsWithinDays ||
    (routine.entryCount >= MIN_REGULAR_PAYEE_ENTRIES &&
      index.listDocumentHashes(candidate).length > 0 &&
      index.listDocumentHashes(saved).length > 0)
  );
}

function isBlank({description, counterparty}: EntryText): boolean {
  return counterparty === null && description.folded === '';
}

function describesSameTransaction(books: Books, left: Entry, right: Entry): boolean {
  const leftText = getEntryText(books, left);
  const rightText = getEntryText(books, right);
  const comparison = compareEntryTexts(leftText, rightText);
  if (comparison === 'similar') return true;
  const hasSameAccounts =
    sharesAccount(left, right, 'debit') && sharesAccount(left, right, 'credit');
  if (isBlank(leftText) || isBlank(rightText)) return hasSameAccounts;
  if ((left.source === 'import') === (right.source === 'import')) return false;

  // A statement spells a shop in kana or Latin letters, which cannot be compared with kanji.
  if (haveSamePronunciation(leftText, rightText)) return true;
  if (comparison === 'different') return false;
  if (left.source === 'calendar' || right.source === 'calendar')
    return sharesAccount(left, right, 'debit');
  if (getChainName(leftText) !== getChainName(rightText)) return hasSameAccounts;
  const isRoundAmount = left.lines.every(line => line.amountYen % 100 === 0);
  return isRoundAmount
    ? hasSameAccounts
    : sharesAccount(left, right, 'debit') || sharesAccount(left, right, 'credit');
}

/**
 * Posted entries and proposed drafts that may record the same transaction as `candidate`,
 * which need not be saved yet. Of many identical entries, only the first few are returned.
 */
export function findDuplicates(books: Books, candidate: Entry): Entry[] {
  if (!isTransactionEntry(candidate)) return [];
  const index = getIndex(books);
  const duplicates = index.listSameOriginEntries(candidate);
  if (!isDated(candidate)) return duplicates;
  for (const saved of index.listNeighbors(candidate)) {
    if (
      !duplicates.includes(saved) &&
      !isRoutineRepeat(index, candidate, saved) &&
      !isFollowUp(candidate, saved) &&
      describesSameTransaction(books, candidate, saved)
    ) {
      duplicates.push(saved);
    }
  }
  return duplicates;
}
