import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dropDatabase, getDatabaseName, queryMaintenanceDatabase} from '../../dev/backend/database';
import {startLocalBackend} from '../../dev/backend/startLocalBackend';
import {requestClose} from '../../src/features/yearEnd/data/yearRequests';
import {createTestDatabaseUrl, createTestUser, queryPostedLines} from '../support/backend';
import {buildExpenseWrite, openSyncedDevice} from '../support/device';
import {createBlankJpeg, createScriptedReader} from '../support/receipts';

async function withBackend(databaseUrl, run) {
  const backend = await startLocalBackend(databaseUrl, 0, {
    reader: createScriptedReader(),
    getNow: () => new Date('2026-12-31T00:00:00Z'),
  });
  return run(backend).finally(() => backend.close());
}

function createDatabasePair(context) {
  const [liveUrl, backupUrl] = [createTestDatabaseUrl(), createTestDatabaseUrl()];
  context.after(() => Promise.all([dropDatabase(liveUrl), dropDatabase(backupUrl)]));
  const backupSql = `CREATE DATABASE ${getDatabaseName(backupUrl)} TEMPLATE ${getDatabaseName(liveUrl)}`;
  return {liveUrl, backupUrl, takeBackup: () => queryMaintenanceDatabase(liveUrl, backupSql)};
}

async function syncEverything(device, {url}) {
  const api = device.connectTo(url);
  await device.sync(api);
  await device.processEvidence(api);
  await device.sync(api);
}

test('after a restore, a device that is ahead sends its changes and files again', async context => {
  const {liveUrl, backupUrl, takeBackup} = createDatabasePair(context);
  const photos = {
    oldReceipt: await createBlankJpeg(10, 10),
    newReceipt: await createBlankJpeg(20, 20),
  };

  const {user, phone} = await withBackend(liveUrl, async backend => {
    const user = await createTestUser(backend);
    const phone = await openSyncedDevice(user);
    await phone.saveWrites(buildExpenseWrite('edited', 1000));
    await phone.addReceipt('oldReceipt', photos.oldReceipt);
    await syncEverything(phone, backend);
    return {user, phone};
  });
  await takeBackup();
  await withBackend(liveUrl, async backend => {
    await phone.saveWrites(buildExpenseWrite('edited', 1100), buildExpenseWrite('added', 500));
    await phone.addReceipt('newReceipt', photos.newReceipt);
    await syncEverything(phone, backend);
  });

  await withBackend(backupUrl, async backend => {
    // The tablet takes the sequence numbers that the phone has already seen.
    const tablet = await openSyncedDevice({...user, baseUrl: backend.url});
    for (const id of ['a', 'b', 'c', 'd']) await tablet.saveWrites(buildExpenseWrite(id, 300));
    await tablet.sync();

    await syncEverything(phone, backend);
    await tablet.sync();

    const amounts = ['edited', 'added', 'a'].map(
      id => tablet.getBooks().entries.get(id).lines[0].amountYen,
    );
    assert.deepEqual(amounts, [1100, 500, 300]);
    assert.deepEqual(tablet.getBooks(), phone.getBooks());
    for (const [id, photo] of Object.entries(photos)) {
      await tablet.api.downloadFile(`/evidence/${id}`, id);
      assert.deepEqual(Buffer.from(tablet.files.contents.get(id)), photo);
    }
  });
});

test('after a restore, entries of a year that a lost closing started are kept', async context => {
  const {liveUrl, backupUrl, takeBackup} = createDatabasePair(context);
  const user = await withBackend(liveUrl, backend => createTestUser(backend));
  await takeBackup();
  const phone = await withBackend(liveUrl, async backend => {
    const device = await openSyncedDevice({...user, baseUrl: backend.url});
    await requestClose(device, 2026);
    await device.saveWrites(buildExpenseWrite('january', 800, {date: '2027-01-05'}));
    await device.sync();
    return device;
  });

  await withBackend(backupUrl, async backend => {
    await syncEverything(phone, backend);

    assert.deepEqual(await queryPostedLines(backend, user), [
      '2027-01-05 debit travel 800',
      '2027-01-05 credit cash 800',
    ]);
  });
});
