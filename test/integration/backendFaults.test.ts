import {extractEndpoint} from '@aotoji/books/api/evidence';
import {planEndpoint} from '@aotoji/books/api/plan';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {getDatabaseName, queryMaintenanceDatabase} from '../../dev/backend/database';
import {renderReceipt} from '../../dev/receipts/renderReceipt';
import {listSampleReceipts} from '../../dev/receipts/sampleReceipts';
import {createLogger} from '../../backend/logger';
import {createTestUser, queryPostedLines, startTestBackend} from '../support/backend';
import {spawnBackendProcess} from '../support/backendProcess';
import {buildExpenseWrite, openSyncedDevice} from '../support/device';

// Child processes use the real clock, so sessions must be created on it too.
const backend = await startTestBackend({getNow: () => new Date(), logger: createLogger('silent')});
const {pool} = backend.context;
const photo = await renderReceipt(listSampleReceipts('2027-01-08')[0]);
after(() => backend.close());

const TAXI_LINES = ['2026-12-01 debit travel 1200', '2026-12-01 credit cash 1200'];

async function spawnForTest(context) {
  const backendProcess = await spawnBackendProcess(backend);
  context.after(() => backendProcess.kill());
  return backendProcess;
}

/** Starts `sendRequest`, and calls `interrupt` while the backend is blocked writing to `table`. */
async function interruptWrite(table, sendRequest, interrupt) {
  const lockHolder = await pool.connect();
  await lockHolder.query(`BEGIN; LOCK TABLE ${table} IN EXCLUSIVE MODE`);
  let outcome;
  const settled = Promise.allSettled([sendRequest()]).then(([result]) => (outcome = result));
  const waitingLocksSql = `SELECT FROM pg_locks JOIN pg_database ON oid = database
    WHERE datname = current_database() AND relation = $1::regclass AND NOT granted`;
  while (!outcome && (await pool.query(waitingLocksSql, [table])).rowCount === 0)
    await setTimeout(20);
  const earlyOutcome = outcome;
  await interrupt();
  await lockHolder.query('ROLLBACK');
  lockHolder.release();
  assert.equal(earlyOutcome, undefined, `Request ended before writing to ${table}`);
  return settled;
}

test('killing the backend during a push loses nothing', async context => {
  const user = await createTestUser(backend);
  const device = await openSyncedDevice(user);
  const backendProcess = await spawnForTest(context);
  await device.saveWrites(buildExpenseWrite('taxi', 1200));

  await interruptWrite(
    'entry_lines',
    () => device.sync(device.connectTo(backendProcess.url)),
    backendProcess.kill,
  );
  assert.deepEqual(await queryPostedLines(backend, user), []);
  await device.sync();

  assert.deepEqual(await queryPostedLines(backend, user), TAXI_LINES);
});

for (const [step, table] of [
  ['an upload', 'evidence_files'],
  ['a reading', 'receipt_readings'],
]) {
  test(`killing the backend during ${step} loses nothing and charges once`, async context => {
    const user = await createTestUser(backend);
    const device = await openSyncedDevice(user);
    const backendProcess = await spawnForTest(context);
    await device.addReceipt('receipt', photo);

    await interruptWrite(
      table,
      () => device.processEvidence(device.connectTo(backendProcess.url)),
      backendProcess.kill,
    );
    await device.processEvidence();

    assert.equal(device.getBooks().evidence.get('receipt').extracted.amountYen, 1320);
    assert.equal((await user.api.call(planEndpoint, undefined)).used, 1);
  });
}

test('SIGTERM lets a push in progress finish, then exits with 0', async context => {
  const user = await createTestUser(backend);
  const device = await openSyncedDevice(user);
  const backendProcess = await spawnForTest(context);
  await device.saveWrites(buildExpenseWrite('taxi', 1200));
  let exited;

  await interruptWrite(
    'entry_lines',
    () => device.sync(device.connectTo(backendProcess.url)),
    () => {
      exited = backendProcess.kill('SIGTERM');
    },
  );

  assert.equal(await exited, 0);
  assert.deepEqual(await queryPostedLines(backend, user), TAXI_LINES);
});

test('the log holds no token or entry text', async context => {
  const user = await createTestUser(backend);
  const device = await openSyncedDevice(user);
  const backendProcess = await spawnForTest(context);
  await device.saveWrites(buildExpenseWrite('taxi', 1200, {description: 'confidential'}));

  await device.sync(device.connectTo(backendProcess.url));
  await backendProcess.kill('SIGTERM');

  const log = backendProcess.logLines.join('\n');
  assert.match(log, /\/sync\/push/);
  assert.doesNotMatch(log, new RegExp(`${user.token}|confidential`));
});

test('the backend outlives a database outage, and the device then syncs', async context => {
  const user = await createTestUser(backend);
  const device = await openSyncedDevice(user);
  const api = device.connectTo((await spawnForTest(context)).url);
  const databaseName = getDatabaseName(backend.databaseUrl);
  const runMaintenanceSql = sql => queryMaintenanceDatabase(backend.databaseUrl, sql);
  await device.sync(api);
  await device.saveWrites(buildExpenseWrite('taxi', 1200));

  await runMaintenanceSql(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await runMaintenanceSql(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${databaseName}' AND usename = current_user`,
  );
  await assert.rejects(device.sync(api), {code: 'internal_error'});
  await runMaintenanceSql(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
  await device.sync(api);

  assert.deepEqual(await queryPostedLines(backend, user), TAXI_LINES);
});

test('two backend processes number concurrent entries without gaps or repeats', async context => {
  const user = await createTestUser(backend);
  const urls = [backend.url, (await spawnForTest(context)).url];

  await Promise.all(
    urls.map(async (url, deviceIndex) => {
      const device = await openSyncedDevice(user);
      for (let index = 0; index < 10; index++) {
        await device.saveWrites(buildExpenseWrite(`device${deviceIndex}.${index}`, 100));
        await device.sync(device.connectTo(url));
      }
    }),
  );

  const entries = [...(await openSyncedDevice(user)).getBooks().entries.values()];
  const entryNumbers = entries
    .flatMap(entry => entry.entryNumber ?? [])
    .sort((left, right) => left - right);
  assert.deepEqual(
    entryNumbers,
    Array.from({length: 20}, (_, index) => index + 1),
  );
});

test('twenty real extractions across two backend processes charge Free exactly three', async context => {
  const user = await createTestUser(backend);
  const device = await openSyncedDevice(user);
  const apis = [device.api, device.connectTo((await spawnForTest(context)).url)];
  const fileKeys = await Promise.all(Array.from({length: 20}, () => user.uploadEvidence(photo)));

  const results = await Promise.allSettled(
    fileKeys.map((fileKey, index) =>
      apis[index % 2].call(extractEndpoint, {fileKey}, {timeoutMs: 180_000}),
    ),
  );

  assert.deepEqual(
    results.flatMap(result => result.reason?.code ?? []),
    Array(17).fill('quota_exceeded'),
  );
  assert.equal((await user.api.call(planEndpoint, undefined)).used, 3);
});
