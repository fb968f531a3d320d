import type {Services} from '../../src/services/types';
import {browserCamera} from './browserCamera';
import {BrowserDateInput} from './BrowserDateInput';
import {browserFiles} from './browserFiles';
import {browserImages} from './browserImages';
import {browserPickers} from './browserPickers';
import {browserSecurity} from './browserSecurity';
import {browserShare} from './browserShare';
import {browserStoreCheckout} from './browserStoreCheckout';

export const browserServices: Services = {
  apiBaseUrl: `${location.origin}/api`,
  deviceName: 'Browser',
  getDeviceLocale: () => navigator.language,
  watchDeviceLocale: listener => window.addEventListener('languagechange', listener),
  createId: () => crypto.randomUUID(),
  openSystemSettings: async () => window.alert('Allow the camera in the browser’s site settings.'),
  camera: browserCamera,
  pickers: browserPickers,
  images: browserImages,
  files: browserFiles,
  ...browserSecurity,
  share: browserShare,
  DateInput: BrowserDateInput,
  storeCheckout: browserStoreCheckout,
};
