import {isCashOrBankAccount} from '../../accounts/paymentMethods';
import {type Books, getAccount} from '../../books';
import {groupBy} from '../../collections';
import {getYearRange} from '../../dates';
import {LIMITS} from '../../limits';
import type {Entry} from '../../records/entry';
import type {Posting} from '../../reports/accountLedgers';
import {createFinding, type Finding} from '../finding';
import type {Fix} from '../fixes';
import type {CheckInput} from '../transactions';
import {type BalanceLedger, listBalanceLedgers} from './balanceLedgers';

interface NegativeDay {
  date: string;
  balanceYen: number;
  /** Largest first. */
  payments: Posting[];
}

/** Only a day's closing balance counts: the order of entries within a day is arbitrary. */
function listNegativeDays({openingYen, postings}: BalanceLedger, year: number): NegativeDay[] {
  if (openingYen >= 0 && postings.every(posting => posting.balanceYen >= 0)) return [];
  const postingsByDate = new Map([
    [getYearRange(year).from, []],
    ...groupBy(postings, posting => posting.entry.date),
  ]);
  return [...postingsByDate].flatMap(([date, dayPostings]) => {
    const balanceYen = dayPostings.at(-1)?.balanceYen ?? openingYen;
    if (balanceYen >= 0) return [];
    const payments = dayPostings
      .filter(posting => posting.changeYen < 0)
      .sort((left, right) => left.changeYen - right.changeYen);
    return {date, balanceYen, payments};
  });
}

/** The fewest expenses that, paid privately, end every shortfall. Null if expenses cannot. */
function findPrivatePaymentFix(
  books: Books,
  days: NegativeDay[],
  cashAccountId: string,
): Fix | null {
  const entries: Entry[] = [];
  let movedYen = 0;
  for (const {balanceYen, payments} of days) {
    for (const {entry, line: cashLine} of payments) {
      if (balanceYen + movedYen >= 0) break;
      const isExpense = entry.lines.every(
        line => line === cashLine || getAccount(books, line.accountId).type === 'expense',
      );
      if (!isExpense) continue;
      entries.push(entry);
      movedYen += cashLine.amountYen;
    }
    if (balanceYen + movedYen < 0 || entries.length > LIMITS.changeRevisions) return null;
  }
  return {kind: 'payPrivately', entries, cashAccountId};
}

/** The yen at stake are the deepest shortfall. A bank may allow an overdraft; cash cannot. */
export function checkNegativeBalance(input: CheckInput): Finding[] {
  const {books, year} = input;
  return listBalanceLedgers(input).flatMap(ledger => {
    const {account} = ledger;
    const days = isCashOrBankAccount(account) ? listNegativeDays(ledger, year) : [];
    if (!days[0]) return [];
    const isCash = account.paymentKind === 'cash';
    return createFinding({
      cause: isCash ? 'negativeCash' : 'negativeBank',
      key: `${year}/${account.id}`,
      isError: isCash,
      entries: days[0].payments.map(posting => posting.entry),
      accountId: account.id,
      date: days[0].date,
      amountYen: -Math.min(...days.map(day => day.balanceYen)),
      details: {actualYen: days[0].balanceYen},
      fix: isCash ? findPrivatePaymentFix(books, days, account.id) : null,
    });
  });
}
