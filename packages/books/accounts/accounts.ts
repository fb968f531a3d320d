import type {Books} from '../books';
import {memoizeByIdentity} from '../collections';
import type {Language} from '../language';
import type {Account} from '../records/account';
import type {Side} from '../records/entry';
import {compareText} from '../text';
import {ACCOUNT_ID, getEnglishAccountName, isDefaultAccountId} from './defaultChart';

/** All accounts in code order, archived ones included. */
export function listAccounts(books: Books): Account[] {
  return [...books.accounts.values()].sort((left, right) => compareText(left.code, right.code));
}

/** "旅費交通費", or in English "Travel (旅費交通費)". */
export function formatAccountName(account: Account, language: Language): string {
  return language === 'en' && isDefaultAccountId(account.id)
    ? `${getEnglishAccountName(account.id)} (${account.name})`
    : account.name;
}

export function isProfitAndLossAccount(account: Account): boolean {
  return account.type === 'revenue' || account.type === 'expense';
}

export function getNormalSide(account: Account): Side {
  const isDebit =
    account.type === 'asset' ||
    account.type === 'expense' ||
    account.id === ACCOUNT_ID.ownerDrawings;
  return isDebit ? 'debit' : 'credit';
}

const countLinesByAccount = memoizeByIdentity((entries: Books['entries']) => {
  const lineCounts = new Map<string, number>();
  for (const entry of entries.values()) {
    if (entry.status !== 'posted') continue;
    for (const {accountId} of entry.lines)
      lineCounts.set(accountId, (lineCounts.get(accountId) ?? 0) + 1);
  }
  return lineCounts;
});

/** The number of posted lines that use the account. */
export function countAccountUses(books: Books, accountId: string): number {
  return countLinesByAccount(books.entries).get(accountId) ?? 0;
}
