import {changeMfaEndpoint, confirmMfaEndpoint} from '@aotoji/books/api/auth';
import type {TestContext} from 'node:test';
import {TOTP} from 'otpauth';
import type {LocalBackend} from '../../dev/backend/startLocalBackend';
import {createApiClient} from '../../src/api/client';
import {TEST_NOW, type TestUser} from './backend';
import {createMemoryFiles} from './memoryFiles';

export function createClient(backend: LocalBackend, token?: string) {
  return createApiClient({baseUrl: backend.url, files: createMemoryFiles(), token});
}

/** Sets the backend's clock to TEST_NOW plus the offset, until the test ends. */
export function setBackendClock(
  context: TestContext,
  backend: LocalBackend,
  {days = 0, minutes = 0},
) {
  const now = new Date(TEST_NOW.getTime() + (days * 24 * 60 + minutes) * 60_000);
  backend.context.getNow = () => now;
  context.after(() => {
    backend.context.getNow = () => TEST_NOW;
  });
}

export function readLastMail(backend: LocalBackend, email: string) {
  return backend.inbox.messages.findLast(message => message.to === email);
}

export function readMailedCode(backend: LocalBackend, email: string): string {
  return readLastMail(backend, email)?.text.match(/\d{6}/)?.[0] ?? '';
}

/** The authenticator code `stepOffset` 30-second steps after TEST_NOW. */
export function generateTotpCode(secret: string, stepOffset = 0): string {
  return new TOTP({secret}).generate({timestamp: TEST_NOW.getTime() + stepOffset * 30_000});
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

/** An authenticator is confirmed with the previous step's code, which leaves the present one unused. */
export async function enableMfa(backend: LocalBackend, user: TestUser, method: 'email' | 'totp') {
  const setup = await user.api.call(changeMfaEndpoint, {password: user.password, method});
  if (setup.method === 'none') throw new Error('Setup returned no challenge');
  const secret = setup.method === 'totp' ? setup.secret : '';
  const code = secret ? generateTotpCode(secret, -1) : readMailedCode(backend, user.email);
  const {recoveryCodes} = await user.api.call(confirmMfaEndpoint, {...setup, code});
  return {secret, recoveryCodes};
}
