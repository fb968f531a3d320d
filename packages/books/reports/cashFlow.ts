import {listAccounts} from '../accounts/accounts';
import {ACCOUNT_ID} from '../accounts/defaultChart';
import {isCashOrBankAccount} from '../accounts/paymentMethods';
import {allocateYen} from '../allocation';
import {type Balances, computeBalancesOn, listMovementEntries} from '../balances';
import {type Books, getAccount} from '../books';
import {DEFERRED_ACCOUNT_IDS, LEDGER_ACCOUNT_IDS} from '../closing/assets';
import type {DateRange} from '../dates';
import {getSignedYen} from '../entries/lines';
import type {Account} from '../records/account';
import type {PostedEntry} from '../records/entry';
import {sumYen} from '../yen';
import {listAccountAmounts, sumAmounts} from './accountAmounts';
import type {BalancePair} from './balanceSheet';
import {computeBalancesBefore} from './period';

const CAUSES_BY_ACTIVITY = {
  operating: ['sales', 'purchases', 'wages', 'expenses', 'cardPayments', 'otherOperating'],
  investing: ['assetsBought', 'assetsSold', 'otherInvesting'],
  financing: ['borrowed', 'repaid', 'contributions', 'drawings'],
} as const;
export type CashActivity = keyof typeof CAUSES_BY_ACTIVITY;
export type CashCause = (typeof CAUSES_BY_ACTIVITY)[CashActivity][number];

const CAUSES_BY_ACCOUNT_ID = new Map<string, CashCause>([
  [ACCOUNT_ID.accountsReceivable, 'sales'],
  [ACCOUNT_ID.notesReceivable, 'sales'],
  [ACCOUNT_ID.advancesReceived, 'sales'],
  [ACCOUNT_ID.purchases, 'purchases'],
  [ACCOUNT_ID.merchandise, 'purchases'],
  [ACCOUNT_ID.accountsPayable, 'purchases'],
  [ACCOUNT_ID.notesPayable, 'purchases'],
  [ACCOUNT_ID.wages, 'wages'],
  [ACCOUNT_ID.familyWages, 'wages'],
  [ACCOUNT_ID.securities, 'otherInvesting'],
  [ACCOUNT_ID.loansReceivable, 'otherInvesting'],
  [ACCOUNT_ID.leaseDeposits, 'otherInvesting'],
]);

const FIXED_ASSET_ACCOUNT_IDS = [...LEDGER_ACCOUNT_IDS, ...DEFERRED_ACCOUNT_IDS, ACCOUNT_ID.land];

export interface CashFlow {
  cause: CashCause;
  /** Positive for money in. */
  amountYen: number;
  entryIds: string[];
}

/** The balances are those of cash and deposits together. */
export interface CashFlowStatement extends BalancePair {
  activities: {activity: CashActivity; flows: CashFlow[]; amountYen: number}[];
}

function isFixedAssetAccount(books: Books, {id}: Account): boolean {
  return (
    FIXED_ASSET_ACCOUNT_IDS.includes(id) ||
    [...books.fixedAssets.values()].some(asset => asset.accountId === id)
  );
}

function getCause(books: Books, account: Account, isInflow: boolean): CashCause {
  const cause = CAUSES_BY_ACCOUNT_ID.get(account.id);
  if (cause) return cause;
  if (account.type === 'revenue') return 'sales';
  if (account.type === 'expense') return 'expenses';
  if (account.type === 'equity') return isInflow ? 'contributions' : 'drawings';
  if (account.id === ACCOUNT_ID.loansPayable) return isInflow ? 'borrowed' : 'repaid';
  if (account.paymentKind === 'card') return 'cardPayments';
  if (isFixedAssetAccount(books, account)) return isInflow ? 'assetsSold' : 'assetsBought';
  return 'otherOperating';
}

/**
 * Attributes the money that an entry really moved to the lines opposite it. So a sale paid net of
 * withheld tax counts as what arrived, and a transfer between own accounts as nothing.
 */
function splitCashChange(books: Books, entry: PostedEntry): [CashCause, number][] {
  const otherLines = entry.lines.filter(
    line => !isCashOrBankAccount(getAccount(books, line.accountId)),
  );
  const changeYen = -sumYen(otherLines, getSignedYen);
  if (changeYen === 0) return [];
  // The asset ledger books a sale's gain to an owner's account, yet the whole price is the sale's.
  if (entry.source === 'depreciation') return [['assetsSold', changeYen]];
  const isInflow = changeYen > 0;
  const oppositeLines = otherLines.filter(line => line.side === (isInflow ? 'credit' : 'debit'));
  return allocateYen(changeYen, oppositeLines, line => line.amountYen).map(([line, shareYen]) => [
    getCause(books, getAccount(books, line.accountId), isInflow),
    shareYen,
  ]);
}

/** By the direct method. */
export function computeCashFlowStatement(books: Books, range: DateRange): CashFlowStatement {
  const flowsByCause = new Map<CashCause, CashFlow>();
  for (const entry of listMovementEntries(books, range)) {
    for (const [cause, amountYen] of splitCashChange(books, entry)) {
      const flow = flowsByCause.get(cause) ?? {cause, amountYen: 0, entryIds: []};
      flow.amountYen += amountYen;
      flow.entryIds.push(entry.id);
      flowsByCause.set(cause, flow);
    }
  }
  const moneyAccounts = listAccounts(books).filter(isCashOrBankAccount);
  const sumMoneyYen = (balances: Balances) =>
    sumAmounts(listAccountAmounts(moneyAccounts, balances));
  return {
    openingYen: sumMoneyYen(computeBalancesBefore(books, range.from)),
    closingYen: sumMoneyYen(computeBalancesOn(books, range.to)),
    activities: Object.entries(CAUSES_BY_ACTIVITY).map(([activity, causes]) => {
      const flows = causes.flatMap(cause => flowsByCause.get(cause) ?? []);
      return {activity: activity as CashActivity, flows, amountYen: sumAmounts(flows)};
    }),
  };
}
