import type {Session} from '@aotoji/books/api/auth';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'signIn';
const storage = createAsyncStorage('preferences');

/** What the device remembers of its last user. It holds no secret. */
export interface DeviceSignIn {
  user: Session['user'];
  /** The keychain alone cannot tell: on iOS it survives an uninstall. */
  isSignedIn: boolean;
  biometricsChoice: 'undecided' | 'enabled' | 'declined';
}

export async function readDeviceSignIn(): Promise<DeviceSignIn | null> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as DeviceSignIn | null;
}

export function saveDeviceSignIn(signIn: DeviceSignIn | null): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(signIn));
}
