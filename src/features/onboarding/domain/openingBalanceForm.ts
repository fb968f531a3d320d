import {validateAmountText} from '@/i18n/validation';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {sumEntries} from '@aotoji/books/balances';
import {type Books, getAccount} from '@aotoji/books/books';
import {OPENING_ENTRY_ID} from '@aotoji/books/entries/opening';
import {formatNumber, parseYen} from '@aotoji/books/yen';

/** Typed amounts on each account's normal side, keyed by account id. */
export type OpeningBalanceTexts = Record<string, string>;

const USUAL_ACCOUNT_IDS = [
  ACCOUNT_ID.cash,
  ACCOUNT_ID.ordinaryDeposit,
  ACCOUNT_ID.accountsReceivable,
  ACCOUNT_ID.otherPayables,
];

/** The stored opening balances, plus empty fields for the usual accounts. */
export function readOpeningBalanceTexts(books: Books): OpeningBalanceTexts {
  const texts: OpeningBalanceTexts = Object.fromEntries(
    USUAL_ACCOUNT_IDS.map(accountId => [accountId, '']),
  );
  const openingEntry = books.entries.get(OPENING_ENTRY_ID);
  for (const [accountId, balanceYen] of sumEntries(
    openingEntry?.status === 'posted' ? [openingEntry] : [],
  )) {
    if (accountId !== ACCOUNT_ID.ownerCapital)
      texts[accountId] = formatNumber(Math.abs(balanceYen));
  }
  return texts;
}

export function areOpeningBalancesValid(texts: OpeningBalanceTexts): boolean {
  return Object.values(texts).every(text => validateAmountText(text, {isOptional: true}) === null);
}

/** Debit-positive balances, as buildOpeningEntry takes them. */
export function parseOpeningBalances(
  books: Books,
  texts: OpeningBalanceTexts,
): Record<string, number> {
  return Object.fromEntries(
    Object.entries(texts).map(([accountId, text]) => {
      const amountYen = parseYen(text) ?? 0;
      return [accountId, getAccount(books, accountId).type === 'asset' ? amountYen : -amountYen];
    }),
  );
}
