import {ACCOUNT_ID} from '../accounts/defaultChart';
import type {Books, RecordWrite} from '../books';
import {getYearRange} from '../dates';
import type {Entry} from '../records/entry';
import {sumYen} from '../yen';
import {createEntry, toEntryWrite} from './entries';
import {createLine} from './lines';

/** A business has one opening entry, dated 1 January of its first year. */
export const OPENING_ENTRY_ID = 'opening';

/** `balances` are debit-positive, keyed by account id. Owner's capital is the balancing figure. */
export function buildOpeningEntry(
  year: number,
  balances: Readonly<Record<string, number>>,
  createdAt: string,
): Entry {
  const accountBalances = Object.entries(balances).filter(
    ([accountId]) => accountId !== ACCOUNT_ID.ownerCapital,
  );
  const netAssetsYen = sumYen(accountBalances, ([, balanceYen]) => balanceYen);
  const lines = [...accountBalances, [ACCOUNT_ID.ownerCapital, -netAssetsYen] as const]
    .filter(([, balanceYen]) => balanceYen !== 0)
    .map(([accountId, balanceYen]) =>
      createLine(balanceYen > 0 ? 'debit' : 'credit', accountId, Math.abs(balanceYen)),
    );
  return createEntry({
    id: OPENING_ENTRY_ID,
    date: getYearRange(year).from,
    description: '開始残高',
    // A posted entry needs lines, so all-zero balances are stored as a voided entry.
    status: lines.length > 0 ? 'posted' : 'voided',
    source: 'opening',
    lines,
    createdAt,
  });
}

/** Replaces the opening entry's year and balances, and keeps its evidence and creation time. */
export function reviseOpeningEntry(
  books: Books,
  year: number,
  balances: Readonly<Record<string, number>>,
  now: string,
): RecordWrite {
  const {createdAt = now, evidenceIds = []} = books.entries.get(OPENING_ENTRY_ID) ?? {};
  return toEntryWrite({...buildOpeningEntry(year, balances, createdAt), evidenceIds});
}
