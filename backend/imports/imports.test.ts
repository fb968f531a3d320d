import {importEndpoint, readDocumentEndpoint} from '@aotoji/books/api/imports';
import {planEndpoint} from '@aotoji/books/api/plan';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {SLOW_REQUEST_TIMEOUT_MS} from '../../src/api/client';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {ENCRYPTED_PDF} from '../../test/support/pdf';
import {readFixture} from '../../test/support/statements';
import {loadBooks} from '../sync/revisionRows';

const backend = await startTestBackend();
after(() => backend.close());

function listRows(rowCount) {
  return Array.from({length: rowCount}, (_, index) => ({
    line: index + 2,
    date: '2026-01-06',
    description: 'バス',
    direction: 'out',
    amountYen: 210,
    occurrenceIndex: index,
  }));
}

/** A Free user with an uploaded statement. */
async function createImporter() {
  const user = await createTestUser(backend);
  const fileKey = await user.uploadEvidence(readFixture('mufg.csv'), 'text/csv');
  return {
    user,
    fileKey,
    importRows: (rows, fields = {}) =>
      user.api.call(importEndpoint, {
        requestId: 'first',
        fileKey,
        fileName: 'mufg.csv',
        format: 'csv',
        accountId: 'cash',
        rowsTotal: rows.length,
        rows,
        ...fields,
      }),
    getUsedQuota: async () => (await user.api.call(planEndpoint, undefined)).used,
    loadUserBooks: () => loadBooks(backend.context.pool, user.id),
  };
}

function readDocument(user, fileKey) {
  return user.api.call(readDocumentEndpoint, {fileKey}, {timeoutMs: SLOW_REQUEST_TIMEOUT_MS});
}

function listDrafts(books) {
  return [...books.entries.values()].filter(entry => entry.status === 'draft');
}

test('each row becomes a draft with the file as its evidence, for one quota unit', async () => {
  const {importRows, getUsedQuota, loadUserBooks, fileKey} = await createImporter();
  await importRows(listRows(2));
  const books = await loadUserBooks();
  assert.deepEqual(
    listDrafts(books).map(({date, evidenceIds, draftFields}) => ({
      date,
      evidenceIds,
      ...draftFields,
    })),
    Array(2).fill({
      date: '2026-01-06',
      evidenceIds: [fileKey],
      direction: 'out',
      amountYen: 210,
      paymentAccountId: 'cash',
    }),
  );
  assert.equal(books.evidence.get(fileKey).fileName, 'mufg.csv');
  assert.equal(await getUsedQuota(), 2);
});

test('past the quota the first rows are processed and the rest are recorded', async () => {
  const {importRows, loadUserBooks} = await createImporter();
  const {batchId, entryIds, unprocessedLines} = await importRows(listRows(5));
  assert.equal(entryIds.length, 3);
  assert.deepEqual(unprocessedLines, [5, 6]);
  assert.deepEqual((await loadUserBooks()).importBatches.get(batchId).unprocessedLines, [5, 6]);
});

test('concurrent retries charge and write once', async () => {
  const {importRows, getUsedQuota, loadUserBooks} = await createImporter();
  const [first, second] = await Promise.all([importRows(listRows(2)), importRows(listRows(2))]);
  assert.deepEqual(first, second);
  assert.equal((await loadUserBooks()).importBatches.get(first.batchId).draftsCreated, 2);
  assert.equal(await getUsedQuota(), 2);
});

test('a device that has not seen an import does not create its rows again', async () => {
  const {importRows, loadUserBooks} = await createImporter();
  await importRows(listRows(1));
  await importRows(listRows(1), {requestId: 'second'});
  assert.equal(listDrafts(await loadUserBooks()).length, 1);
});

test('a row marked isRepeat gives another draft at no cost', async () => {
  const {importRows, getUsedQuota, loadUserBooks} = await createImporter();
  const [row] = listRows(1);
  await importRows([row]);
  await importRows([{...row, isRepeat: true}], {requestId: 'second'});
  assert.equal(listDrafts(await loadUserBooks()).length, 2);
  assert.equal(await getUsedQuota(), 1);
});

const [ROW] = listRows(1);
for (const [name, rows, code] of [
  ['an unknown account', [{...ROW, accountId: 'missing'}], 'invalid_record'],
  ['two rows with one identity', [ROW, ROW], 'invalid_request'],
  ['a fractional amount', [{...ROW, amountYen: 1.5}], 'invalid_request'],
]) {
  test(`an import with ${name} is refused at no cost`, async () => {
    const {importRows, getUsedQuota} = await createImporter();
    await assert.rejects(importRows(rows), {code});
    assert.equal(await getUsedQuota(), 0);
  });
}

test('another user’s file can be neither read nor imported', async () => {
  const {fileKey} = await createImporter();
  const {user, importRows} = await createImporter();
  await assert.rejects(importRows([ROW], {fileKey}), {code: 'not_found'});
  await assert.rejects(readDocument(user, fileKey), {code: 'not_found'});
});

test('reading a PDF statement uses no quota', async () => {
  const {user, getUsedQuota} = await createImporter();
  const fileKey = await user.uploadEvidence(readFixture('pasmo.pdf'), 'application/pdf');
  assert.equal((await readDocument(user, fileKey)).kind, 'statement');
  assert.equal(await getUsedQuota(), 0);
});

for (const [name, content, code] of [
  ['an encrypted', ENCRYPTED_PDF, 'pdf_encrypted'],
  ['a truncated', readFixture('pasmo.pdf').subarray(0, 200), 'file_corrupt'],
]) {
  test(`${name} PDF is refused with ${code} at no cost`, async () => {
    const {user, getUsedQuota} = await createImporter();
    const fileKey = await user.uploadEvidence(content, 'application/pdf');
    await assert.rejects(readDocument(user, fileKey), {code});
    assert.equal(await getUsedQuota(), 0);
  });
}
