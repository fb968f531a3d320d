import {signUpEndpoint} from '@aotoji/books/api/auth';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setBackendClock} from '../test/support/auth';
import {createTestUser, startTestBackend} from '../test/support/backend';
import {dumpTables} from '../test/support/database';
import {runMaintenance} from './maintenance';

const backend = await startTestBackend();
after(() => backend.close());

test('challenges and sessions are deleted once they have expired, and no earlier', async context => {
  const user = await createTestUser(backend, {isOnboarded: false});
  await user.api.call(signUpEndpoint, {email: 'abandoned@example.com', password: user.password});
  async function countRowsAfter(clockOffset) {
    setBackendClock(context, backend, clockOffset);
    await runMaintenance(backend.context);
    const tables = await dumpTables(backend.context.pool);
    return {challenges: tables.auth_challenges.length, sessions: tables.sessions.length};
  }

  assert.deepEqual(await countRowsAfter({minutes: 9}), {challenges: 1, sessions: 1});
  assert.deepEqual(await countRowsAfter({days: 29}), {challenges: 0, sessions: 1});
  assert.deepEqual(await countRowsAfter({days: 30}), {challenges: 0, sessions: 0});
});
