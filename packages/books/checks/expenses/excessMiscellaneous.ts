import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {sumEntries} from '../../balances';
import {getAccount} from '../../books';
import {listPostedEntries} from '../../entries/entries';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';

const MAX_YEN = 50_000;
const MAX_PERCENT = 10;
/** The blue-return statement shows these outside its total of expenses. */
const SEPARATE_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.purchases,
  ACCOUNT_ID.familyWages,
  ACCOUNT_ID.badDebtProvision,
];

export function checkExcessMiscellaneous({books, year}: CheckInput): Finding[] {
  const movements = sumEntries(listPostedEntries(books, year));
  const amountYen = movements.get(ACCOUNT_ID.miscellaneous) ?? 0;
  const expensesYen = sumYen(movements, ([accountId, totalYen]) =>
    getAccount(books, accountId).type === 'expense' && !SEPARATE_ACCOUNT_IDS.includes(accountId)
      ? totalYen
      : 0,
  );
  if (amountYen <= MAX_YEN || amountYen * 100 <= expensesYen * MAX_PERCENT) return [];
  return [
    createFinding({
      cause: 'excessMiscellaneous',
      key: String(year),
      accountId: ACCOUNT_ID.miscellaneous,
      amountYen,
    }),
  ];
}
