import {type Books, getAccount} from '../books';
import {isTransactionEntry} from '../entries/entries';
import {type Incremental, memoizeIncremental} from '../incremental';
import type {Entry, EntryLine, Side} from '../records/entry';
import {DuplicateIndex, type IndexedEntry} from './duplicateIndex';
import type {EntryText} from './entryText';
import {compareEntryTexts, getChainName, haveSamePronunciation} from './similarity';

const indexCache = memoizeIncremental((books: Books) => DuplicateIndex.build(books));

/** Does ahead of time the work that the first findDuplicates on these books would do at once. */
export function* prepareDuplicateIndex(books: Books): Incremental<void> {
  const index = yield* indexCache.prepare(books);
  yield* index.groupByPayee();
}

function hasLinePair(
  left: Entry,
  right: Entry,
  isMatch: (leftLine: EntryLine, rightLine: EntryLine) => boolean,
): boolean {
  for (const leftLine of left.lines)
    for (const rightLine of right.lines) if (isMatch(leftLine, rightLine)) return true;
  return false;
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
function isRoutineRepeat(index: DuplicateIndex, candidate: IndexedEntry, saved: IndexedEntry) {
  const isImported = saved.entry.source === 'import';
  if (isImported !== (candidate.entry.source === 'import')) return false;
  const routine = index.getRoutine(saved);
  // Two pupils' monthly fees differ only in a name.
  const areTwoRegularPayees =
    routine.isRegular &&
    candidate.entry.source === saved.entry.source &&
    index.getPayeeKey(candidate) !== index.getPayeeKey(saved) &&
    index.getRoutine(candidate).isRegular;
  if (areTwoRegularPayees) return true;
  if (candidate.day === saved.day) return !isImported && routine.repeatsWithinOneDay;
  const haveOwnDocuments = candidate.documentHashes.length > 0 && saved.documentHashes.length > 0;
  return routine.repeatsWithinDays || (routine.isRegular && haveOwnDocuments);
}

function isBlank({description, counterparty}: EntryText): boolean {
  return counterparty === null && description.folded === '';
}

function describesSameTransaction(
  left: Entry,
  leftText: EntryText,
  right: Entry,
  rightText: EntryText,
): boolean {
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

/** The ledger's entry names the asset and a receipt or statement the shop, so their texts differ. */
function isAssetAlsoExpensed(books: Books, left: IndexedEntry, right: IndexedEntry): boolean {
  if (left.isAssetPurchase === right.isAssetPurchase) return false;
  const [purchase, other] = left.isAssetPurchase
    ? [left.entry, right.entry]
    : [right.entry, left.entry];
  return (
    purchase.counterpartyId === null &&
    purchase.importBatchId === null &&
    other.lines.some(
      line => line.side === 'debit' && getAccount(books, line.accountId).type === 'expense',
    )
  );
}

/** For two entries of one amount whose dates are close. */
function isDuplicate(index: DuplicateIndex, candidate: IndexedEntry, saved: IndexedEntry): boolean {
  const left = candidate.entry;
  const right = saved.entry;
  if (left.importBatchId !== null && left.importBatchId === right.importBatchId) return false;
  const isFare = left.source === 'calendar' || right.source === 'calendar';
  if (isFare && candidate.day !== saved.day) return false;
  return (
    !isFollowUp(left, right) &&
    describesSameTransaction(left, index.getText(candidate), right, index.getText(saved)) &&
    (isFare || !isRoutineRepeat(index, candidate, saved))
  );
}

/**
 * Posted entries and proposed drafts that may record the same transaction as `candidate`,
 * which need not be saved yet. Of many identical entries, only the first few are returned.
 * Entries that fail `isEligible` are not compared.
 */
export function findDuplicates(
  books: Books,
  candidate: Entry,
  isEligible?: (entry: Entry, candidate: Entry) => boolean,
): Entry[] {
  if (!isTransactionEntry(candidate)) return [];
  const index = indexCache.get(books);
  const item = index.getItem(candidate);
  const sameOriginItems = index.listSameOriginItems(item);
  const duplicates: Entry[] = [];
  for (const saved of sameOriginItems.concat(index.listNeighbors(item))) {
    const {entry} = saved;
    if (entry.id === candidate.id || isEligible?.(entry, candidate) === false) continue;
    if (duplicates.includes(entry)) continue;
    const isMatch = sameOriginItems.includes(saved)
      ? !isFollowUp(candidate, entry)
      : isDuplicate(index, item, saved) || isAssetAlsoExpensed(books, item, saved);
    if (isMatch) duplicates.push(entry);
  }
  return duplicates;
}
