import {countAccountUses} from '../accounts/accounts';
import {ACCOUNT_ID} from '../accounts/defaultChart';
import {listPaymentMethods} from '../accounts/paymentMethods';
import type {Books} from '../books';
import {memoizeByIdentity} from '../collections';
import {findReading} from '../entries/readings';
import type {Entry} from '../records/entry';
import type {ReceiptReading} from '../records/receiptReading';
import {listPayeeEntries} from './payeeHistory';

type PrintedPayment = ReceiptReading['payment'];

const indexLatestEntryByPayment = memoizeByIdentity((books: Books) => {
  const latestEntries = new Map<PrintedPayment, Entry>();
  for (const entry of books.entries.values()) {
    const payment = entry.status === 'posted' ? findReading(books, entry)?.payment : null;
    if (payment && entry.createdAt > (latestEntries.get(payment)?.createdAt ?? ''))
      latestEntries.set(payment, entry);
  }
  return latestEntries;
});

/** The account that most likely paid a receipt: what the user chose last time, else a default. */
export function suggestPaymentAccountId(
  books: Books,
  payee: string,
  payment: PrintedPayment,
): string {
  const previousEntry = payment
    ? indexLatestEntryByPayment(books).get(payment)
    : listPayeeEntries(books, payee)[0];
  const previousAccountId = previousEntry?.lines.find(line => line.side === 'credit')?.accountId;
  const previousMethod = listPaymentMethods(books, 'out').find(
    method => method.accountId === previousAccountId,
  );
  if (previousMethod) return previousMethod.accountId;
  if (payment === null || payment === 'cash') return ACCOUNT_ID.cash;
  if (payment === 'card') return ACCOUNT_ID.otherPayables;
  // Without a recorded top-up, the prepaid balance would go negative.
  return countAccountUses(books, ACCOUNT_ID.prepayments) > 0
    ? ACCOUNT_ID.prepayments
    : ACCOUNT_ID.ownerContributions;
}
