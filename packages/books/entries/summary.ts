import {isProfitAndLossAccount} from '../accounts/accounts';
import {computeProfitYen, sumEntries} from '../balances';
import {type Books, getAccount} from '../books';
import type {Account} from '../records/account';
import type {Entry} from '../records/entry';
import {isYearEndEntry} from './entries';
import {getEntryAmountYen} from './lines';

export interface EntrySummary {
  mainAccount: Account | undefined;
  /** The debit total. For a year-end entry, which moves no money, its effect on profit. */
  amountYen: number;
  /** How the entry moves profit. */
  effect: 'gain' | 'cost' | 'none';
}

function getRelevance(account: Account): number {
  if (isProfitAndLossAccount(account)) return 2;
  return account.paymentKind === null ? 1 : 0;
}

/** The account that says what an entry or template is for. Undefined if it has no lines. */
export function findMainAccount(books: Books, {lines}: Pick<Entry, 'lines'>): Account | undefined {
  return [...lines]
    .sort((left, right) => right.amountYen - left.amountYen)
    .map(line => getAccount(books, line.accountId))
    .sort((left, right) => getRelevance(right) - getRelevance(left))[0];
}

/** Describes an entry without debit and credit, for lists. */
export function summarizeEntry(books: Books, entry: Entry): EntrySummary {
  const profitYen = computeProfitYen(books, sumEntries([entry]));
  const nonZeroEffect = profitYen > 0 ? 'gain' : 'cost';
  return {
    mainAccount: findMainAccount(books, entry),
    amountYen:
      isYearEndEntry(entry) && profitYen !== 0 ? Math.abs(profitYen) : getEntryAmountYen(entry),
    effect: profitYen === 0 ? 'none' : nonZeroEffect,
  };
}
