import {ACCOUNT_ID} from '../accounts/defaultChart';
import {findKeywordAccountIds} from '../accounts/keywords';
import type {Books} from '../books';
import type {Account} from '../records/account';
import type {Direction} from '../records/entry';
import {findChain} from '../shops/chains';
import {listPayeeEntries} from './payeeHistory';

export const SUGGESTION_REASONS = ['history', 'chain', 'keyword', 'common'] as const;

export interface AccountSuggestion {
  accountId: string;
  reason: (typeof SUGGESTION_REASONS)[number];
}

export interface SuggestionQuery {
  payee: string;
  direction?: Direction;
  /** From words on the receipt. */
  keywordAccountIds?: readonly string[];
}

const SUGGESTION_COUNT = 3;
export const HISTORY_ENTRY_COUNT = 20;
const COMMON_ACCOUNT_IDS: Record<Direction, string[]> = {
  out: [ACCOUNT_ID.supplies, ACCOUNT_ID.meetings, ACCOUNT_ID.travel, ACCOUNT_ID.miscellaneous],
  in: [ACCOUNT_ID.sales, ACCOUNT_ID.ownerContributions, ACCOUNT_ID.miscellaneousIncome],
};

/** Excludes settlements and asset purchases, which say nothing about the payee's next receipt. */
function isPurposeAccount(account: Account, direction: Direction): boolean {
  return direction === 'out'
    ? account.type === 'expense' || account.id === ACCOUNT_ID.ownerDrawings
    : account.type === 'revenue' || account.id === ACCOUNT_ID.ownerContributions;
}

function listPastAccountIds(books: Books, payee: string, direction: Direction): string[] {
  const side = direction === 'out' ? 'debit' : 'credit';
  return listPayeeEntries(books, payee)
    .slice(0, HISTORY_ENTRY_COUNT)
    .flatMap(entry =>
      entry.lines
        .filter(line => line.side === side)
        .sort((left, right) => right.amountYen - left.amountYen),
    )
    .map(line => line.accountId);
}

/** The top three accounts: the user's past choices, then the chain's, then keywords. */
export function suggestAccounts(
  books: Books,
  {payee, direction = 'out', keywordAccountIds = []}: SuggestionQuery,
): AccountSuggestion[] {
  const candidateIds: Record<AccountSuggestion['reason'], readonly string[]> = {
    history: listPastAccountIds(books, payee, direction),
    chain: findChain(payee)?.accountIds ?? [],
    keyword: [...keywordAccountIds, ...findKeywordAccountIds(payee)],
    common: COMMON_ACCOUNT_IDS[direction],
  };
  const suggestions = new Map<string, AccountSuggestion>();
  for (const reason of SUGGESTION_REASONS) {
    for (const accountId of candidateIds[reason]) {
      const account = books.accounts.get(accountId);
      if (
        account &&
        !account.archived &&
        isPurposeAccount(account, direction) &&
        !suggestions.has(accountId)
      ) {
        suggestions.set(accountId, {accountId, reason});
      }
    }
  }
  return [...suggestions.values()].slice(0, SUGGESTION_COUNT);
}
