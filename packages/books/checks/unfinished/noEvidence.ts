import {getAccount} from '../../books';
import {groupBy} from '../../collections';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import {type CheckInput, type Expense, getPayeeName, listExpenses} from '../transactions';

function getGroupKey({entry, text, payeeKey, expenseLine}: Expense): string {
  if (entry.source === 'calendar') return `route/${text.description.folded}`;
  return payeeKey === '' ? `account/${expenseLine.accountId}` : `payee/${payeeKey}`;
}

/** One finding per payee or calendar route. */
export function checkNoEvidence(input: CheckInput): Finding[] {
  const {books, year} = input;
  const unsupported = listExpenses(input).filter(({entry}) => entry.evidenceIds.length === 0);
  return [...groupBy(unsupported, getGroupKey)].flatMap(([groupKey, expenses]) => {
    if (!expenses[0]) return [];
    const {entry, expenseLine} = expenses[0];
    const isRoute = entry.source === 'calendar';
    const payee = isRoute ? entry.description : getPayeeName(books, entry);
    return createFinding({
      cause: isRoute ? 'fareWithoutEvidence' : 'noEvidence',
      key: `${year}/${groupKey}`,
      entries: expenses.map(expense => expense.entry),
      amountYen: sumYen(expenses, expense =>
        expense.expenseLine === expense.mainDebit
          ? expense.amountYen
          : expense.expenseLine.amountYen,
      ),
      details: {payee: payee || getAccount(books, expenseLine.accountId).name},
    });
  });
}
