import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {groupBy} from '../../collections';
import {getEntryAmountYen} from '../../entries/lines';
import type {PostedEntry} from '../../records/entry';
import {replayOpenItems} from '../../reports/openItems';
import type {Finding} from '../finding';
import {createAccountFinding} from '../misclassified';
import {type CheckInput, listExpenses} from '../transactions';

/** Equal for a bill and its payment. Without a supplier, the expense account stands in for one. */
function getMatchKey(entry: PostedEntry): string {
  const debitLine = entry.lines.find(line => line.side === 'debit');
  return `${entry.counterpartyId ?? debitLine?.accountId} ${getEntryAmountYen(entry)}`;
}

function isBill({lines}: PostedEntry): boolean {
  return lines.some(
    line => line.side === 'credit' && line.accountId === ACCOUNT_ID.accountsPayable,
  );
}

/** A payment booked as a new expense after an equal bill, while such a bill stays unpaid. */
export function checkPaymentAsExpense(input: CheckInput): Finding[] {
  const {entries, ledger} = replayOpenItems(input.books, ACCOUNT_ID.accountsPayable, input.year);
  const unpaidBills = ledger.listOpenInvoices().flatMap(bill => bill.entry ?? []);
  if (unpaidBills.length === 0) return [];
  const unpaidBillsByKey = groupBy(unpaidBills, getMatchKey);
  // Equal bills are settled oldest first, so the unpaid one can be later than the one at issue.
  const billsByKey = groupBy(entries.filter(isBill), getMatchKey);

  return listExpenses(input).flatMap(({entry, expenseLine}) => {
    const key = getMatchKey(entry);
    const unclaimedBills = unpaidBillsByKey.get(key) ?? [];
    if (unclaimedBills.length === 0 || isBill(entry)) return [];
    const bill = billsByKey
      .get(key)
      ?.filter(({date}) => date <= entry.date)
      .pop();
    if (!bill) return [];
    unclaimedBills.pop();
    const expected = {accountId: ACCOUNT_ID.accountsPayable};
    return {
      ...createAccountFinding('paymentAsExpense', entry, expenseLine, expected),
      entries: [entry, bill],
    };
  });
}
