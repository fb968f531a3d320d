import {onboardingEndpoint} from '@aotoji/books/api/onboarding';
import {pullEndpoint} from '@aotoji/books/api/sync';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestUser, queryPostedLines, startTestBackend} from '../../test/support/backend';
import {buildExpenseWrite} from '../../test/support/device';
import {saveWrites} from './appendChanges';
import {withBusinessLock} from './businessLock';

const backend = await startTestBackend();
const {pool} = backend.context;
after(() => backend.close());

async function createUserWithEntry() {
  const user = await createTestUser(backend);
  await withBusinessLock(backend.context, user.id, lock =>
    saveWrites(lock, [buildExpenseWrite('taxi', 1200)]),
  );
  return user;
}

for (const sql of [
  "UPDATE entry_lines SET amount_yen = 1 WHERE user_id = $1 AND side = 'debit'",
  'DELETE FROM entry_lines WHERE user_id = $1',
]) {
  test(`PostgreSQL keeps a posted entry balanced against: ${sql}`, async () => {
    const user = await createUserWithEntry();
    await assert.rejects(pool.query(sql, [user.id]), /does not balance/);
  });
}

for (const sql of [
  'UPDATE revisions SET version = 9 WHERE user_id = $1',
  'DELETE FROM revisions WHERE user_id = $1',
]) {
  test(`PostgreSQL keeps history immutable against: ${sql}`, async () => {
    const user = await createUserWithEntry();
    await assert.rejects(pool.query(sql, [user.id]), /append-only/);
  });
}

test('deleting a user deletes their revisions', async () => {
  const user = await createUserWithEntry();

  await pool.query('DELETE FROM users WHERE id = $1', [user.id]);

  const {rowCount} = await pool.query('SELECT FROM revisions WHERE user_id = $1', [user.id]);
  assert.equal(rowCount, 0);
});

test('one user pulls nothing of another', async () => {
  await createUserWithEntry();
  const otherUser = await createTestUser(backend, {isOnboarded: false});

  const page = await otherUser.api.call(pullEndpoint, {cursor: null});

  assert.deepEqual(page, {changes: [], cursor: null, hasMore: false});
});

test('a cursor with an unknown token is a mismatch', async () => {
  const user = await createTestUser(backend);
  await assert.rejects(user.api.call(pullEndpoint, {cursor: {sequence: 1, token: 'other'}}), {
    code: 'cursor_mismatch',
  });
});

test('of two concurrent onboardings, one is accepted', async () => {
  const user = await createTestUser(backend, {isOnboarded: false});
  const setup = {name: 'みなと制作室', year: 2027, taxStatus: 'exempt'};

  const results = await Promise.allSettled([
    user.api.call(onboardingEndpoint, setup),
    user.api.call(onboardingEndpoint, setup),
  ]);

  assert.deepEqual(results.map(result => result.reason?.code).sort(), [
    'already_onboarded',
    undefined,
  ]);
});

test('an edit that removes a line removes its row', async () => {
  const user = await createTestUser(backend);
  const [debitLine, creditLine] = buildExpenseWrite('taxi', 600).record.lines;
  const saveWrite = write =>
    withBusinessLock(backend.context, user.id, lock => saveWrites(lock, [write]));
  await saveWrite(
    buildExpenseWrite('taxi', 1200, {
      lines: [debitLine, debitLine, {...creditLine, amountYen: 1200}],
    }),
  );

  await saveWrite(buildExpenseWrite('taxi', 900));

  assert.deepEqual(await queryPostedLines(backend, user), [
    '2026-12-01 debit travel 900',
    '2026-12-01 credit cash 900',
  ]);
});
