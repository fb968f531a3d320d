import {askEndpoint} from '@aotoji/books/api/consult';
import {extractEndpoint} from '@aotoji/books/api/evidence';
import {importEndpoint, readDocumentEndpoint} from '@aotoji/books/api/imports';
import {planEndpoint} from '@aotoji/books/api/plan';
import {pushEndpoint} from '@aotoji/books/api/sync';
import {LIMITS} from '@aotoji/books/limits';
import {createRevision} from '@aotoji/books/revisions/revision';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {createTestUser, startTestBackend, TEST_NOW} from '../support/backend';
import {spawnBackendProcess} from '../support/backendProcess';
import {buildExpenseWrite} from '../support/device';
import {createPdf} from '../support/pdf';
import {createBlankJpeg} from '../support/receipts';

// One process serves every test, so a request that exhausts its heap fails those after it too.
const backend = await startTestBackend({getNow: () => new Date()});
const cappedProcess = await spawnBackendProcess(backend, ['--max-old-space-size=192']);
const user = await createTestUser({...backend, url: cappedProcess.url}, {tier: 'vip'});
const CALL_OPTIONS = {timeoutMs: 60_000};
after(async () => {
  await cappedProcess.kill();
  await backend.close();
});

async function pushWrites(writes) {
  const author = {
    now: TEST_NOW.toISOString(),
    deviceId: 'device',
    deviceName: 'Node',
    createId: randomUUID,
  };
  const changes = [
    {id: randomUUID(), revisions: writes.map(write => createRevision(write, undefined, author))},
  ];
  const {rejections} = await user.api.call(pushEndpoint, {cursor: null, changes}, CALL_OPTIONS);
  return rejections;
}

const [debitLine, creditLine] = buildExpenseWrite('template', 1).record.lines;
const WRITE_BUILDERS = {
  amountYen: amountYen => [buildExpenseWrite(randomUUID(), amountYen)],
  descriptionLength: length => [
    buildExpenseWrite(randomUUID(), 1, {description: 'あ'.repeat(length)}),
  ],
  entryLines: count => [
    buildExpenseWrite(randomUUID(), 1, {
      lines: [...Array(count - 1).fill(debitLine), {...creditLine, amountYen: count - 1}],
    }),
  ],
  changeRevisions: count => Array.from({length: count}, () => buildExpenseWrite(randomUUID(), 1)),
};

for (const [limitName, buildWrites] of Object.entries(WRITE_BUILDERS)) {
  test(`a push at the ${limitName} limit is accepted`, async () => {
    assert.deepEqual(await pushWrites(buildWrites(LIMITS[limitName])), []);
  });

  test(`a push over the ${limitName} limit is rejected with the limit`, async () => {
    const [{message}] = await pushWrites(buildWrites(LIMITS[limitName] + 1));
    assert.match(message, new RegExp(String(LIMITS[limitName])));
  });
}

async function sendLongPdf(endpoint) {
  const pdf = createPdf(context => context.fillRect(0, 0, 1, 1), LIMITS.pdfPages + 1);
  return user.api.call(endpoint, {fileKey: await user.uploadEvidence(pdf)}, CALL_OPTIONS);
}

async function importTooManyRows() {
  const rows = Array.from({length: LIMITS.statementRows + 1}, (_, index) => ({
    line: index + 1,
    date: '2026-05-01',
    description: '文具',
    direction: 'out',
    amountYen: 100,
  }));
  const fileKey = await user.uploadEvidence(Buffer.from('日付,摘要,金額'), 'text/csv');
  const request = {
    requestId: randomUUID(),
    fileKey,
    fileName: 'a.csv',
    format: 'csv',
    accountId: 'cash',
    rowsTotal: rows.length,
    rows,
  };
  return user.api.call(importEndpoint, request, CALL_OPTIONS);
}

const OVERSIZED_REQUESTS = [
  ['an upload', 'evidenceBytes', () => user.uploadEvidence(Buffer.alloc(2 * LIMITS.evidenceBytes))],
  ['an image', 'imagePixels', async () => user.uploadEvidence(await createBlankJpeg(8000, 6251))],
  ['a receipt', 'pdfPages', () => sendLongPdf(extractEndpoint)],
  ['a statement', 'pdfPages', () => sendLongPdf(readDocumentEndpoint)],
  ['an import', 'statementRows', importTooManyRows],
  [
    'a question',
    'questionLength',
    () => user.api.call(askEndpoint, {text: 'あ'.repeat(LIMITS.questionLength + 1)}),
  ],
];

for (const [subject, limitName, sendRequest] of OVERSIZED_REQUESTS) {
  test(`${subject} over the ${limitName} limit is refused with the limit, free of charge`, async () => {
    await assert.rejects(sendRequest(), {
      name: 'ApiError',
      message: new RegExp(String(LIMITS[limitName])),
    });
    assert.equal((await user.api.call(planEndpoint, undefined)).used, 0);
  });
}
