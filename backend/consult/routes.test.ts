import {askEndpoint, consultHistoryEndpoint} from '@aotoji/books/api/consult';
import {applyWrites, getAccount} from '@aotoji/books/books';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {seedBooks} from '../../dev/backend/seedBooks';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {buildBooks} from '../../test/support/books';
import {buildAttachedDraft, formatVerdict} from '../../test/support/consult';

const backend = await startTestBackend();
after(() => backend.close());

function askQuestion(user, text, options = {}) {
  return user.api.call(askEndpoint, {text, ...options});
}

async function listQuestions(user, filter = {}) {
  const {exchanges} = await user.api.call(consultHistoryEndpoint, filter);
  return exchanges.map(exchange => exchange.question);
}

async function createUserAtRateLimit() {
  const user = await createTestUser(backend);
  for (let index = 0; index < 30; index++) await askQuestion(user, `切手${index}`);
  return user;
}

test('the text leads with the verdict and ends with the disclaimer', async () => {
  const {text} = await askQuestion(await createTestUser(backend), '名刺代は経費？');

  assert.match(text, /^経費になります\n.*広告宣伝費.*税務上の助言ではありません。$/s);
});

test('a refusal carries the disclaimer too', async () => {
  const {text} = await askQuestion(await createTestUser(backend), 'Tell me a joke');

  assert.match(text, /general guidance, not tax advice\.$/);
});

test('`language` overrides the language of the question', async () => {
  const {headline} = await askQuestion(await createTestUser(backend), '名刺代', {language: 'en'});

  assert.equal(headline, 'Yes, it is an expense');
});

test('an archived account is not suggested', async () => {
  const user = await createTestUser(backend, {isOnboarded: false});
  const books = buildBooks();
  const record = {...getAccount(books, 'advertising'), archived: true};
  await seedBooks(backend.context, user.id, applyWrites(books, [{collection: 'accounts', record}]));

  assert.equal(formatVerdict(await askQuestion(user, '名刺代')), 'yes');
});

test('a reply continues the conversation about its own draft', async () => {
  const user = await createTestUser(backend);
  const draft = buildAttachedDraft({shop: 'みなとタクシー'});
  const {followUp} = await askQuestion(user, 'これは経費？', {draft});
  await askQuestion(user, '本は経費？');

  const answer = await askQuestion(user, followUp.replies[0], {draft});

  assert.equal(formatVerdict(answer), 'yes 旅費交通費');
});

test('the history returns an exchange as it was answered', async () => {
  const user = await createTestUser(backend);
  const exchange = await askQuestion(user, '<b>16万円</b>の\'パソコン"');

  assert.deepEqual(await user.api.call(consultHistoryEndpoint, {}), {
    exchanges: [exchange],
    hasMore: false,
  });
});

test('the history can be limited to one draft', async () => {
  const user = await createTestUser(backend);
  await askQuestion(user, '切手', {draft: buildAttachedDraft()});
  await askQuestion(user, '名刺');

  assert.deepEqual(await listQuestions(user, {entryId: 'draft-1'}), ['切手']);
});

test('the history pages from newest to oldest', async () => {
  const user = await createUserAtRateLimit();
  await backend.context.pool.query('DELETE FROM rate_limits');
  await askQuestion(user, '名刺');

  const {exchanges, hasMore} = await user.api.call(consultHistoryEndpoint, {});

  assert.deepEqual([exchanges[0].question, hasMore], ['名刺', true]);
  assert.deepEqual(await listQuestions(user, {beforeId: exchanges.at(-1).id}), ['切手0']);
});

test('a user never sees another user’s history', async () => {
  await askQuestion(await createTestUser(backend), '名刺');

  assert.deepEqual(await listQuestions(await createTestUser(backend)), []);
});

test('the 31st question in a minute is refused', async () => {
  await assert.rejects(askQuestion(await createUserAtRateLimit(), '名刺'), {code: 'rate_limited'});
});

for (const [description, text] of [
  ['is blank', ' \n'],
  ['has 2,001 characters', 'あ'.repeat(2001)],
  ['contains NUL', '名刺\0'],
]) {
  test(`a question that ${description} is refused`, async () => {
    await assert.rejects(askQuestion(await createTestUser(backend), text), {
      code: 'invalid_request',
    });
  });
}
