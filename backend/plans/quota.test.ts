import {planEndpoint} from '@aotoji/books/api/plan';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {runTransaction} from '../database/pool';
import {chargeQuota} from './quota';

process.env.TZ = 'UTC';
let now = new Date('2027-01-31T14:59:59.999Z');
const backend = await startTestBackend({getNow: () => now});
after(() => backend.close());

test('the quota resets at midnight on the 1st, Japan time, on a server in UTC', async () => {
  const user = await createTestUser(backend, {isOnboarded: false});
  async function chargeKeys(keys) {
    const paidKeys = await runTransaction(backend.context.pool, transaction =>
      chargeQuota(transaction, user.id, keys, now),
    );
    const {used, resetsOn} = await user.api.call(planEndpoint);
    return {paidKeys: [...paidKeys], used, resetsOn};
  }

  const lastMillisecond = await chargeKeys(['a', 'b', 'c', 'd']);
  now = new Date('2027-01-31T15:00:00.000Z');
  const midnight = await chargeKeys(['d']);

  assert.deepEqual(lastMillisecond, {paidKeys: ['a', 'b', 'c'], used: 3, resetsOn: '2027-02-01'});
  assert.deepEqual(midnight, {paidKeys: ['d'], used: 1, resetsOn: '2027-03-01'});
});
