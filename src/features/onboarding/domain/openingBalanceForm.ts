import {validateAmountText} from '@/i18n/validation';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {sumEntries} from '@aotoji/books/balances';
import {type Books, getAccount} from '@aotoji/books/books';
import {OPENING_ENTRY_ID} from '@aotoji/books/entries/opening';
import {LIMITS} from '@aotoji/books/limits';
import {formatNumber, parseYen, sumYen} from '@aotoji/books/yen';

/** Typed amounts on each account's normal side, keyed by account id. */
export type OpeningBalanceTexts = Record<string, string>;

const USUAL_ACCOUNT_IDS = [
  ACCOUNT_ID.cash,
  ACCOUNT_ID.ordinaryDeposit,
  ACCOUNT_ID.accountsReceivable,
  ACCOUNT_ID.otherPayables,
];

const MINUS_PREFIX = /^\s*[¥￥\\]?[-−－ー△▲]/;

/** Separates a leading minus, in any of its usual spellings, from the amount after it. */
export function splitSign(text: string): {isNegative: boolean; amountText: string} {
  return {isNegative: MINUS_PREFIX.test(text), amountText: text.replace(MINUS_PREFIX, '')};
}

export function joinSign(isNegative: boolean, amountText: string): string {
  return isNegative ? `−${amountText}` : amountText;
}

function parseBalanceText(text: string): number {
  const {isNegative, amountText} = splitSign(text);
  return (parseYen(amountText) ?? 0) * (isNegative ? -1 : 1);
}

export function validateBalanceText(text: string): string | null {
  return validateAmountText(splitSign(text).amountText, {isOptional: true});
}

/** Converts a debit-positive balance to one on the account's normal side, and back. */
function applyNormalSide(books: Books, accountId: string, amountYen: number): number {
  return getAccount(books, accountId).type === 'asset' ? amountYen : -amountYen;
}

/** The stored opening balances on each account's normal side, with 0 for the usual accounts. */
export function listOpeningBalances(books: Books): [accountId: string, amountYen: number][] {
  const balances = new Map<string, number>(USUAL_ACCOUNT_IDS.map(accountId => [accountId, 0]));
  const entry = books.entries.get(OPENING_ENTRY_ID);
  for (const [accountId, balanceYen] of sumEntries(entry?.status === 'posted' ? [entry] : []))
    balances.set(accountId, applyNormalSide(books, accountId, balanceYen));
  balances.delete(ACCOUNT_ID.ownerCapital);
  return [...balances];
}

export function readOpeningBalanceTexts(books: Books): OpeningBalanceTexts {
  return Object.fromEntries(
    listOpeningBalances(books).map(([accountId, amountYen]) => [
      accountId,
      amountYen === 0 ? '' : formatNumber(amountYen),
    ]),
  );
}

/** Debit-positive balances, as buildOpeningEntry takes them. */
export function parseOpeningBalances(
  books: Books,
  texts: OpeningBalanceTexts,
): Record<string, number> {
  return Object.fromEntries(
    Object.entries(texts).map(([accountId, text]) => [
      accountId,
      applyNormalSide(books, accountId, parseBalanceText(text)),
    ]),
  );
}

export function computeCapitalYen(books: Books, texts: OpeningBalanceTexts): number {
  return sumYen(Object.values(parseOpeningBalances(books, texts)), balanceYen => balanceYen);
}

/** The capital is a line of the opening entry, so the limit on amounts applies to it too. */
export function isCapitalTooLarge(books: Books, texts: OpeningBalanceTexts): boolean {
  return Math.abs(computeCapitalYen(books, texts)) > LIMITS.amountYen;
}

export function areOpeningBalancesValid(books: Books, texts: OpeningBalanceTexts): boolean {
  return (
    Object.values(texts).every(text => validateBalanceText(text) === null) &&
    !isCapitalTooLarge(books, texts)
  );
}
