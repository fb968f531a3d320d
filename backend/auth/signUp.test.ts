import {confirmSignUpEndpoint, loginEndpoint, signUpEndpoint} from '@aotoji/books/api/auth';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {getWrongCode, readLastMail, readMailedCode, setBackendClock} from '../../test/support/auth';
import {createTestUser, startTestBackend, TEST_PASSWORD} from '../../test/support/backend';
import {createLogger} from '../logger';

const backend = await startTestBackend({logger: createLogger('silent')});
const existingUser = await createTestUser(backend, {isOnboarded: false});
const {api} = existingUser;
after(() => backend.close());

async function startSignUp(fields = {}) {
  const credentials = {email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, ...fields};
  const {challengeToken} = await api.call(signUpEndpoint, credentials);
  return {credentials, answer: {challengeToken, code: readMailedCode(backend, credentials.email)}};
}

test('the code that arrives over SMTP creates the account', async () => {
  const {credentials, answer} = await startSignUp();

  const {user} = await api.call(confirmSignUpEndpoint, answer);

  assert.deepEqual((await api.call(loginEndpoint, credentials)).user, user);
});

test('no account exists before the code is confirmed', async () => {
  const {credentials} = await startSignUp();

  await assert.rejects(api.call(loginEndpoint, credentials), {code: 'invalid_credentials'});
});

test('the mail is in the requested language', async () => {
  const {credentials} = await startSignUp({language: 'en'});

  assert.equal(readLastMail(backend, credentials.email).subject, '[Aotoji] Your sign-up code');
});

test('a registered address gets the same answer, and a mail without a code', async () => {
  const newAddress = await startSignUp();

  const {answer} = await startSignUp({email: existingUser.email});

  assert.equal(answer.challengeToken.length, newAddress.answer.challengeToken.length);
  assert.equal(answer.code, '');
  assert.match(readLastMail(backend, existingUser.email).subject, /登録済み/);
  await assert.rejects(api.call(confirmSignUpEndpoint, answer), {code: 'code_incorrect'});
});

test('a code works once, also in parallel', async () => {
  const {answer} = await startSignUp();

  const results = await Promise.allSettled(
    [1, 2, 3, 4].map(() => api.call(confirmSignUpEndpoint, answer)),
  );

  assert.equal(results.filter(result => result.status === 'fulfilled').length, 1);
});

test('a code expires after 10 minutes', async context => {
  const {answer} = await startSignUp();

  setBackendClock(context, backend, {minutes: 10});

  await assert.rejects(api.call(confirmSignUpEndpoint, answer), {code: 'code_expired'});
});

test('the right code is refused after five wrong ones', async () => {
  const {answer} = await startSignUp();
  const wrongAnswer = {...answer, code: getWrongCode(answer.code)};

  for (let attempt = 0; attempt < 5; attempt++)
    await assert.rejects(api.call(confirmSignUpEndpoint, wrongAnswer), {code: 'code_incorrect'});

  await assert.rejects(api.call(confirmSignUpEndpoint, answer), {code: 'code_expired'});
});

test('a code typed in full-width digits with spaces is accepted', async () => {
  const {answer} = await startSignUp();
  const code = [...answer.code].map(digit => '０１２３４５６７８９'[digit]).join(' ');

  await assert.doesNotReject(api.call(confirmSignUpEndpoint, {...answer, code}));
});

for (const password of ['Password1', 'ｑｗｅｒｔｙｕｉｏｐ', 'zzzzzzzzzz', 'hanako.yamada']) {
  test(`the guessable password "${password}" is refused`, async () => {
    await assert.rejects(startSignUp({email: 'hanako.yamada@example.com', password}), {
      code: 'password_too_common',
    });
  });
}

test('a password of seven characters is refused', async () => {
  await assert.rejects(startSignUp({password: 'k3#vR9q'}), {code: 'invalid_request'});
});

test('an address gets at most 10 sign-up mails an hour', async () => {
  const email = 'popular@example.com';
  await Promise.all(Array.from({length: 10}, () => startSignUp({email})));

  await assert.rejects(startSignUp({email}), {code: 'rate_limited'});
});

test('an SMTP failure is reported', async context => {
  context.mock.method(backend.context.mailer, 'sendMail', () => Promise.reject(new Error('550')));

  await assert.rejects(startSignUp(), {code: 'code_not_sent'});
});
