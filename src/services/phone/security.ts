import {t} from 'i18next';
import ReactNativeBiometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';
import type {BiometricsService, KeychainService} from '../types';

const BIOMETRICS_KINDS = {FaceID: 'faceId', TouchID: 'touchId', Biometrics: 'generic'} as const;
const biometrics = new ReactNativeBiometrics();

/** `service` names the keychain item. */
export function createPhoneKeychain(service: string): KeychainService {
  return {
    async saveSecret(secret, {requiresBiometrics}) {
      // Android ties the authentication requirement to the key, which only a reset replaces.
      await Keychain.resetGenericPassword({service});
      await Keychain.setGenericPassword('session', secret, {
        service,
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: requiresBiometrics
          ? Keychain.STORAGE_TYPE.AES_GCM
          : Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        accessControl: requiresBiometrics
          ? Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET
          : undefined,
        // Android may also prompt when encrypting.
        authenticationPrompt: {title: t('common.appName'), cancel: t('common.cancel')},
      });
    },

    async readSecret(prompt) {
      const credentials = await Keychain.getGenericPassword({
        service,
        // Android builds the prompt even if it shows none, and throws on an empty title.
        authenticationPrompt: prompt.title === '' ? undefined : prompt,
        accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      });
      return credentials ? credentials.password : null;
    },

    async clearSecret() {
      await Keychain.resetGenericPassword({service});
    },
  };
}

export const phoneBiometrics: BiometricsService = {
  async getAvailableKind() {
    const {available, biometryType} = await biometrics.isSensorAvailable();
    return available && biometryType ? BIOMETRICS_KINDS[biometryType] : null;
  },

  // simplePrompt rejects on a lockout, and resolves with success false on cancellation.
  authenticate: ({title, cancel}) =>
    biometrics.simplePrompt({promptMessage: title, cancelButtonText: cancel}).then(
      ({success}) => success,
      () => false,
    ),
};
