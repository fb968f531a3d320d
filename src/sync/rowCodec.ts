import type {AnyRecord, Collection} from '@aotoji/books/books';
import {getSignedYen} from '@aotoji/books/entries/lines';
import {
  type Entry,
  type EntryFlag,
  type EntryLine,
  type EntrySource,
  type EntryStatus,
} from '@aotoji/books/records/entry';
import type {TaxCategory} from '@aotoji/books/records/fields';

// Entries are stored as tuples, which are half the size of objects and parse faster.
// Tuple positions are part of the storage format.
type LineRow = [
  accountId: string,
  signedYen: number,
  taxCategory: TaxCategory,
  taxAmountYen: number,
  optionalFields?: Partial<EntryLine>,
];

type EntryRow = [
  id: string,
  date: string | null,
  description: string,
  counterpartyId: string | null,
  status: EntryStatus,
  source: EntrySource,
  flags: EntryFlag[],
  evidenceIds: string[],
  importBatchId: string | null,
  createdAt: string,
  entryNumber: number | null,
  lines: LineRow[],
  optionalFields?: Partial<Entry>,
];

function omitIfEmpty<Fields extends object>(fields: Fields): [Fields?] {
  return Object.keys(fields).length > 0 ? [fields] : [];
}

function encodeLine({
  accountId,
  side,
  amountYen,
  taxCategory,
  taxAmountYen,
  ...optionalFields
}: EntryLine): LineRow {
  return [
    accountId,
    getSignedYen({side, amountYen}),
    taxCategory,
    taxAmountYen,
    ...omitIfEmpty(optionalFields),
  ];
}

function decodeLine(row: LineRow): EntryLine {
  const line: EntryLine = {
    accountId: row[0],
    side: row[1] > 0 ? 'debit' : 'credit',
    amountYen: Math.abs(row[1]),
    taxCategory: row[2],
    taxAmountYen: row[3],
  };
  return row[4] ? {...line, ...row[4]} : line;
}

function encodeEntry(entry: Entry): EntryRow {
  const {
    id,
    date,
    description,
    counterpartyId,
    status,
    source,
    flags,
    evidenceIds,
    ...remainingFields
  } = entry;
  const {importBatchId, createdAt, entryNumber = null, lines, ...optionalFields} = remainingFields;
  return [
    id,
    date,
    description,
    counterpartyId,
    status,
    source,
    flags,
    evidenceIds,
    importBatchId,
    createdAt,
    entryNumber,
    lines.map(encodeLine),
    ...omitIfEmpty(optionalFields),
  ];
}

function decodeEntry(row: EntryRow): Entry {
  const entry: Entry = {
    id: row[0],
    date: row[1],
    description: row[2],
    counterpartyId: row[3],
    status: row[4],
    source: row[5],
    flags: row[6],
    evidenceIds: row[7],
    importBatchId: row[8],
    createdAt: row[9],
    entryNumber: row[10] ?? undefined,
    lines: row[11].map(decodeLine),
  };
  return row[12] ? {...entry, ...row[12]} : entry;
}

export function encodeRows(collection: Collection, records: AnyRecord[]): unknown {
  return collection === 'entries' ? (records as Entry[]).map(encodeEntry) : records;
}

/** Rows were validated when they were saved, and are not validated again. */
export function decodeRows(collection: Collection, rows: unknown): AnyRecord[] {
  return collection === 'entries' ? (rows as EntryRow[]).map(decodeEntry) : (rows as AnyRecord[]);
}
