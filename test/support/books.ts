import type {ReceiptReading} from '@aotoji/books/records/receiptReading';
import {type EntryNotation, parseEntryNotation} from '../../dev/books/notation';
import {buildBooksFromYearFile, type YearFile} from '../../dev/books/yearFile';

type BooksOptions = Partial<YearFile['business']> &
  Pick<YearFile, 'accounts' | 'opening' | 'businessUse'>;

/** Books for 2026 with the default chart. See EntryNotation for the format of `entries`. */
export function buildBooks(
  entries: EntryNotation[] = [],
  {accounts, opening, businessUse, ...business}: BooksOptions = {},
) {
  return buildBooksFromYearFile({
    business: {name: 'みなと制作室', year: 2026, taxStatus: 'exempt', ...business},
    accounts,
    opening,
    businessUse,
    entries: entries.map(parseEntryNotation),
  });
}

/** A confidently read ¥1,320 cash receipt. */
export function buildReading(fields: Partial<ReceiptReading> = {}): ReceiptReading {
  return {
    date: '2026-12-18',
    amountYen: 1320,
    shop: 'みなと文具店',
    confidence: 0.95,
    fieldConfidence: {date: 0.95, amountYen: 0.95, shop: 0.95},
    fieldBoxes: {},
    isTotalVerified: true,
    total10: null,
    total8: null,
    parts: [],
    registrationNumber: null,
    phoneNumber: null,
    payment: 'cash',
    keywordAccountIds: [],
    ...fields,
  };
}

/** Formats lines in the notation that buildBooks takes, for readable assertions. */
export function formatLines(books, lines) {
  const formatSide = side =>
    lines
      .filter(line => line.side === side)
      .map(({accountId, amountYen, taxCategory}) => {
        const {name, taxDefault} = books.accounts.get(accountId);
        return [name, amountYen, ...(taxCategory === taxDefault ? [] : [taxCategory])].join(' ');
      })
      .join(' + ');
  return `${formatSide('debit')} / ${formatSide('credit')}`;
}

/** Books as JSON objects keyed by id, in which an undefined property equals an absent one. */
export function toPlainJson(books) {
  return JSON.parse(
    JSON.stringify(books, (_key, value) =>
      value instanceof Map ? Object.fromEntries(value) : value,
    ),
  );
}
