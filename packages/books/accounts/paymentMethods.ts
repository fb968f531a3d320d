import type {Books} from '../books';
import {type Account, type PaymentKind, paymentKindSchema} from '../records/account';
import type {Direction} from '../records/entry';
import {countAccountUses, listAccounts} from './accounts';
import {ACCOUNT_ID} from './defaultChart';

export interface PaymentMethod {
  accountId: string;
  kind: PaymentKind | 'private' | 'later';
}

/** Few sole proprietors have these, so they are offered only once used. */
const UNCOMMON_BANK_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.checkingDeposit,
  ACCOUNT_ID.timeDeposit,
];

export function isCashOrBankAccount(account: Account): boolean {
  return account.paymentKind === 'cash' || account.paymentKind === 'bank';
}

/** The ways to pay ("out") or be paid ("in"). A card or prepaid balance receives refunds. */
export function listPaymentMethods(books: Books, direction: Direction): PaymentMethod[] {
  const accounts = listAccounts(books).filter(
    ({id, archived}) =>
      !archived && (!UNCOMMON_BANK_ACCOUNT_IDS.includes(id) || countAccountUses(books, id) > 0),
  );
  const ownMethods = paymentKindSchema.options.flatMap(kind =>
    accounts
      .filter(account => account.paymentKind === kind)
      .map(account => ({accountId: account.id, kind})),
  );
  const isOut = direction === 'out';
  return [
    ...ownMethods,
    {kind: 'private', accountId: isOut ? ACCOUNT_ID.ownerContributions : ACCOUNT_ID.ownerDrawings},
    {kind: 'later', accountId: isOut ? ACCOUNT_ID.accountsPayable : ACCOUNT_ID.accountsReceivable},
  ];
}
