import {pullEndpoint, pushEndpoint} from '@aotoji/books/api/sync';
import {ensureCounterparty} from '@aotoji/books/counterparties';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {saveWrites} from '../../backend/sync/appendChanges';
import {withBusinessLock} from '../../backend/sync/businessLock';
import {createTestUser, startTestBackend, TEST_NOW} from '../support/backend';
import {buildExpenseWrite, openSyncedDevice, openTestDevice} from '../support/device';

const backend = await startTestBackend();
after(() => backend.close());

const ONE_MINUTE_LATER = new Date(TEST_NOW.getTime() + 60_000);

function getAmountYen(device, entryId) {
  return device.getBooks().entries.get(entryId)?.lines[0].amountYen;
}

async function countPostedRows(user) {
  const {rows} = await backend.context.pool.query(
    "SELECT count(*)::int FROM entries WHERE user_id = $1 AND status = 'posted'",
    [user.id],
  );
  return rows[0].count;
}

function saveOnServer(user, writes) {
  return withBusinessLock(backend.context, user.id, lock => saveWrites(lock, writes));
}

function closeYear(user, year) {
  return saveOnServer(user, [
    {collection: 'yearClosings', record: {id: String(year), year, status: 'closed', balances: {}}},
  ]);
}

/** An API whose call number `failingCallNumber` reaches the backend but loses its response. */
function loseResponse(api, failingCallNumber) {
  let callCount = 0;
  return {
    async call(...parameters) {
      const response = await api.call(...parameters);
      if (++callCount === failingCallNumber) throw new Error('Response lost');
      return response;
    },
  };
}

test('an entry saved on one device reaches another with its entry number', async () => {
  const user = await createTestUser(backend);
  const phone = await openSyncedDevice(user);
  await phone.saveWrites(buildExpenseWrite('taxi', 1200));
  await phone.sync();

  const tablet = await openSyncedDevice(user);

  assert.equal(tablet.getBooks().entries.get('taxi').entryNumber, 1);
  assert.deepEqual(tablet.getBooks(), phone.getBooks());
});

test('an unsynced entry survives a restart and is pushed afterwards', async () => {
  const user = await createTestUser(backend);
  const phone = await openSyncedDevice(user);
  await phone.saveWrites(buildExpenseWrite('taxi', 1200));

  await openSyncedDevice(user, {storage: phone.storage});

  assert.equal(await countPostedRows(user), 1);
});

test('a push whose response is lost is stored once', async () => {
  const user = await createTestUser(backend);
  const phone = await openSyncedDevice(user);
  await phone.saveWrites(buildExpenseWrite('taxi', 1200));
  await assert.rejects(phone.sync(loseResponse(user.api, 1)));

  await phone.sync();

  const {changes} = await user.api.call(pullEndpoint, {cursor: null});
  assert.equal(changes.length, 2);
  assert.equal(phone.localBooks.getState().pendingChangeCount, 0);
});

test('of two offline edits the later wins, and both devices list the other as lost', async () => {
  const user = await createTestUser(backend);
  await saveOnServer(user, [buildExpenseWrite('taxi', 1000)]);
  const phone = await openSyncedDevice(user);
  const tablet = await openSyncedDevice(user, {now: ONE_MINUTE_LATER});
  await phone.saveWrites(buildExpenseWrite('taxi', 1100));
  await tablet.saveWrites(buildExpenseWrite('taxi', 1200));

  await tablet.sync();
  await phone.sync();
  await tablet.sync();

  for (const device of [phone, tablet]) {
    const {conflicts} = device.localBooks.getState();
    assert.equal(getAmountYen(device, 'taxi'), 1200);
    assert.deepEqual(
      conflicts.map(({reason, revision}) => [reason, revision.snapshot.lines[0].amountYen]),
      [['lost', 1100]],
    );
  }
});

test('a change in a year closed meanwhile is rejected without blocking the queue', async () => {
  const user = await createTestUser(backend);
  const phone = await openSyncedDevice(user);
  await phone.saveWrites(buildExpenseWrite('december', 1200));
  await phone.saveWrites(buildExpenseWrite('january', 800, {date: '2027-01-05'}));
  await closeYear(user, 2026);

  await phone.sync();

  assert.equal(getAmountYen(phone, 'december'), undefined);
  assert.deepEqual(
    phone.localBooks.getState().conflicts.map(({reason}) => reason),
    ['year_closed'],
  );
  assert.equal(await countPostedRows(user), 1);
});

test('a counterparty created by a rejected change still reaches other devices', async () => {
  const user = await createTestUser(backend);
  const phone = await openSyncedDevice(user);
  const {counterpartyId, writes} = ensureCounterparty(phone.getBooks(), 'みなと交通');
  await phone.saveWrites(...writes, buildExpenseWrite('december', 1200, {counterpartyId}));
  await closeYear(user, 2026);
  await phone.sync();

  const tablet = await openSyncedDevice(user);

  assert.equal(tablet.getBooks().counterparties.get(counterpartyId).name, 'みなと交通');
});

test('an invalid change is rejected and a valid one in the same push is accepted', async () => {
  const user = await createTestUser(backend);
  const phone = await openSyncedDevice(user);
  await phone.saveWrites(buildExpenseWrite('first', 1000));
  await phone.saveWrites(buildExpenseWrite('second', 500));
  const changes = structuredClone(await phone.localBooks.readPendingChanges(10));
  changes[0].revisions[0].snapshot.lines[1].amountYen = 900;

  const {rejections} = await user.api.call(pushEndpoint, {cursor: null, changes});

  assert.deepEqual(
    rejections.map(({changeId, code}) => [changeId, code]),
    [[changes[0].id, 'unbalanced_entry']],
  );
  assert.equal(await countPostedRows(user), 1);
});

test('an interrupted first pull resumes, and the device cannot write until it ends', async () => {
  const user = await createTestUser(backend);
  for (const prefix of ['a', 'b', 'c']) {
    await saveOnServer(
      user,
      Array.from({length: 1000}, (_, index) => buildExpenseWrite(`${prefix}${index}`, 100)),
    );
  }
  const interrupted = await openTestDevice(user);
  await assert.rejects(interrupted.sync(loseResponse(user.api, 2)));
  await assert.rejects(interrupted.saveWrites(buildExpenseWrite('early', 1)), /first pull/);

  const restarted = await openSyncedDevice(user, {storage: interrupted.storage});
  await restarted.saveWrites(buildExpenseWrite('new', 1200));
  await restarted.sync();

  assert.equal(await countPostedRows(user), 3001);
  assert.equal(
    [...restarted.getBooks().entries.values()].filter(entry => entry.status === 'posted').length,
    3001,
  );
});

test('a failed storage write changes nothing, and the next save succeeds', async () => {
  const user = await createTestUser(backend);
  const phone = await openSyncedDevice(user);
  const {setMany} = phone.storage;
  phone.storage.setMany = () => Promise.reject(new Error('Disk full'));
  await assert.rejects(phone.saveWrites(buildExpenseWrite('failed', 1200)), {
    code: 'storage_failed',
  });
  phone.storage.setMany = setMany;

  await phone.saveWrites(buildExpenseWrite('saved', 800));
  await phone.sync();

  assert.equal(getAmountYen(phone, 'failed'), undefined);
  assert.equal(await countPostedRows(user), 1);
});

test('years before the latest closed one are loaded on demand', async () => {
  const user = await createTestUser(backend);
  await saveOnServer(user, [buildExpenseWrite('old', 1200)]);
  await closeYear(user, 2026);
  await closeYear(user, 2027);
  const {storage} = await openSyncedDevice(user);

  const restarted = await openTestDevice(user, {storage});
  assert.equal(getAmountYen(restarted, 'old'), undefined);
  await restarted.localBooks.loadYear(2026);

  assert.equal(getAmountYen(restarted, 'old'), 1200);
});

test('every storage value stays under 1 MB with maximum-length descriptions', async () => {
  const phone = await openSyncedDevice(await createTestUser(backend));

  await phone.saveWrites(
    ...Array.from({length: 2000}, (_, index) =>
      buildExpenseWrite(`e${index}`, 100, {description: `${index}`.padEnd(500, '長')}),
    ),
  );

  const largestByteCount = Math.max(
    ...Object.values(phone.storage.values).map(value => Buffer.byteLength(value)),
  );
  assert.ok(largestByteCount < 1_000_000, `Largest value has ${largestByteCount} bytes`);
});

test('a lost draft cannot be applied again over its entry in an unloaded closed year', async () => {
  const user = await createTestUser(backend);
  await saveOnServer(user, [buildExpenseWrite('taxi', 1000, {status: 'draft'})]);
  const phone = await openSyncedDevice(user, {now: new Date(0)});
  const lostWrite = buildExpenseWrite('taxi', 1100, {status: 'draft'});
  await phone.saveWrites(lostWrite);
  await saveOnServer(user, [buildExpenseWrite('taxi', 1000)]);
  await phone.sync();
  await closeYear(user, 2026);
  await closeYear(user, 2027);
  await phone.sync();

  const restarted = await openTestDevice(user, {storage: phone.storage});

  await assert.rejects(restarted.saveWrites(lostWrite), {code: 'year_closed'});
});
