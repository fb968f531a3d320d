import {ACCOUNT_ID} from '../accounts/defaultChart';
import type {Books} from '../books';
import {getDisposalEntryId} from '../closing/depreciation';
import {groupBy, memoizeByIdentity} from '../collections';
import {toEpochDay} from '../dates';
import {listDraftProposals} from '../drafts/proposal';
import {isPosted, isTransactionEntry} from '../entries/entries';
import {getEntryAmountYen} from '../entries/lines';
import type {Entry} from '../records/entry';
import type {ImportBatch} from '../records/importBatch';

/** Nearest first. */
const DAY_OFFSETS = [0, -1, 1, -2, 2, -3, 3];
const OWNER_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.ownerContributions,
  ACCOUNT_ID.ownerDrawings,
];

type StatementOrigin = Pick<ImportBatch, 'accountId' | 'format'>;

/**
 * What two statements of one movement agree on, whatever they call it: a toll, the prepaid account
 * that was topped up (its statement does not say from which card), or both ends of a transfer.
 */
function getMovementKey(books: Books, entry: Entry, origin: StatementOrigin | undefined) {
  if (origin?.format === 'toll' || (origin && /\bETC\b/.test(entry.description))) return 'toll';
  const getPaymentKind = (accountId: string) => books.accounts.get(accountId)?.paymentKind;
  const isTransfer = entry.lines.every(
    ({accountId}) => getPaymentKind(accountId) || OWNER_ACCOUNT_IDS.includes(accountId),
  );
  if (!isTransfer || entry.lines.length !== 2) return null;
  const [debitId = '', creditId] = ['debit', 'credit'].map(
    side => entry.lines.find(line => line.side === side)?.accountId,
  );
  return getPaymentKind(debitId) === 'prepaid' ? debitId : `${debitId}/${creditId}`;
}

function getIndexKey(movementKey: string, entry: Entry, dayOffset: number): string {
  return `${movementKey} ${getEntryAmountYen(entry)} ${toEpochDay(entry.date ?? '') + dayOffset}`;
}

const indexMovements = memoizeByIdentity((books: Books) => {
  const entries = [
    ...[...books.entries.values()].filter(isPosted).filter(isTransactionEntry),
    ...listDraftProposals(books).map(proposal => proposal.entry),
  ];
  const movements = entries.flatMap(entry => {
    const origin = books.importBatches.get(entry.importBatchId ?? '');
    const movementKey = getMovementKey(books, entry, origin);
    return movementKey === null ? [] : [{entry, origin, key: getIndexKey(movementKey, entry, 0)}];
  });
  return groupBy(movements, movement => movement.key);
});

/** The asset ledger's sale entries that already book this deposit. */
function listAssetSaleEntries(books: Books, {date, lines}: Entry): Entry[] {
  const deposit = lines.find(line => line.side === 'debit');
  return [...books.fixedAssets.values()]
    .filter(
      ({sale, disposedOn}) =>
        sale !== null &&
        sale.priceYen === deposit?.amountYen &&
        sale.paymentAccountId === deposit.accountId &&
        DAY_OFFSETS.includes(toEpochDay(date ?? '') - toEpochDay(disposedOn ?? '')),
    )
    .flatMap(asset => books.entries.get(getDisposalEntryId(asset.id)) ?? [])
    .filter(isPosted);
}

/**
 * Returns a function that finds the entry which already books a row's transfer, toll or asset sale,
 * from another statement or typed by hand. Each entry is found for one row at most.
 */
export function createCounterpartFinder(
  books: Books,
  rowOrigin: StatementOrigin,
): (candidate: Entry) => Entry | null {
  const claimedEntries = new Set<Entry>();
  // A toll statement and the statement of the card that it is billed to share one account.
  const isSameSeries = (origin: StatementOrigin | undefined) =>
    origin?.accountId === rowOrigin.accountId &&
    (origin.format === 'toll') === (rowOrigin.format === 'toll');

  function listMatchingEntries(candidate: Entry): Entry[] {
    const movementKey = getMovementKey(books, candidate, rowOrigin);
    if (movementKey === null) return listAssetSaleEntries(books, candidate);
    return DAY_OFFSETS.flatMap(
      dayOffset => indexMovements(books).get(getIndexKey(movementKey, candidate, dayOffset)) ?? [],
    )
      .filter(({origin}) => !isSameSeries(origin))
      .map(({entry}) => entry);
  }

  return candidate => {
    const counterpart = listMatchingEntries(candidate).find(entry => !claimedEntries.has(entry));
    if (counterpart) claimedEntries.add(counterpart);
    return counterpart ?? null;
  };
}

const indexTollTrips = memoizeByIdentity(({entries, importBatches}: Books) =>
  groupBy(
    [...entries.values()].filter(
      ({status, importBatchId}) =>
        status !== 'voided' && importBatches.get(importBatchId ?? '')?.format === 'toll',
    ),
    ({date, description}) => `${date} ${description}`,
  ),
);

/** A toll marked 確認中 can return in a later file with another amount. */
export function findRepricedToll(
  books: Books,
  {date, description, importBatchId}: Entry,
): Entry | null {
  const trips = indexTollTrips(books).get(`${date} ${description}`);
  return trips?.find(trip => trip.importBatchId !== importBatchId) ?? null;
}
