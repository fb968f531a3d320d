import {isProfitAndLossAccount} from '../accounts/accounts';
import {computeProfitYen, sumEntries} from '../balances';
import {type Books, getAccount} from '../books';
import type {Account} from '../records/account';
import type {Entry} from '../records/entry';
import {getEntryAmountYen} from './lines';

export interface EntrySummary {
  /** The account that says what the entry was for. Undefined if it has no lines. */
  mainAccount: Account | undefined;
  amountYen: number;
  /** How the entry moves profit. */
  effect: 'gain' | 'cost' | 'none';
}

function getRelevance(account: Account): number {
  if (isProfitAndLossAccount(account)) return 2;
  return account.paymentKind === null ? 1 : 0;
}

/** Describes an entry without debit and credit, for lists. */
export function summarizeEntry(books: Books, entry: Pick<Entry, 'lines'>): EntrySummary {
  const [mainAccount] = [...entry.lines]
    .sort((left, right) => right.amountYen - left.amountYen)
    .map(line => getAccount(books, line.accountId))
    .sort((left, right) => getRelevance(right) - getRelevance(left));
  const profitYen = computeProfitYen(books, sumEntries([entry]));
  const nonZeroEffect = profitYen > 0 ? 'gain' : 'cost';
  return {
    mainAccount,
    amountYen: getEntryAmountYen(entry),
    effect: profitYen === 0 ? 'none' : nonZeroEffect,
  };
}
