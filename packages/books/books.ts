import type {z} from 'zod';
import {groupBy} from './collections';
import {type Account, accountSchema} from './records/account';
import {type Business, BUSINESS_RECORD_ID, businessSchema} from './records/business';
import {checkResolutionSchema} from './records/checkResolution';
import {counterpartySchema} from './records/counterparty';
import {type Entry, entrySchema} from './records/entry';
import {evidenceSchema} from './records/evidence';
import {fixedAssetSchema} from './records/fixedAsset';
import {importBatchSchema} from './records/importBatch';
import {importPresetSchema} from './records/importPreset';
import {inventoryCountSchema} from './records/inventoryCount';
import {templateSchema} from './records/template';
import {yearClosingSchema} from './records/yearClosing';
import {yearSettingsSchema} from './records/yearSettings';

export const RECORD_SCHEMAS = {
  businesses: businessSchema,
  yearSettings: yearSettingsSchema,
  yearClosings: yearClosingSchema,
  accounts: accountSchema,
  counterparties: counterpartySchema,
  entries: entrySchema,
  evidence: evidenceSchema,
  templates: templateSchema,
  importBatches: importBatchSchema,
  importPresets: importPresetSchema,
  fixedAssets: fixedAssetSchema,
  inventoryCounts: inventoryCountSchema,
  checkResolutions: checkResolutionSchema,
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];

export type RecordOf<C extends Collection> = C extends 'entries'
  ? Entry
  : z.infer<(typeof RECORD_SCHEMAS)[C]>;
export type AnyRecord = RecordOf<Collection>;

/** The current version of every record of one business, by id. Immutable. */
export type Books = {readonly [C in Collection]: ReadonlyMap<string, RecordOf<C>>};

/** A record to create or replace. Rules return writes; the app or the backend saves them. */
export type RecordWrite = {[C in Collection]: {collection: C; record: RecordOf<C>}}[Collection];

export const EMPTY_BOOKS = Object.fromEntries(
  COLLECTIONS.map(collection => [collection, new Map()]),
) as unknown as Books;

/** Untouched collections keep their identity, so caches keyed on them stay valid. */
export function applyWrites(books: Books, writes: readonly RecordWrite[]): Books {
  const nextBooks: Record<Collection, ReadonlyMap<string, AnyRecord>> = {...books};
  for (const [collection, collectionWrites] of groupBy(writes, write => write.collection)) {
    const records = new Map(nextBooks[collection]);
    for (const {record} of collectionWrites) records.set(record.id, record);
    nextBooks[collection] = records;
  }
  return nextBooks as Books;
}

export function getRecord<C extends Collection>(
  books: Books,
  collection: C,
  id: string,
): RecordOf<C> {
  const record = books[collection].get(id);
  if (!record) throw new Error(`No record with id "${id}" in collection "${collection}"`);
  return record;
}

export function getAccount(books: Books, accountId: string): Account {
  return getRecord(books, 'accounts', accountId);
}

export function getBusiness(books: Books): Business {
  return getRecord(books, 'businesses', BUSINESS_RECORD_ID);
}
