import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestUser, queryPostedLines, startTestBackend} from '../../test/support/backend';
import {buildChange, buildExpenseWrite} from '../../test/support/device';
import {createLogger} from '../logger';
import {saveWrites} from './appendChanges';
import {withBusinessLock} from './businessLock';
import {createPushWriter} from './pushWriter';

const backend = await startTestBackend({logger: createLogger('silent')});
const {pool} = backend.context;
const writePush = createPushWriter(backend.context);
after(() => backend.close());

function buildPush(user, write, cursor = null) {
  return {userId: user.id, cursor, changes: [buildChange(write)]};
}

function createTwoUsers() {
  return Promise.all([createTestUser(backend), createTestUser(backend)]);
}

function listExpectedLines(amountYen) {
  return [`2026-12-01 debit travel ${amountYen}`, `2026-12-01 credit cash ${amountYen}`];
}

async function queryEntryNumbers(user) {
  const {rows} = await pool.query(
    "SELECT id, entry_number FROM entries WHERE user_id = $1 AND source <> 'opening'",
    [user.id],
  );
  return Object.fromEntries(rows.map(row => [row.id, row.entry_number]));
}

test('simultaneous pushes of different users share one transaction', async () => {
  const users = await createTwoUsers();

  await Promise.all(
    users.map(user => writePush(buildPush(user, buildExpenseWrite('shared', 100)))),
  );

  const {rows} = await pool.query("SELECT xmin::text FROM entries WHERE id = 'shared'");
  assert.deepEqual(rows, [rows[0], rows[0]]);
});

test('batched pushes with the same entry id are each stored for their own user', async () => {
  const [firstUser, secondUser] = await createTwoUsers();

  await Promise.all([
    writePush(buildPush(firstUser, buildExpenseWrite('taxi', 100))),
    writePush(buildPush(secondUser, buildExpenseWrite('taxi', 200))),
  ]);

  assert.deepEqual(await queryPostedLines(backend, firstUser), listExpectedLines(100));
  assert.deepEqual(await queryPostedLines(backend, secondUser), listExpectedLines(200));
});

test('a rejection in a batch goes to its own push', async () => {
  const [firstUser, secondUser] = await createTwoUsers();

  const results = await Promise.all([
    writePush(buildPush(firstUser, buildExpenseWrite('taxi', 100))),
    writePush(buildPush(secondUser, buildExpenseWrite('taxi', 200, {date: '2020-01-01'}))),
  ]);

  const codes = results.map(rejections => rejections.map(rejection => rejection.code));
  assert.deepEqual(codes, [[], ['year_not_started']]);
});

test('simultaneous pushes of one user get consecutive entry numbers', async () => {
  const user = await createTestUser(backend);

  await Promise.all(
    ['first', 'second'].map(id => writePush(buildPush(user, buildExpenseWrite(id, 100)))),
  );

  const {first, second} = await queryEntryNumbers(user);
  assert.equal(second, first + 1);
});

for (const [cause, entryFields, cursor, expectedCode] of [
  ['an invalid cursor', {}, {sequence: 1, token: 'other'}, 'cursor_mismatch'],
  ['a database error', {date: '2026-02-30'}, null, '22008'],
]) {
  test(`${cause} in a batch fails only its own push`, async () => {
    const [failingUser, otherUser] = await createTwoUsers();

    const [failure] = await Promise.allSettled([
      writePush(buildPush(failingUser, buildExpenseWrite('taxi', 100, entryFields), cursor)),
      writePush(buildPush(otherUser, buildExpenseWrite('taxi', 200))),
    ]);

    assert.equal(failure.reason.code, expectedCode);
    assert.deepEqual(await queryPostedLines(backend, failingUser), []);
    assert.deepEqual(await queryPostedLines(backend, otherUser), listExpectedLines(200));
  });
}

test('a locked user waits for the lock without delaying the batch', async () => {
  const [lockedUser, otherUser] = await createTwoUsers();
  let waitingPush;

  await withBusinessLock(backend.context, lockedUser.id, async lock => {
    waitingPush = writePush(buildPush(lockedUser, buildExpenseWrite('second', 100)));
    await writePush(buildPush(otherUser, buildExpenseWrite('taxi', 200)));
    await saveWrites(lock, [buildExpenseWrite('first', 100)]);
  });
  await waitingPush;

  const {first, second} = await queryEntryNumbers(lockedUser);
  assert.equal(second, first + 1);
});
