import type {RecordWrite} from '@aotoji/books/books';
import {createEntry, toEntryWrite} from '@aotoji/books/entries/entries';
import {createLine} from '@aotoji/books/entries/lines';
import {createRevision} from '@aotoji/books/revisions/revision';
import {hash, randomUUID} from 'node:crypto';
import {createMemoryStorage, openLocalBooks} from '../../dev/books/deviceStorage';
import {createApiClient} from '../../src/api/client';
import {getEvidencePath} from '../../src/sync/evidenceJob';
import {processEvidenceJobs} from '../../src/sync/processEvidenceJobs';
import {syncRecords} from '../../src/sync/syncRecords';
import {TEST_NOW, type TestUser} from './backend';
import {createMemoryFiles} from './memoryFiles';

/** The app's sync code on in-memory storage. To restart it, pass the same `storage` and `files`. */
export async function openTestDevice(
  user: TestUser,
  {storage = createMemoryStorage(), files = createMemoryFiles(), now = TEST_NOW} = {},
) {
  const localBooks = await openLocalBooks(storage, () => now);
  const connectTo = (baseUrl: string) => createApiClient({baseUrl, token: user.token, files});
  const defaultApi = connectTo(user.baseUrl);

  /** Saves a photo and its draft as the shutter does. Both get the given id. */
  async function addReceipt(id: string, photo: Buffer) {
    const createdAt = now.toISOString();
    const evidence = {
      id,
      fileName: 'receipt.jpg',
      mime: 'image/jpeg',
      sha256: hash('sha256', photo),
      capturedAt: createdAt,
      extracted: null,
    } as const;
    files.contents.set(getEvidencePath(user.id, evidence), photo);
    await localBooks.saveChange(() => [
      {collection: 'evidence', record: evidence},
      toEntryWrite(createEntry({id, status: 'draft', source: 'ocr', evidenceIds: [id], createdAt})),
    ]);
  }

  return {
    storage,
    files,
    localBooks,
    api: defaultApi,
    connectTo,
    addReceipt,
    getBooks: () => localBooks.getState().books,
    saveWrites: (...writes: RecordWrite[]) => localBooks.saveChange(() => writes),
    sync: (api = defaultApi) => syncRecords(localBooks, api),
    processEvidence: (api = defaultApi) =>
      processEvidenceJobs({localBooks, api, files, userId: user.id}),
  };
}

export async function openSyncedDevice(user: TestUser, options = {}) {
  const device = await openTestDevice(user, options);
  await device.sync();
  return device;
}

/** A posted travel expense paid in cash. */
export function buildExpenseWrite(id: string, amountYen: number, fields = {}) {
  const lines = [
    createLine('debit', 'travel', amountYen, 'taxable10'),
    createLine('credit', 'cash', amountYen),
  ];
  return toEntryWrite(
    createEntry({
      id,
      date: '2026-12-01',
      status: 'posted',
      source: 'simple',
      createdAt: TEST_NOW.toISOString(),
      lines,
      ...fields,
    }),
  );
}

/** A change that creates one record, as a device would push it. */
export function buildChange(write: RecordWrite) {
  const author = {
    now: TEST_NOW.toISOString(),
    deviceId: 'phone',
    deviceName: 'Phone',
    createId: randomUUID,
  };
  return {id: randomUUID(), revisions: [createRevision(write, undefined, author)]};
}
