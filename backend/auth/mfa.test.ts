import {
  changeMfaEndpoint,
  changePasswordEndpoint,
  confirmMfaEndpoint,
  loginEndpoint,
  mfaEndpoint,
  normalizeCode,
  replaceRecoveryCodesEndpoint,
  resetPasswordEndpoint,
  userEndpoint,
} from '@aotoji/books/api/auth';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {Secret} from 'otpauth';
import {
  createClient,
  enableMfa,
  generateTotpCode,
  getWrongCode,
  readMailedCode,
} from '../../test/support/auth';
import {createTestUser, startTestBackend, TEST_NOW} from '../../test/support/backend';
import {dumpTables} from '../../test/support/database';
import {findTotpStep} from './totp';

const RFC_6238_SECRET = Secret.fromLatin1('12345678901234567890').base32;
/** The RFC's SHA-1 codes by Unix time. A six-digit code is the last six of the eight. */
const RFC_6238_CODES = {
  59: '94287082',
  1111111109: '07081804',
  1111111111: '14050471',
  1234567890: '89005924',
  2000000000: '69279037',
  20000000000: '65353130',
};

const backend = await startTestBackend();
const api = createClient(backend);
after(() => backend.close());

async function createMfaUser(method) {
  const user = await createTestUser(backend, {isOnboarded: false});
  return {...user, ...(await enableMfa(backend, user, method))};
}

const logIn = ({email, password}) => api.call(loginEndpoint, {email, password});

async function logInWithCode(user, code) {
  const {challengeToken} = await logIn(user);
  return api.call(mfaEndpoint, {challengeToken, code});
}

for (const [unixSeconds, code] of Object.entries(RFC_6238_CODES)) {
  test(`RFC 6238's code for time ${unixSeconds} is accepted`, () => {
    const step = findTotpStep(RFC_6238_SECRET, code.slice(-6), new Date(unixSeconds * 1000));

    assert.equal(step, Math.floor(unixSeconds / 30));
  });
}

test('an authenticator code may be one step off, but not two', () => {
  const acceptedOffsets = [-2, -1, 0, 1, 2].filter(offset =>
    findTotpStep(RFC_6238_SECRET, generateTotpCode(RFC_6238_SECRET, offset), TEST_NOW),
  );

  assert.deepEqual(acceptedOffsets, [-1, 0, 1]);
});

test('with e-mailed codes, only the code that arrives over SMTP yields a token', async () => {
  const user = await createMfaUser('email');

  const {challengeToken, ...result} = await logIn(user);
  const code = readMailedCode(backend, user.email);

  assert.deepEqual(result, {mfaRequired: true, method: 'email'});
  await assert.rejects(createClient(backend, challengeToken).call(userEndpoint), {
    code: 'unauthorized',
  });
  assert.equal((await api.call(mfaEndpoint, {challengeToken, code})).user.id, user.id);
});

test('an authenticator code is never accepted twice', async () => {
  const user = await createMfaUser('totp');
  await logInWithCode(user, generateTotpCode(user.secret));

  await assert.rejects(logInWithCode(user, generateTotpCode(user.secret)), {
    code: 'code_already_used',
  });
});

test('a recovery code works once', async () => {
  const user = await createMfaUser('totp');
  await logInWithCode(user, user.recoveryCodes[0].toUpperCase());

  await assert.rejects(logInWithCode(user, user.recoveryCodes[0]), {code: 'code_incorrect'});
  assert.equal((await user.api.call(userEndpoint)).recoveryCodeCount, 9);
});

test('replacing the recovery codes invalidates the old ones', async () => {
  const user = await createMfaUser('totp');

  const {recoveryCodes} = await user.api.call(replaceRecoveryCodesEndpoint, {
    password: user.password,
  });

  await assert.rejects(logInWithCode(user, user.recoveryCodes[0]), {code: 'code_incorrect'});
  await assert.doesNotReject(logInWithCode(user, recoveryCodes[0]));
});

test('wrong codes are limited across sign-ins', async () => {
  const user = await createMfaUser('totp');
  for (let loginCount = 0; loginCount < 4; loginCount++) {
    const answer = {...(await logIn(user)), code: 'wrong'};
    await Promise.allSettled(Array.from({length: 5}, () => api.call(mfaEndpoint, answer)));
  }

  await assert.rejects(logInWithCode(user, generateTotpCode(user.secret)), {code: 'rate_limited'});
});

test('a reset code does not pass as the second step', async () => {
  const {email, password} = await createMfaUser('totp');

  const {challengeToken} = await api.call(resetPasswordEndpoint, {email, password});

  await assert.rejects(
    api.call(mfaEndpoint, {challengeToken, code: readMailedCode(backend, email)}),
    {code: 'code_expired'},
  );
});

test('a password change ends a sign-in that waits for its code', async () => {
  const user = await createMfaUser('totp');
  const {challengeToken} = await logIn(user);

  await user.api.call(changePasswordEndpoint, {
    password: user.password,
    newPassword: 'cedar stamp window',
  });

  await assert.rejects(
    api.call(mfaEndpoint, {challengeToken, code: generateTotpCode(user.secret)}),
    {code: 'code_expired'},
  );
});

test('changing the method needs the password', async () => {
  const user = await createMfaUser('totp');

  await assert.rejects(user.api.call(changeMfaEndpoint, {password: 'wrong', method: 'none'}), {
    code: 'password_incorrect',
  });
});

test('with the second step turned off, the password alone signs in', async () => {
  const user = await createMfaUser('totp');

  await user.api.call(changeMfaEndpoint, {password: user.password, method: 'none'});

  assert.equal((await logIn(user)).user.id, user.id);
});

test('the method stays as it was until the confirming code is right', async () => {
  const user = await createMfaUser('email');
  const setup = await user.api.call(changeMfaEndpoint, {password: user.password, method: 'totp'});

  const code = getWrongCode(generateTotpCode(setup.secret));
  await assert.rejects(user.api.call(confirmMfaEndpoint, {...setup, code}), {
    code: 'code_incorrect',
  });

  assert.equal((await logIn(user)).method, 'email');
});

test('the database holds no password, token, authenticator secret or recovery code', async () => {
  const user = await createMfaUser('totp');
  const {challengeToken} = await logIn(user);
  const [recoveryCode] = user.recoveryCodes;

  const dump = JSON.stringify(await dumpTables(backend.context.pool));

  const secrets = [
    user.password,
    user.token,
    user.secret,
    challengeToken,
    recoveryCode,
    normalizeCode(recoveryCode),
  ];
  assert.match(dump, /\$argon2id\$v=19\$m=47104,t=1,p=1/);
  assert.deepEqual(
    secrets.filter(secret => dump.includes(secret)),
    [],
  );
});
