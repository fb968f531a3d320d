import {getAccount} from '../../books';
import {groupBy} from '../../collections';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import {findEntryResolution, hashEntry} from '../resolutions';
import {type CheckInput, type Expense, getPayeeName, listExpenses} from '../transactions';

function getGroupKey({entry, text, payeeKey, expenseLine}: Expense): string {
  if (entry.source === 'calendar') return `route/${text.description.folded}`;
  return payeeKey === '' ? `account/${expenseLine.accountId}` : `payee/${payeeKey}`;
}

/** One finding per payee or calendar route. Entries that were resolved together form their own. */
export function checkNoEvidence(input: CheckInput): Finding[] {
  const {books} = input;
  const unsupported = listExpenses(input).filter(({entry}) => entry.evidenceIds.length === 0);
  const groups = groupBy(
    unsupported,
    expense => findEntryResolution(books, expense.entry)?.id ?? getGroupKey(expense),
  );
  return [...groups.values()].flatMap(expenses => {
    if (!expenses[0]) return [];
    const {entry, expenseLine} = expenses[0];
    const isRoute = entry.source === 'calendar';
    const payee = isRoute ? entry.description : getPayeeName(books, entry);
    return createFinding({
      cause: isRoute ? 'fareWithoutEvidence' : 'noEvidence',
      // With the entry's id as key, resolving it again after an edit would replace its old group.
      key: hashEntry(entry),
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
