import type {BiometricsService, KeychainService} from '../../src/services/types';

const KEYCHAIN_KEY = 'keychain';

/** The browser's confirm dialog stands in for the biometric prompt: OK passes and Cancel fails. */
export const browserBiometrics: BiometricsService = {
  getAvailableKind: async () => 'generic',
  authenticate: async ({title}) => window.confirm(title),
};

export const browserKeychain: KeychainService = {
  saveSecret: async (secret, options) =>
    localStorage.setItem(KEYCHAIN_KEY, JSON.stringify({secret, ...options})),
  async readSecret(prompt) {
    const item = JSON.parse(localStorage.getItem(KEYCHAIN_KEY) ?? 'null') as {
      secret: string;
      requiresBiometrics: boolean;
    } | null;
    if (item?.requiresBiometrics && !(await browserBiometrics.authenticate(prompt)))
      throw new Error('Biometric authentication failed');
    return item?.secret ?? null;
  },
  clearSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
};
