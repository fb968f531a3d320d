import {
  importEndpoint,
  pageProgressEndpoint,
  readDocumentEndpoint,
} from '@aotoji/books/api/imports';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setBackendClock} from '../../test/support/auth';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {createScriptedReader} from '../../test/support/receipts';
import {readFixture} from '../../test/support/statements';
import {listFiles, readFile} from '../evidence/fileStore';
import {runMaintenance} from '../maintenance';

const FILE_KEY = 'statement';
const PDF = readFixture('pasmo.pdf');
const PRICE_SPAN = {text: '合計 1,320円', x: 0, y: 0, width: 90, height: 10, confidence: 1};
const PAGES = [{width: 100, height: 100, spans: [PRICE_SPAN]}];

const reader = {...createScriptedReader(), readPages: async () => PAGES};
const backend = await startTestBackend({reader});
const {pool} = backend.context;
after(() => backend.close());

function uploadTemporaryFile(user, content) {
  user.files.contents.set(FILE_KEY, content);
  return user.api.uploadEvidence(FILE_KEY, FILE_KEY, 'application/pdf', {isTemporary: true});
}

async function createUserWithTemporaryFile() {
  const user = await createTestUser(backend);
  await uploadTemporaryFile(user, PDF);
  return user;
}

function readDocument(user) {
  return user.api.call(readDocumentEndpoint, {fileKey: FILE_KEY});
}

function importFile(user, accountId = 'cash') {
  return user.api.call(importEndpoint, {
    requestId: 'request',
    fileKey: FILE_KEY,
    fileName: 'pasmo.pdf',
    format: 'transit',
    accountId,
    rowsTotal: 1,
    rows: [{line: 2, date: '2026-01-06', description: 'バス', direction: 'out', amountYen: 210}],
  });
}

async function getProgress(user) {
  return (await user.api.call(pageProgressEndpoint, {fileKey: FILE_KEY})).progress;
}

async function runMaintenanceAfter(context, clockOffset) {
  setBackendClock(context, backend, clockOffset);
  await runMaintenance(backend.context);
}

test('a temporary file can be read for an hour', async context => {
  const user = await createUserWithTemporaryFile();

  await runMaintenanceAfter(context, {minutes: 59});

  assert.deepEqual(await readDocument(user), {kind: 'receipt'});
});

test('a file that is previewed but not imported is deleted after an hour', async context => {
  const user = await createUserWithTemporaryFile();
  await readDocument(user);

  await runMaintenanceAfter(context, {minutes: 60});

  await assert.rejects(readDocument(user), {code: 'not_found'});
});

test('an imported temporary file is kept as evidence', async context => {
  const user = await createUserWithTemporaryFile();
  await importFile(user);

  await runMaintenanceAfter(context, {minutes: 60});

  assert.deepEqual((await readFile(pool, user.id, FILE_KEY)).content, PDF);
});

test('a refused import does not turn its file into evidence', async () => {
  const user = await createUserWithTemporaryFile();

  await assert.rejects(importFile(user, 'missing'), {code: 'invalid_record'});

  assert.deepEqual(await listFiles(pool, user.id), []);
});

test('a temporary file cannot replace evidence with the same key', async () => {
  const user = await createTestUser(backend);
  await user.uploadEvidence(PDF, 'application/pdf', FILE_KEY);
  await uploadTemporaryFile(user, Buffer.from('%PDF-1.7 other content'));

  await assert.rejects(importFile(user), {code: 'file_conflict'});
});

test('another user cannot read a temporary file', async () => {
  await createUserWithTemporaryFile();

  await assert.rejects(readDocument(await createTestUser(backend)), {code: 'not_found'});
});

test('the page being read is reported only until the reading ends', async context => {
  const user = await createUserWithTemporaryFile();
  const reports = [];
  context.mock.method(reader, 'readPages', async (_file, {onScannedPage}) => {
    await onScannedPage({pageNumber: 2, pageCount: 3});
    reports.push(await getProgress(user));
    return PAGES;
  });

  await readDocument(user);
  reports.push(await getProgress(user));

  assert.deepEqual(reports, [{pageNumber: 2, pageCount: 3}, null]);
});
