import {randomUUID} from 'expo-crypto';
import {getLocales} from 'expo-localization';
import {AppState, Linking, Platform} from 'react-native';
import Config from 'react-native-config';
import type {Services} from '../types';
import {phoneCamera} from './camera';
import {PhoneDateInput} from './DateInput';
import {phoneFiles} from './files';
import {phoneImages} from './images';
import {phonePickers} from './pickers';
import {createPhoneKeychain, phoneBiometrics} from './security';
import {phoneShare} from './share';

if (!Config.API_BASE_URL) throw new Error('API_BASE_URL is not set; see .env.example');

export const phoneServices: Services = {
  apiBaseUrl: Config.API_BASE_URL.replace(/\/$/, ''),
  deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  getDeviceLocale: () => getLocales()[0].languageTag,
  // Android keeps the JavaScript runtime alive across a locale change.
  watchDeviceLocale: listener => AppState.addEventListener('change', listener),
  createId: randomUUID,
  openSystemSettings: () => Linking.openSettings(),
  camera: phoneCamera,
  pickers: phonePickers,
  images: phoneImages,
  files: phoneFiles,
  keychain: createPhoneKeychain('jp.aotoji.app.session'),
  fallbackKeychain: createPhoneKeychain('jp.aotoji.app.fallback'),
  biometrics: phoneBiometrics,
  share: phoneShare,
  DateInput: PhoneDateInput,
};
