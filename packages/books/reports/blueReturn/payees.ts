import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {allocateYen} from '../../allocation';
import {listMovementEntries} from '../../balances';
import {type Books, getAccount} from '../../books';
import {groupBy} from '../../collections';
import {getCounterpartyName} from '../../counterparties';
import {type DateRange, getMonth} from '../../dates';
import {isTransactionEntry} from '../../entries/entries';
import {getSignedYen} from '../../entries/lines';
import type {EntryLine, PostedEntry} from '../../records/entry';
import {sumYen} from '../../yen';

const PROFESSIONAL_NAME =
  /税理士|弁護士|会計士|司法書士|行政書士|社労士|社会保険労務士|弁理士|(会計|法律|税務)事務所/;

export type PayeeBlock = 'wages' | 'familyWages' | 'rent' | 'interest' | 'professionalFees';

export interface PayeeTotal {
  counterpartyId: string | null;
  entryIds: string[];
  /** The months with a payment. */
  monthCount: number;
  /** Includes the private share. */
  paidYen: number;
  /** 必要経費算入額. */
  expenseYen: number;
  /** Credits to 預り金 in the same entries. */
  withheldYen: number;
}

type LineFilter = (line: EntryLine) => boolean;

function sumLinesYen(entries: readonly PostedEntry[], isSelected: LineFilter): number {
  return sumYen(entries, entry => sumYen(entry.lines.filter(isSelected), getSignedYen));
}

/** Largest first. The totals of `expenseYen` equal the expense lines, apportionment included. */
function listPayeeTotals(
  allEntries: readonly PostedEntry[],
  isExpenseLine: LineFilter,
  isPaidLine = isExpenseLine,
): PayeeTotal[] {
  const entries = allEntries.filter(entry => entry.lines.some(isExpenseLine));
  const payees = [...groupBy(entries.filter(isTransactionEntry), entry => entry.counterpartyId)]
    .map(([counterpartyId, payments]) => ({
      counterpartyId,
      entryIds: payments.map(entry => entry.id),
      monthCount: new Set(payments.map(entry => getMonth(entry.date))).size,
      paidYen: sumLinesYen(payments, isPaidLine),
      expenseYen: sumLinesYen(payments, isExpenseLine),
      withheldYen:
        0 - sumLinesYen(payments, line => line.accountId === ACCOUNT_ID.depositsReceived),
    }))
    .filter(payee => payee.expenseYen > 0)
    .sort((left, right) => right.paidYen - left.paidYen);
  // An apportionment names no payee, so it reduces each one in proportion.
  return allocateYen(sumLinesYen(entries, isExpenseLine), payees, payee => payee.expenseYen).map(
    ([payee, expenseYen]) => ({...payee, expenseYen}),
  );
}

/** One of the breakdowns by payee on pages 2 and 3. */
export function listBlockPayees(books: Books, range: DateRange, block: PayeeBlock): PayeeTotal[] {
  const entries = listMovementEntries(books, range);
  if (block === 'professionalFees') {
    return listPayeeTotals(
      entries.filter(entry => PROFESSIONAL_NAME.test(getCounterpartyName(books, entry))),
      line => getAccount(books, line.accountId).type === 'expense',
    );
  }
  const isExpenseLine: LineFilter = line => line.accountId === ACCOUNT_ID[block];
  // Rent is often split when paid, with the private share debited to owner's drawings.
  const isPrivateRent: LineFilter = line =>
    block === 'rent' && line.accountId === ACCOUNT_ID.ownerDrawings;
  return listPayeeTotals(
    entries,
    isExpenseLine,
    line => isExpenseLine(line) || isPrivateRent(line),
  );
}
