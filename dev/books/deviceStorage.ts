import type {Books} from '@aotoji/books/books';
import {createRevision} from '@aotoji/books/revisions/revision';
import {randomUUID} from 'node:crypto';
import {LocalBooks} from '../../src/sync/localBooks';
import type {KeyValueStorage} from '../../src/sync/storage';
import {listWriteChunks} from './listWrites';

export function createMemoryStorage(
  values: Record<string, string> = {},
): KeyValueStorage & {values: Record<string, string>} {
  return {
    values,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values[key] ?? null])),
    async setMany(entries) {
      Object.assign(values, entries);
    },
  };
}

export function openLocalBooks(
  storage: KeyValueStorage,
  getNow = () => new Date(),
): Promise<LocalBooks> {
  return LocalBooks.open({storage, deviceName: 'Node', createId: randomUUID, getNow});
}

/** The storage that a device holds after pulling these books. */
export async function buildDeviceStorage(books: Books) {
  const storage = createMemoryStorage();
  const localBooks = await openLocalBooks(storage);
  const author = {
    now: new Date().toISOString(),
    deviceId: randomUUID(),
    deviceName: 'Node',
    createId: randomUUID,
  };
  let lastEntryNumber = 0;
  for (const writes of listWriteChunks(books)) {
    const revisions = writes.map(write => ({
      ...createRevision(write, undefined, author),
      entryNumber: write.collection === 'entries' ? ++lastEntryNumber : null,
    }));
    await localBooks.applyPullPage({
      changes: [{id: randomUUID(), receivedAt: author.now, revisions}],
      cursor: null,
      hasMore: false,
    });
  }
  return storage;
}
