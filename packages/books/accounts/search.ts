import type {Books} from '../books';
import type {Account} from '../records/account';
import {foldText} from '../text';
import {
  countAccountUses,
  formatAccountName,
  isProfitAndLossAccount,
  listAccounts,
} from './accounts';
import {ACCOUNT_ID} from './defaultChart';
import {getFoldedKeywords} from './keywords';

/** Orders the accounts that the user has used equally often, most common first. */
const COMMON_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.sales,
  ACCOUNT_ID.supplies,
  ACCOUNT_ID.travel,
  ACCOUNT_ID.communication,
  ACCOUNT_ID.meetings,
  ACCOUNT_ID.entertainment,
  ACCOUNT_ID.publications,
  ACCOUNT_ID.fees,
  ACCOUNT_ID.rent,
  ACCOUNT_ID.utilities,
  ACCOUNT_ID.outsourcing,
  ACCOUNT_ID.purchases,
  ACCOUNT_ID.cash,
  ACCOUNT_ID.ordinaryDeposit,
  ACCOUNT_ID.otherPayables,
  ACCOUNT_ID.accountsReceivable,
  ACCOUNT_ID.accountsPayable,
  ACCOUNT_ID.prepayments,
  ACCOUNT_ID.depositsReceived,
  ACCOUNT_ID.advancesPaid,
  ACCOUNT_ID.suspensePayments,
  ACCOUNT_ID.leaseDeposits,
  ACCOUNT_ID.loansReceivable,
];

function getDefaultRank({id, type}: Account): number {
  const index = COMMON_ACCOUNT_IDS.indexOf(id);
  if (index >= 0) return index;
  return COMMON_ACCOUNT_IDS.length + (type === 'expense' ? 0 : 1);
}

/** Bank and card accounts are in most entries, but are rarely what a picker is opened for. */
function getGroupRank(account: Account): number {
  return isProfitAndLossAccount(account) || account.id === ACCOUNT_ID.ownerDrawings ? 0 : 1;
}

/** Active accounts that match by name, code, explanation or everyday word, most used first. */
export function searchAccounts(
  books: Books,
  query: string,
  explainAccount: (account: Account) => string,
): Account[] {
  const foldedQuery = foldText(query);
  const isMatch = (account: Account) =>
    foldText(
      `${account.code}${formatAccountName(account, 'en')}${explainAccount(account)}`,
    ).includes(foldedQuery) ||
    getFoldedKeywords(account.id).some(
      keyword => keyword.includes(foldedQuery) || foldedQuery.includes(keyword),
    );
  return listAccounts(books)
    .filter(account => !account.archived && (foldedQuery === '' || isMatch(account)))
    .sort(
      (left, right) =>
        getGroupRank(left) - getGroupRank(right) ||
        countAccountUses(books, right.id) - countAccountUses(books, left.id) ||
        getDefaultRank(left) - getDefaultRank(right),
    );
}
