import type {BiometricsService, KeychainService} from '../../src/services/types';

/** The browser's confirm dialog stands in for the biometric prompt: OK passes and Cancel fails. */
const biometrics: BiometricsService = {
  // Setting localStorage.noBiometrics simulates a device with none enrolled.
  getAvailableKind: async () => (localStorage.noBiometrics ? null : 'generic'),
  authenticate: async ({title}) => window.confirm(title),
};

function createKeychain(storageKey: string): KeychainService {
  return {
    saveSecret: async (secret, options) =>
      localStorage.setItem(storageKey, JSON.stringify({secret, ...options})),
    async readSecret(prompt) {
      const item = JSON.parse(localStorage.getItem(storageKey) ?? 'null') as {
        secret: string;
        requiresBiometrics: boolean;
      } | null;
      if (item?.requiresBiometrics && !(await biometrics.authenticate(prompt)))
        throw new Error('Biometric authentication failed');
      return item?.secret ?? null;
    },
    clearSecret: async () => localStorage.removeItem(storageKey),
  };
}

export const browserSecurity = {
  biometrics,
  keychain: createKeychain('keychain'),
  fallbackKeychain: createKeychain('fallbackKeychain'),
};
