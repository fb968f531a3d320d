import {closeYearEndpoint} from '@aotoji/books/api/years';
import {computeOpeningBalances} from '@aotoji/books/balances';
import {saveInventoryCount} from '@aotoji/books/closing/inventory';
import {postStep} from '@aotoji/books/closing/steps';
import {ensureCounterparty} from '@aotoji/books/counterparties';
import {getYearState} from '@aotoji/books/years';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {seedBooks} from '../../dev/backend/seedBooks';
import {requestClose, requestReopen} from '../../src/features/yearEnd/data/yearRequests';
import {createTestUser, queryPostedLines, startTestBackend} from '../../test/support/backend';
import {buildBooks} from '../../test/support/books';
import {buildExpenseWrite, openSyncedDevice} from '../../test/support/device';
import {buildAsset, saveAssets} from '../../test/support/yearEnd';

const backend = await startTestBackend();
after(() => backend.close());

const BOOKS = saveAssets(
  buildBooks(
    [
      '2026-03-01 売上 | 現金 500,000 / 売上高 500,000',
      '2026-04-01 電話 | 通信費 100,000 / 現金 100,000',
      '2026-07-01 パソコン | 工具器具備品 300,000 / 現金 300,000',
    ],
    {businessUse: {通信費: 60}},
  ),
  buildAsset(),
);

async function createUser() {
  const user = await createTestUser(backend, {isOnboarded: false});
  await seedBooks(backend.context, user.id, BOOKS);
  return user;
}

async function openDevice(user) {
  return {...(await openSyncedDevice(user)), api: user.api};
}

test('closing stores the balances and the schedule that the backend computed', async () => {
  const device = await openDevice(await createUser());
  await device.localBooks.saveChange((books, {now}) => postStep(books, 2026, 'depreciation', now));

  await requestClose(device, 2026);

  const {balances, schedule} = device.getBooks().yearClosings.get('2026');
  assert.deepEqual(balances, {
    cash: 100_000,
    equipment: 262_500,
    sales: -500_000,
    communication: 100_000,
    depreciation: 37_500,
  });
  assert.deepEqual(
    schedule.map(row => [row.name, row.expenseYen, row.closingYen]),
    [['パソコン', 37_500, 262_500]],
  );
});

test('closing stores the unregistered suppliers', async () => {
  const device = await openDevice(await createUser());
  const [{record}] = ensureCounterparty(device.getBooks(), '山田工房').writes;
  await device.saveWrites({
    collection: 'counterparties',
    record: {...record, isUnregisteredSupplier: true},
  });

  await requestClose(device, 2026);

  assert.deepEqual(device.getBooks().yearClosings.get('2026').taxFacts.unregisteredSuppliers, [
    {id: record.id, registeredOn: null},
  ]);
});

test('closing the only year starts the next one with the same ratios', async () => {
  const device = await openDevice(await createUser());

  await requestClose(device, 2026);

  assert.equal(getYearState(device.getBooks(), 2027), 'open');
  assert.equal(device.getBooks().yearSettings.get('2027').businessUse.communication.ratio, 60);
});

test('a later year closes on the stored balances of the year before', async () => {
  const device = await openDevice(await createUser());
  await requestClose(device, 2026);
  await device.saveWrites(buildExpenseWrite('taxi', 1_200, {date: '2027-01-05'}));

  await requestClose(device, 2027);

  assert.deepEqual(device.getBooks().yearClosings.get('2027').balances, {
    cash: 98_800,
    equipment: 300_000,
    ownerCapital: -400_000,
    travel: 1_200,
  });
});

test('the device refuses an entry in a closed year', async () => {
  const device = await openDevice(await createUser());
  await requestClose(device, 2026);

  await assert.rejects(device.saveWrites(buildExpenseWrite('late', 500)), {code: 'year_closed'});
});

test('the backend rejects an entry that an offline device saved in a year since closed', async () => {
  const user = await createUser();
  const [device, offlineDevice] = [await openDevice(user), await openDevice(user)];
  await offlineDevice.saveWrites(buildExpenseWrite('late', 500));
  await requestClose(device, 2026);

  await offlineDevice.sync();

  assert.deepEqual(
    offlineDevice.localBooks.getState().conflicts.map(({reason}) => reason),
    ['year_closed'],
  );
  assert.equal((await queryPostedLines(backend, user)).length, 6);
});

test('a device that has not seen the latest change is refused, and succeeds after pulling', async () => {
  const user = await createUser();
  const [staleDevice, otherDevice] = [await openDevice(user), await openDevice(user)];
  await otherDevice.saveWrites(buildExpenseWrite('taxi', 1_200));
  await otherDevice.sync();

  await assert.rejects(requestClose(staleDevice, 2026), {code: 'device_out_of_date'});
  await requestClose(staleDevice, 2026);

  assert.equal(staleDevice.getBooks().yearClosings.get('2026').balances.travel, 1_200);
});

test('a device with queued changes is refused', async () => {
  const device = await openDevice(await createUser());
  const {cursor} = device.localBooks.getState();

  await assert.rejects(
    device.api.call(closeYearEndpoint, {year: 2026, cursor, pendingChangeCount: 1}),
    {code: 'device_out_of_date'},
  );
});

test('two devices that close at once both succeed and record one closing', async () => {
  const user = await createUser();
  const devices = [await openDevice(user), await openDevice(user)];

  await Promise.all(devices.map(device => requestClose(device, 2026)));

  const history = await devices[0].localBooks.readHistory({
    collection: 'yearClosings',
    recordId: '2026',
  });
  assert.equal(history.length, 1);
});

test('years close oldest first', async () => {
  const device = await openDevice(await createTestUser(backend));

  await assert.rejects(requestClose(device, 2027), {code: 'earlier_year_open'});
});

test('a future year cannot be closed', async () => {
  const device = await openDevice(await createTestUser(backend));
  await requestClose(device, 2026);
  await requestClose(device, 2027);

  await assert.rejects(requestClose(device, 2028), {code: 'year_not_started'});
});

test('years reopen newest first', async () => {
  const device = await openDevice(await createTestUser(backend));
  await requestClose(device, 2026);
  await requestClose(device, 2027);

  await assert.rejects(requestReopen(device, 2026, ''), {code: 'later_year_closed'});
});

test('reopening is recorded with its reason', async () => {
  const device = await openDevice(await createUser());
  await requestClose(device, 2026);

  await requestReopen(device, 2026, '領収書の入れ忘れ');

  const history = await device.localBooks.readHistory({
    collection: 'yearClosings',
    recordId: '2026',
  });
  assert.deepEqual(
    history.map(({revision: {snapshot}}) => [snapshot.status, snapshot.reopenReason]),
    [
      ['closed', undefined],
      ['reopened', '領収書の入れ忘れ'],
    ],
  );
});

test('a correction in a reopened year reaches the next opening balances', async () => {
  const device = await openDevice(await createUser());
  await requestClose(device, 2026);
  await requestReopen(device, 2026, '');

  await device.saveWrites(buildExpenseWrite('taxi', 1_200));
  await requestClose(device, 2026);

  assert.equal(computeOpeningBalances(device.getBooks(), 2027).get('cash'), 98_800);
});

const STEP_WRITERS = {
  apportion: (books, {now}) => postStep(books, 2026, 'apportion', now),
  depreciation: (books, {now}) => postStep(books, 2026, 'depreciation', now),
  inventory: (books, {now}) =>
    saveInventoryCount(
      books,
      {year: 2026, openingYen: 0, closingYen: 66_000, items: [], posted: true},
      now,
    ),
};

for (const [step, buildWrites] of Object.entries(STEP_WRITERS)) {
  test(`two devices that each post the ${step} step offline end with one entry`, async () => {
    const user = await createUser();
    const devices = [
      await openDevice(user),
      await openSyncedDevice(user, {now: new Date('2027-01-09T00:00:00Z')}),
    ];
    for (const device of devices) await device.localBooks.saveChange(buildWrites);

    for (const device of [...devices, ...devices]) await device.sync();

    for (const device of devices) {
      const {books, conflicts} = device.localBooks.getState();
      assert.equal([...books.entries.values()].filter(entry => entry.source === step).length, 1);
      assert.deepEqual(conflicts, []);
    }
  });
}
