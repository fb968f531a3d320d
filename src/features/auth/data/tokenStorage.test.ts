import {randomUUID} from 'node:crypto';
import {createTokenStorage, MAX_UNLOCK_ATTEMPT_COUNT} from './tokenStorage';

const TOKEN = 'session-token';
const PASSWORD = 'indigo ledger';

function createMemoryKeychain() {
  const keychain = {
    item: null,
    saveSecret: async (secret, options) => void (keychain.item = {secret, ...options}),
    readSecret: async () => keychain.item?.secret ?? null,
    clearSecret: async () => void (keychain.item = null),
  };
  return keychain;
}

async function createProtectedStorage() {
  const services = {
    keychain: createMemoryKeychain(),
    fallbackKeychain: createMemoryKeychain(),
    createId: randomUUID,
  };
  const storage = createTokenStorage(services);
  await storage.protectToken(TOKEN, PASSWORD);
  return {storage, services};
}

async function failAttempts(storage, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++)
    await storage.readTokenWithPassword('wrong');
}

test('a protected token is readable only behind biometrics', async () => {
  const {services} = await createProtectedStorage();

  expect(services.keychain.item).toEqual({secret: TOKEN, requiresBiometrics: true});
  expect(services.fallbackKeychain.item.secret).not.toMatch(new RegExp(`${TOKEN}|${PASSWORD}`));
});

test('the password releases the token, also typed in full width', async () => {
  const {storage} = await createProtectedStorage();

  expect(await storage.readTokenWithPassword('ｉｎｄｉｇｏ ledger')).toMatchObject({token: TOKEN});
});

test('the attempt limit holds across restarts', async () => {
  const {storage, services} = await createProtectedStorage();

  await failAttempts(storage, MAX_UNLOCK_ATTEMPT_COUNT);

  expect(await createTokenStorage(services).readTokenWithPassword(PASSWORD)).toEqual({
    token: null,
    canRetry: false,
  });
});

test('the right password resets the attempt count', async () => {
  const {storage} = await createProtectedStorage();
  await failAttempts(storage, MAX_UNLOCK_ATTEMPT_COUNT - 1);

  await storage.readTokenWithPassword(PASSWORD);

  expect(await storage.readTokenWithPassword('wrong')).toEqual({token: null, canRetry: true});
});
