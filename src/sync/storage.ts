import type {Cursor} from '@aotoji/books/api/sync';
import {splitIntoChunks} from '@aotoji/books/collections';

/** The part of AsyncStorage that the books need. setMany must be atomic. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
}

const STORAGE_FORMAT_VERSION = 1;
export const MANIFEST_KEY = 'manifest';

/** Indexes everything else in a user's storage, and is part of every write. */
export interface Manifest {
  formatVersion: number;
  deviceId: string;
  cursor: Cursor;
  hasCompletedFirstPull: boolean;
  /** Keyed by partition name. */
  shardCounts: Record<string, number>;
  evidenceJobChunkCount: number;
  log: {
    segmentCount: number;
    /** Changes not yet pulled back, keyed by segment index. This is the sync queue. */
    pendingChangeCounts: Record<number, number>;
    conflictSegmentIndexes: number[];
  };
}

/** Android's SQLite binds at most 999 parameters per statement. */
const MAX_KEYS_PER_READ = 500;

/** Throws if a key is missing: opening part of the books would show wrong totals. */
export async function readJsonValues<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Value[]> {
  const values: Value[] = [];
  for (const chunkKeys of splitIntoChunks(keys, MAX_KEYS_PER_READ)) {
    const texts = await storage.getMany(chunkKeys);
    for (const key of chunkKeys) {
      const text = texts[key];
      if (!text) throw new Error(`Storage key "${key}" is missing`);
      values.push(JSON.parse(text) as Value);
    }
  }
  return values;
}

async function readOptionalJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const texts = await storage.getMany([key]);
  return JSON.parse(texts[key] ?? 'null') as Value | null;
}

export async function readManifest(
  storage: KeyValueStorage,
  createId: () => string,
): Promise<Manifest> {
  const manifest = (await readOptionalJson<Manifest>(storage, MANIFEST_KEY)) ?? {
    formatVersion: STORAGE_FORMAT_VERSION,
    deviceId: createId(),
    cursor: null,
    hasCompletedFirstPull: false,
    shardCounts: {},
    evidenceJobChunkCount: 0,
    log: {segmentCount: 0, pendingChangeCounts: {}, conflictSegmentIndexes: []},
  };
  if (manifest.formatVersion !== STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Storage formatVersion is ${manifest.formatVersion}; expected ${STORAGE_FORMAT_VERSION}`,
    );
  }
  return manifest;
}
