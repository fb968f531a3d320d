import {ApiError} from '@aotoji/books/api/errors';
import {extractEndpoint} from '@aotoji/books/api/evidence';
import {planEndpoint} from '@aotoji/books/api/plan';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {seedBooks} from '../../dev/backend/seedBooks';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {buildBooks, buildReading} from '../../test/support/books';
import {createBlankJpeg, createScriptedReader} from '../../test/support/receipts';

const reader = createScriptedReader();
const backend = await startTestBackend({reader});
const photo = await createBlankJpeg();
after(() => backend.close());

async function extractNewPhoto(user) {
  return user.api.call(extractEndpoint, {fileKey: await user.uploadEvidence(photo)});
}

async function getUsedQuota(user) {
  return (await user.api.call(planEndpoint, undefined)).used;
}

test('twenty parallel extractions on Free charge exactly three', async () => {
  const user = await createTestUser(backend);

  const results = await Promise.allSettled(Array.from({length: 20}, () => extractNewPhoto(user)));

  assert.equal(results.filter(result => result.status === 'fulfilled').length, 3);
  assert.equal(results.filter(result => result.reason?.code === 'quota_exceeded').length, 17);
  assert.equal(await getUsedQuota(user), 3);
});

test('parallel retries of one file charge once', async () => {
  const user = await createTestUser(backend);
  const fileKey = await user.uploadEvidence(photo);

  await Promise.all(Array.from({length: 5}, () => user.api.call(extractEndpoint, {fileKey})));

  assert.equal(await getUsedQuota(user), 1);
});

test('a paid reading is returned again after the quota is exhausted', async () => {
  const user = await createTestUser(backend);
  const fileKey = await user.uploadEvidence(photo);
  await Promise.all([
    user.api.call(extractEndpoint, {fileKey}),
    extractNewPhoto(user),
    extractNewPhoto(user),
  ]);

  const {amountYen} = await user.api.call(extractEndpoint, {fileKey});

  assert.equal(amountYen, 1320);
});

test('a failed reading is not charged', async context => {
  const user = await createTestUser(backend);
  context.mock.method(reader, 'readReceipt', () =>
    Promise.reject(new ApiError('file_corrupt', 'Truncated')),
  );

  await assert.rejects(extractNewPhoto(user), {code: 'file_corrupt'});

  assert.equal(await getUsedQuota(user), 0);
});

test('a picture in which nothing is read is not charged', async context => {
  const user = await createTestUser(backend);
  context.mock.method(reader, 'readReceipt', async () =>
    buildReading({date: null, amountYen: null}),
  );

  await assert.rejects(extractNewPhoto(user), {code: 'nothing_read'});

  assert.equal(await getUsedQuota(user), 0);
});

test("the user's past choice for the shop is the first of three suggestions", async () => {
  const user = await createTestUser(backend);
  await seedBooks(
    backend.context,
    user.id,
    buildBooks([['2026-03-01 名刺 | 広告宣伝費 3300 / 現金 3300', {counterparty: 'みなと文具店'}]]),
  );

  const {accounts} = await extractNewPhoto(user);

  assert.equal(accounts.length, 3);
  assert.deepEqual(accounts[0], {accountId: 'advertising', name: '広告宣伝費', reason: 'history'});
});

test("one user cannot extract another's file", async () => {
  const [owner, otherUser] = [await createTestUser(backend), await createTestUser(backend)];
  const fileKey = await owner.uploadEvidence(photo);

  await assert.rejects(otherUser.api.call(extractEndpoint, {fileKey}), {code: 'not_found'});
});
