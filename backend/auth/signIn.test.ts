import {
  changePasswordEndpoint,
  confirmResetEndpoint,
  loginEndpoint,
  logoutEndpoint,
  mfaEndpoint,
  resetPasswordEndpoint,
  userEndpoint,
} from '@aotoji/books/api/auth';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startLocalBackend} from '../../dev/backend/startLocalBackend';
import {
  createClient,
  enableMfa,
  generateTotpCode,
  readMailedCode,
  setBackendClock,
} from '../../test/support/auth';
import {createTestUser, startTestBackend} from '../../test/support/backend';

const NEW_PASSWORD = 'maple invoice harbour lamp';

const backend = await startTestBackend();
const api = createClient(backend);
after(() => backend.close());

const createUser = () => createTestUser(backend, {isOnboarded: false});
const logIn = (email, password) => api.call(loginEndpoint, {email, password});

async function resetPassword(email) {
  const {challengeToken} = await api.call(resetPasswordEndpoint, {email, password: NEW_PASSWORD});
  return api.call(confirmResetEndpoint, {challengeToken, code: readMailedCode(backend, email)});
}

async function listLoginErrorCodes(clients, email) {
  const attempts = clients.map(client => client.call(loginEndpoint, {email, password: 'wrong'}));
  return (await Promise.allSettled(attempts)).map(result => result.reason.code).sort();
}

test('an unknown address and a wrong password get the same error', async () => {
  const {email} = await createUser();

  const [wrongPassword, unknownAddress] = await Promise.allSettled([
    logIn(email, NEW_PASSWORD),
    logIn('nobody@example.com', NEW_PASSWORD),
  ]);

  assert.equal(wrongPassword.reason.code, 'invalid_credentials');
  assert.deepEqual(unknownAddress, wrongPassword);
});

test('full-width input and capitals in the address sign in', async () => {
  const {id, email, password} = await createUser();

  const {user} = await logIn(
    ` ${email.toUpperCase().replace('@', '＠')}`,
    password.replace('i', 'ｉ'),
  );

  assert.equal(user.id, id);
});

test('two backends on one database allow 10 wrong passwords between them', async context => {
  const secondBackend = await startLocalBackend(backend.databaseUrl, 0);
  context.after(() => secondBackend.close());
  const clients = [...Array(6).fill(api), ...Array(6).fill(createClient(secondBackend))];
  const expectedCodes = [...Array(10).fill('invalid_credentials'), 'rate_limited', 'rate_limited'];

  for (const email of [(await createUser()).email, 'unregistered@example.com'])
    assert.deepEqual(await listLoginErrorCodes(clients, email), expectedCodes);
});

test('an IP address is refused after 100 failures', async context => {
  const separateBackend = await startTestBackend();
  context.after(() => separateBackend.close());
  const submitCode = () =>
    createClient(separateBackend).call(mfaEndpoint, {challengeToken: 'unknown', code: '000000'});

  for (let attempt = 0; attempt < 100; attempt++)
    await assert.rejects(submitCode(), {code: 'code_expired'});

  await assert.rejects(submitCode(), {code: 'rate_limited'});
});

test('successful sign-ins do not count towards the limit', async () => {
  const {email, password} = await createUser();

  for (let attempt = 0; attempt < 11; attempt++) await assert.doesNotReject(logIn(email, password));
});

test('a token lasts 30 days from its last use', async context => {
  const user = await createUser();

  for (const days of [29, 58]) {
    setBackendClock(context, backend, {days});
    await assert.doesNotReject(user.api.call(userEndpoint));
  }
  setBackendClock(context, backend, {days: 88});

  await assert.rejects(user.api.call(userEndpoint), {code: 'unauthorized'});
});

test('signing out revokes only that token', async () => {
  const user = await createUser();
  const {token} = await logIn(user.email, user.password);

  await user.api.call(logoutEndpoint);

  await assert.rejects(user.api.call(userEndpoint), {code: 'unauthorized'});
  await assert.doesNotReject(createClient(backend, token).call(userEndpoint));
});

test('changing the password needs the present one', async () => {
  const user = await createUser();

  await assert.rejects(
    user.api.call(changePasswordEndpoint, {password: 'wrong', newPassword: NEW_PASSWORD}),
    {code: 'password_incorrect'},
  );
});

test('changing the password ends the other sessions', async () => {
  const user = await createUser();
  const {token} = await logIn(user.email, user.password);

  await user.api.call(changePasswordEndpoint, {password: user.password, newPassword: NEW_PASSWORD});

  await assert.rejects(createClient(backend, token).call(userEndpoint), {code: 'unauthorized'});
  await assert.doesNotReject(user.api.call(userEndpoint));
});

test('a reset replaces the password', async () => {
  const {email, password} = await createUser();

  await resetPassword(email);

  await assert.rejects(logIn(email, password), {code: 'invalid_credentials'});
  await assert.doesNotReject(logIn(email, NEW_PASSWORD));
});

test('a reset ends the other sessions', async () => {
  const user = await createUser();

  await resetPassword(user.email);

  await assert.rejects(user.api.call(userEndpoint), {code: 'unauthorized'});
});

test('a reset for an unknown address fails only at the code', async () => {
  await assert.rejects(resetPassword('nobody@example.com'), {code: 'code_incorrect'});
});

for (const method of ['email', 'totp']) {
  test(`a reset changes nothing until the second step by ${method} passes`, async () => {
    const user = await createUser();
    const {secret} = await enableMfa(backend, user, method);

    const {challengeToken, ...result} = await resetPassword(user.email);

    assert.deepEqual(result, {mfaRequired: true, method});
    await assert.rejects(logIn(user.email, NEW_PASSWORD), {code: 'invalid_credentials'});
    const code = secret ? generateTotpCode(secret) : readMailedCode(backend, user.email);
    await api.call(mfaEndpoint, {challengeToken, code});
    await assert.doesNotReject(logIn(user.email, NEW_PASSWORD));
  });
}
