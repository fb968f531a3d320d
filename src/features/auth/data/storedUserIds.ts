import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** One key for each user whose books are on this device, signed in or not. */
const storage = createAsyncStorage('stored-users');

export function listStoredUserIds(): Promise<string[]> {
  return storage.getAllKeys();
}

export function addStoredUserId(userId: string): Promise<void> {
  return storage.setItem(userId, 'true');
}

export function removeStoredUserId(userId: string): Promise<void> {
  return storage.removeItem(userId);
}
