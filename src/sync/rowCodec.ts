import type {AnyRecord, Collection} from '@aotoji/books/books';
import type {Entry, EntryLine} from '@aotoji/books/records/entry';
import {encodeColumn, getColumnValue} from './columnCodec';

// Entries are stored by column, with repeated values in dictionaries, so that opening the books
// allocates little besides the entries themselves. The column names are part of the storage format.
type EntryColumns = ReturnType<typeof encodeEntries>;
type LineColumns = ReturnType<typeof encodeLines>;

/** For each record, the fields without a column of their own, or null if it has none. */
function encodeRemainingFields(records: readonly object[], columns: object) {
  return encodeColumn(
    records.map(record => {
      const fields = Object.entries(record).filter(([name]) => !(name in columns));
      return fields.length > 0 ? Object.fromEntries(fields) : null;
    }),
  );
}

function encodeLines(lines: readonly EntryLine[]) {
  const columns = {
    accountId: encodeColumn(lines.map(line => line.accountId)),
    side: encodeColumn(lines.map(line => line.side)),
    amountYen: lines.map(line => line.amountYen),
    taxCategory: encodeColumn(lines.map(line => line.taxCategory)),
    taxAmountYen: lines.map(line => line.taxAmountYen),
  };
  return {...columns, remainingFields: encodeRemainingFields(lines, columns)};
}

function decodeLine(columns: LineColumns, index: number): EntryLine {
  const line = {
    accountId: getColumnValue(columns.accountId, index),
    side: getColumnValue(columns.side, index),
    amountYen: columns.amountYen[index] as number,
    taxCategory: getColumnValue(columns.taxCategory, index),
    taxAmountYen: columns.taxAmountYen[index] as number,
  };
  const remainingFields = getColumnValue(columns.remainingFields, index);
  return remainingFields ? Object.assign(line, remainingFields) : line;
}

function encodeEntries(entries: readonly Entry[]) {
  const columns = {
    id: entries.map(entry => entry.id),
    date: encodeColumn(entries.map(entry => entry.date)),
    description: encodeColumn(entries.map(entry => entry.description)),
    counterpartyId: encodeColumn(entries.map(entry => entry.counterpartyId)),
    status: encodeColumn(entries.map(entry => entry.status)),
    source: encodeColumn(entries.map(entry => entry.source)),
    flags: encodeColumn(entries.map(entry => entry.flags)),
    evidenceIds: encodeColumn(entries.map(entry => entry.evidenceIds)),
    importBatchId: encodeColumn(entries.map(entry => entry.importBatchId)),
    createdAt: entries.map(entry => entry.createdAt),
    entryNumber: entries.map(entry => entry.entryNumber ?? null),
    lineCount: entries.map(entry => entry.lines.length),
    lines: encodeLines(entries.flatMap(entry => entry.lines)),
  };
  return {...columns, remainingFields: encodeRemainingFields(entries, columns)};
}

function decodeEntry(columns: EntryColumns, index: number, lines: EntryLine[]): Entry {
  const entry = {
    id: columns.id[index] as string,
    date: getColumnValue(columns.date, index),
    description: getColumnValue(columns.description, index),
    counterpartyId: getColumnValue(columns.counterpartyId, index),
    status: getColumnValue(columns.status, index),
    source: getColumnValue(columns.source, index),
    flags: getColumnValue(columns.flags, index),
    evidenceIds: getColumnValue(columns.evidenceIds, index),
    importBatchId: getColumnValue(columns.importBatchId, index),
    createdAt: columns.createdAt[index] as string,
    entryNumber: columns.entryNumber[index] ?? undefined,
    lines,
  };
  const remainingFields = getColumnValue(columns.remainingFields, index);
  return remainingFields ? Object.assign(entry, remainingFields) : entry;
}

function decodeEntries(columns: EntryColumns): Entry[] {
  const lines = columns.lines.amountYen.map((_, index) => decodeLine(columns.lines, index));
  let lineEndIndex = 0;
  return columns.lineCount.map((lineCount, index) => {
    lineEndIndex += lineCount;
    return decodeEntry(columns, index, lines.slice(lineEndIndex - lineCount, lineEndIndex));
  });
}

export function encodeRows(collection: Collection, records: AnyRecord[]): unknown {
  return collection === 'entries' ? encodeEntries(records as Entry[]) : records;
}

/** Rows were validated when they were saved, and are not validated again. */
export function decodeRows(collection: Collection, rows: unknown): AnyRecord[] {
  return collection === 'entries' ? decodeEntries(rows as EntryColumns) : (rows as AnyRecord[]);
}
