import {type Books, getAccount} from '@aotoji/books/books';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {type CsvCell, formatCsv} from '@aotoji/books/csv';
import {isPosted} from '@aotoji/books/entries/entries';
import type {Entry} from '@aotoji/books/records/entry';
import type {TaxCategory} from '@aotoji/books/records/fields';

const HEADER = [
  '仕訳番号',
  '日付',
  '摘要',
  '取引先',
  '科目コード',
  '勘定科目',
  '借方金額',
  '貸方金額',
  '税区分',
  '内消費税',
  '証憑ファイル',
  '仕訳ID',
];
const TAX_CATEGORY_NAMES: Record<TaxCategory, string> = {
  taxable10: '課税10%',
  taxable8: '軽減8%',
  exempt: '免税',
  nontaxable: '非課税',
  outside: '対象外',
};

function buildRows(
  books: Books,
  entry: Entry,
  pathsByFileKey: ReadonlyMap<string, string>,
): CsvCell[][] {
  const evidencePaths = entry.evidenceIds.flatMap(id => pathsByFileKey.get(id) ?? []).join(' ');
  return entry.lines.map(({accountId, side, amountYen, taxCategory, taxAmountYen}) => {
    const account = getAccount(books, accountId);
    return [
      entry.entryNumber ?? null,
      entry.date,
      entry.description,
      getCounterpartyName(books, entry),
      account.code,
      account.name,
      side === 'debit' ? amountYen : null,
      side === 'credit' ? amountYen : null,
      TAX_CATEGORY_NAMES[taxCategory],
      taxAmountYen,
      evidencePaths,
      entry.id,
    ];
  });
}

/** One row per line of a posted entry. `books` must hold the accounts and counterparties. */
export async function* formatJournalCsv(
  books: Books,
  entryPages: AsyncIterable<Entry[]>,
  pathsByFileKey: ReadonlyMap<string, string>,
): AsyncGenerator<string> {
  yield formatCsv([HEADER]);
  for await (const entries of entryPages) {
    const rows = entries.filter(isPosted).flatMap(entry => buildRows(books, entry, pathsByFileKey));
    // Only the header keeps the byte-order mark.
    if (rows.length > 0) yield formatCsv(rows).slice(1);
  }
}
