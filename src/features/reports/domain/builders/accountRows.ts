import {listAccounts} from '@aotoji/books/accounts/accounts';
import type {AccountType} from '@aotoji/books/records/account';
import {type AccountAmount, sortLargestFirst} from '@aotoji/books/reports/accountAmounts';
import type {Breakdown, ReportLink, Row} from '../report';
import type {ReportContext} from '../reportContext';

const MAX_SHARE_COUNT = 5;

/** Opens the ledgers of all accounts of these types. */
export function linkToAccountTypes(
  {books, linkToLedgers}: ReportContext,
  ...types: AccountType[]
): ReportLink {
  return linkToLedgers(
    listAccounts(books)
      .filter(({type}) => types.includes(type))
      .map(({id}) => id),
  );
}

export function linkToProfit(context: ReportContext): ReportLink {
  return linkToAccountTypes(context, 'revenue', 'expense');
}

/** A label and its amounts, linked to the ledgers that they come from. */
export function createAmountRow(
  {linkToLedgers}: ReportContext,
  cells: Row['cells'],
  accountIds: string[],
): Row {
  return {cells, link: accountIds.length > 0 ? linkToLedgers(accountIds) : undefined};
}

export function createTotalRow(
  context: ReportContext,
  cells: Row['cells'],
  accountIds: string[],
): Row {
  return {...createAmountRow(context, cells, accountIds), isTotal: true};
}

export function createAccountRow(
  context: ReportContext,
  accountId: string,
  amounts: Row['cells'],
): Row {
  return createAmountRow(context, [context.getAccountName(accountId), ...amounts], [accountId]);
}

/** Keeps the largest positive shares. Undefined where there are none. */
export function createBreakdown(
  title: string,
  allShares: Breakdown['shares'],
): Breakdown | undefined {
  const shares = sortLargestFirst(allShares.filter(({amountYen}) => amountYen > 0));
  return shares.length > 0 ? {title, shares: shares.slice(0, MAX_SHARE_COUNT)} : undefined;
}

export function createAccountBreakdown(
  {getAccountName, linkToLedgers}: ReportContext,
  title: string,
  amounts: readonly (AccountAmount & {label?: string})[],
): Breakdown | undefined {
  return createBreakdown(
    title,
    amounts.map(({account, amountYen, label}) => ({
      label: label ?? getAccountName(account.id),
      amountYen,
      link: linkToLedgers([account.id]),
    })),
  );
}
