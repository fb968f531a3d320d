import {type Books, getAccount, type RecordWrite} from '../books';
import {groupBy} from '../collections';
import {getYear} from '../dates';
import {isPosted, isTransactionEntry, toEntryWrite} from '../entries/entries';
import {createLine} from '../entries/lines';
import {deriveId} from '../ids';
import type {Entry, EntryLine} from '../records/entry';
import type {FixedAsset} from '../records/fixedAsset';
import {getYearState, isInOpenYear} from '../years';
import {sumYen} from '../yen';
import {adjustOpeningBalance, getFirstYear} from './openingAdjustment';
import {createSignedLines, postPlannedEntry, voidPostedEntry} from './plannedEntry';
import {findScheduleRow} from './schedule';

function getPurchaseEntryId(assetId: string): string {
  return deriveId('purchase', assetId);
}

/** The entry that the ledger booked or converted for the asset, if any. */
export function getAcquisitionEntryId({id, origin}: FixedAsset): string | null {
  if (origin.kind === 'expense') return origin.entryId;
  return origin.kind === 'purchase' ? getPurchaseEntryId(id) : null;
}

/** The entry's largest expense, if the entry can still be changed into an asset purchase. */
export function findConvertibleExpense(
  books: Books,
  entry: Entry,
): {accountId: string; amountYen: number} | undefined {
  if (!isPosted(entry) || !isTransactionEntry(entry) || !isInOpenYear(books, entry.date))
    return undefined;
  const expenseLines = entry.lines.filter(
    line => line.side === 'debit' && getAccount(books, line.accountId).type === 'expense',
  );
  return [...groupBy(expenseLines, line => line.accountId)]
    .map(([accountId, lines]) => ({accountId, amountYen: sumYen(lines, line => line.amountYen)}))
    .sort((left, right) => right.amountYen - left.amountYen)[0];
}

/** True for an asset acquired before the business's first year in these books. */
export function isBroughtForward(books: Books, acquiredOn: string): boolean {
  return getYear(acquiredOn) < getFirstYear(books);
}

/** The book value on 1 January of the business's first year. */
export function computeBroughtForwardYen(books: Books, asset: FixedAsset): number {
  if (!isBroughtForward(books, asset.acquiredOn)) return 0;
  return findScheduleRow(books, asset, getFirstYear(books))?.openingYen ?? 0;
}

/** Moves debits between two accounts, largest tax category first, keeping each one's category. */
function moveDebits(
  lines: readonly EntryLine[],
  sourceId: string,
  targetId: string,
  amountYen: number,
): EntryLine[] {
  const isAffected = (line: EntryLine) =>
    line.side === 'debit' && [sourceId, targetId].includes(line.accountId);
  const sumAccountYen = (categoryLines: EntryLine[], accountId: string) =>
    sumYen(categoryLines, line => (line.accountId === accountId ? line.amountYen : 0));
  const categories = [...groupBy(lines.filter(isAffected), line => line.taxCategory)]
    .map(([taxCategory, categoryLines]) => ({
      taxCategory,
      sourceYen: sumAccountYen(categoryLines, sourceId),
      targetYen: sumAccountYen(categoryLines, targetId),
    }))
    .sort((left, right) => right.sourceYen - left.sourceYen);

  const movedLines: EntryLine[] = [];
  let remainingYen = amountYen;
  for (const {taxCategory, sourceYen, targetYen} of categories) {
    const movedYen = Math.min(sourceYen, remainingYen);
    remainingYen -= movedYen;
    movedLines.push(
      ...createSignedLines(targetId, targetYen + movedYen, taxCategory),
      ...createSignedLines(sourceId, sourceYen - movedYen, taxCategory),
    );
  }
  return [...movedLines, ...lines.filter(line => !isAffected(line))];
}

function reclassifyEntry(
  books: Books,
  entryId: string,
  sourceId: string,
  targetId: string,
  amountYen: number,
): RecordWrite[] {
  const entry = books.entries.get(entryId);
  if (!entry || !isPosted(entry)) return [];
  return [toEntryWrite({...entry, lines: moveDebits(entry.lines, sourceId, targetId, amountYen)})];
}

/** True if the entry that carries the asset's value lies in a closed year. */
export function isAcquisitionClosed(books: Books, {origin, acquiredOn}: FixedAsset): boolean {
  switch (origin.kind) {
    case 'alreadyBooked':
      return false;
    case 'purchase':
      return !isInOpenYear(books, acquiredOn);
    case 'expense':
      return !isInOpenYear(books, books.entries.get(origin.entryId)?.date ?? acquiredOn);
    case 'openingBalance':
      return getYearState(books, getFirstYear(books)) === 'closed';
  }
}

/** Puts the asset's value into its account, in the way that `asset.origin` names. */
export function bookAcquisition(books: Books, asset: FixedAsset, now: string): RecordWrite[] {
  const {origin, accountId, costYen} = asset;
  switch (origin.kind) {
    case 'alreadyBooked':
      return [];
    case 'purchase': {
      const lines = [
        createLine('debit', accountId, costYen, getAccount(books, accountId).taxDefault),
        createLine('credit', origin.paymentAccountId, costYen),
      ];
      const id = getPurchaseEntryId(asset.id);
      return postPlannedEntry(
        books,
        {id, date: asset.acquiredOn, description: asset.name, source: 'manual', lines},
        now,
      );
    }
    case 'expense':
      return reclassifyEntry(books, origin.entryId, origin.expenseAccountId, accountId, costYen);
    case 'openingBalance':
      return adjustOpeningBalance(books, accountId, computeBroughtForwardYen(books, asset), now);
  }
}

/** The inverse of bookAcquisition. */
export function reverseAcquisition(books: Books, asset: FixedAsset, now: string): RecordWrite[] {
  const {origin, accountId, costYen} = asset;
  switch (origin.kind) {
    case 'alreadyBooked':
      return [];
    case 'purchase':
      return voidPostedEntry(books, getPurchaseEntryId(asset.id));
    case 'expense':
      return reclassifyEntry(books, origin.entryId, accountId, origin.expenseAccountId, costYen);
    case 'openingBalance':
      return adjustOpeningBalance(books, accountId, -computeBroughtForwardYen(books, asset), now);
  }
}
