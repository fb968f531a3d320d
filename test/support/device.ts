import {createEntry, toEntryWrite} from '@aotoji/books/entries/entries';
import {createLine} from '@aotoji/books/entries/lines';
import {createMemoryStorage, openLocalBooks} from '../../dev/books/deviceStorage';
import {processEvidenceJobs} from '../../src/sync/processEvidenceJobs';
import {syncRecords} from '../../src/sync/syncRecords';
import {TEST_NOW, type TestUser} from './backend';

/** The app's sync code on in-memory storage. Pass the same `storage` again to restart the device. */
export async function openTestDevice(
  user: TestUser,
  {storage = createMemoryStorage(), now = TEST_NOW} = {},
) {
  const localBooks = await openLocalBooks(storage, () => now);
  return {
    storage,
    localBooks,
    getBooks: () => localBooks.getState().books,
    saveWrites: (...writes) => localBooks.saveChange(() => writes),
    sync: (api = user.api) => syncRecords(localBooks, api),
    processEvidence: (api = user.api) =>
      processEvidenceJobs({localBooks, api, files: user.files, userId: user.id}),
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
