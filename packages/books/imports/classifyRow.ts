import {ACCOUNT_ID} from '../accounts/defaultChart';
import type {Books} from '../books';
import {memoizeByIdentity} from '../collections';
import {ComparableText} from '../duplicates/entryText';
import {compareEntries, isPosted} from '../entries/entries';
import type {PaymentKind} from '../records/account';
import type {Direction} from '../records/entry';
import {findChain} from '../shops/chains';
import {suggestAccounts} from '../suggestions/suggestAccounts';
import {foldText} from '../text';
import type {StatementRow} from './readStatement';
import {findPaymentAccountId, PRIVATE_ACCOUNT_ID} from './statementAccounts';

export interface StatementAccount {
  accountId: string;
  /** For private money, the issuer's kind where it is known. */
  kind: PaymentKind | null;
}

export interface RowClassification {
  /** "ordinary" rows are left to the usual account suggestions. */
  category: 'ordinary' | 'fare' | 'transfer' | 'refund' | 'personal' | 'settlement';
  paymentAccountId: string;
  accountId?: string;
  /** The account is a guess that the user has to check. */
  isUncertain?: boolean;
}

// These patterns are matched against foldText's output: lower case, large kana, no punctuation.
const FEE = /手数料|テスウリヨウ|年会費|ネンカイヒ/;
const PAYMENT_TO_OTHERS = /振込|フリコミ|送金|デビツト|debit/;
const ATM =
  /atm|^カド(出金|入金|引出|支払|\d|$|.*(ギンコウ|銀行|ユウチヨ|イネツト))|^現金|^オ?(引キ?出シ?|預ケ?入レ?)$/;
const CARD_COMPANY =
  /カド(サビス)?(カ|株式会社|株|引キ?落.*|ゴ?利用.*|代金|\d*)$|クレジツト|jcb|^dcカド|^ucカド|amex|アメリカンエキスプレス|アメツクス|ニコス|nicos|セゾン|オリコ$|オリエントコポ|ジヤツクス|エポス|アプラス|セデイナ|ダイナス|イオンフイナンシヤル/;
const OWN_ACCOUNT = /ハイブリツド預金|代表口座|目的別口座|定期預金|貯蓄預金|積立|振替.*証券|スイプ/;
const BANK_MOVEMENT =
  /口座出金|^(普通)?(預金|銀行|口座)(カラ|ヨリ|ヘ|ニ)?(引キ?出|預ケ?入|入金)|atm/;
const BANK_INTEREST = /利息|利子|リソク/;
const INTEREST_TAX = /^(国税|地方税|税金)$/;

function getOwnerAccountId(direction: Direction): string {
  return direction === 'out' ? ACCOUNT_ID.ownerDrawings : ACCOUNT_ID.ownerContributions;
}

/** The kind of the user's own account on the other side, if the row only moves money. */
function findTransferKind(
  row: StatementRow,
  foldedText: string,
  statementKind: PaymentKind | null,
): PaymentKind | null {
  if (FEE.test(foldedText)) return null;
  if (row.kind === 'topup') {
    const isOnBalance =
      statementKind === 'prepaid' || (statementKind === null && row.direction === 'in');
    return isOnBalance ? row.fundingKind : 'prepaid';
  }
  if (statementKind === 'card') return null;
  if (statementKind !== 'bank') return BANK_MOVEMENT.test(foldedText) ? 'bank' : null;
  if (PAYMENT_TO_OTHERS.test(foldedText)) return null;
  if (ATM.test(foldedText)) return 'cash';
  return row.direction === 'out' && CARD_COMPANY.test(foldedText) ? 'card' : null;
}

const indexLatestImports = memoizeByIdentity((entries: Books['entries']) => {
  const importedEntries = [...entries.values()].filter(
    entry => entry.source === 'import' && entry.description !== '' && isPosted(entry),
  );
  return new Map(importedEntries.sort(compareEntries).map(entry => [entry.description, entry]));
});

/** The account that the user last set against this one for a row with the same description. */
function findPastAccountId(books: Books, row: StatementRow, paymentAccountId: string) {
  const side = row.direction === 'out' ? 'debit' : 'credit';
  const lines = indexLatestImports(books.entries).get(row.description)?.lines ?? [];
  const isSameMovement = lines.some(
    line => line.accountId === paymentAccountId && line.side !== side,
  );
  return isSameMovement ? lines.find(line => line.side === side)?.accountId : undefined;
}

function getPaymentAccountId(books: Books, row: StatementRow, accountId: string): string {
  if (accountId === PRIVATE_ACCOUNT_ID)
    return row.direction === 'out' ? PRIVATE_ACCOUNT_ID : ACCOUNT_ID.ownerDrawings;
  if (row.kind === 'topup' || row.fundingKind === null) return accountId;
  return findPaymentAccountId(books, row.fundingKind, '') ?? accountId;
}

const indexCounterpartyNames = memoizeByIdentity(
  (counterparties: Books['counterparties']) =>
    new Map(
      [...counterparties.values()].map(({name}) => [new ComparableText(name).folded || name, name]),
    ),
);

/** The draft's counterparty: a known one whatever its company form, else a chain, else as printed. */
export function getPayeeName(books: Books, {payee}: StatementRow): string {
  if (payee === '') return payee;
  const knownName = indexCounterpartyNames(books.counterparties).get(
    new ComparableText(payee).folded,
  );
  return knownName ?? findChain(payee)?.name ?? payee;
}

/** Account suggestions never offer a debt or another own account, so a monthly repayment is found here. */
function findPastTransferAccountId(books: Books, row: StatementRow, paymentAccountId: string) {
  const account = books.accounts.get(findPastAccountId(books, row, paymentAccountId) ?? '');
  return account?.paymentKind || account?.id === ACCOUNT_ID.loansPayable ? account.id : undefined;
}

/** Decides what a row is in bookkeeping terms, from its own text and the statement's account. */
export function classifyRow(
  books: Books,
  row: StatementRow,
  {accountId, kind}: StatementAccount,
): RowClassification {
  const paymentAccountId = getPaymentAccountId(books, row, accountId);
  const {direction} = row;
  if (row.kind === 'fare')
    return {category: 'fare', paymentAccountId, accountId: ACCOUNT_ID.travel};

  const foldedText = foldText(row.description);
  const transferKind = findTransferKind(row, foldedText, kind);
  if (transferKind || (kind === 'bank' && OWN_ACCOUNT.test(foldedText))) {
    const otherAccountId =
      findPastAccountId(books, row, paymentAccountId) ??
      (transferKind && findPaymentAccountId(books, transferKind, row.description));
    return otherAccountId && otherAccountId !== paymentAccountId
      ? {category: 'transfer', paymentAccountId, accountId: otherAccountId}
      : {
          category: 'transfer',
          paymentAccountId,
          accountId: getOwnerAccountId(direction),
          isUncertain: true,
        };
  }
  const pastAccountId = findPastTransferAccountId(books, row, paymentAccountId);
  if (pastAccountId) {
    // A repayment includes interest, which differs from month to month.
    const isUncertain = pastAccountId === ACCOUNT_ID.loansPayable;
    return {category: 'transfer', paymentAccountId, accountId: pastAccountId, isUncertain};
  }
  // Interest on deposits is taxed at source and is no business income.
  if (kind === 'bank' && (direction === 'in' ? BANK_INTEREST : INTEREST_TAX).test(foldedText))
    return {category: 'personal', paymentAccountId, accountId: getOwnerAccountId(direction)};

  const isCardCredit = direction === 'in' && (kind === 'card' || row.kind === 'unnamedPurchase');
  if (row.isRefund || isCardCredit) {
    const [original] = suggestAccounts(books, {
      payee: getPayeeName(books, row) || row.description,
      direction: direction === 'in' ? 'out' : 'in',
    });
    return {
      category: 'refund',
      paymentAccountId,
      accountId: original?.accountId,
      isUncertain: original?.reason === 'common',
    };
  }
  return {category: 'ordinary', paymentAccountId, isUncertain: row.kind === 'unnamedPurchase'};
}
