import {userEndpoint} from '@aotoji/books/api/auth';
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {createTestUser, startTestBackend} from '../../test/support/backend';

const backend = await startTestBackend();
after(() => backend.close());

function runSetPlan(email, tier) {
  const env = {...process.env, DATABASE_URL: backend.databaseUrl};
  return promisify(execFile)('npm', ['run', '-s', 'set-plan', '--', email, tier], {env});
}

for (const [tier, expectedSource] of [
  ['vip', 'web'],
  ['free', 'none'],
]) {
  test(`setting the tier ${tier} makes the source ${expectedSource}`, async () => {
    const user = await createTestUser(backend, {tier: 'standard', isOnboarded: false});

    await runSetPlan(user.email, tier);

    const {planTier, planSource} = await user.api.call(userEndpoint);
    assert.deepEqual([planTier, planSource], [tier, expectedSource]);
  });
}

test('an unknown address fails with a message', async () => {
  await assert.rejects(runSetPlan('nobody@example.com', 'vip'), {
    code: 1,
    stderr: /No user with email/,
  });
});
