import {createApiClient} from '@/api/client';
import type {Services} from '@/services/types';
import {createBackgroundTask} from '@/sync/backgroundTask';
import {LocalBooks} from '@/sync/localBooks';
import {processEvidenceJobs} from '@/sync/processEvidenceJobs';
import {syncRecords} from '@/sync/syncRecords';
import type {Session} from '@aotoji/books/api/auth';
import type {Plan} from '@aotoji/books/api/plan';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';

/** Kept per user on this device, and not synced. */
interface UserPreferences {
  selectedYear: number | null;
  /** The last plan that the backend reported, shown while offline. */
  cachedPlan: Plan | null;
}

// A sync from an earlier sign-in may still be writing, so one user never gets a second instance.
const localBooksByUserId = new Map<string, Promise<LocalBooks>>();
const stopSyncByUserId = new Map<string, () => Promise<void>>();

function openLocalBooks({deviceName, createId}: Services, userId: string): Promise<LocalBooks> {
  const opening =
    localBooksByUserId.get(userId) ??
    LocalBooks.open({
      storage: createUserStorage(userId),
      deviceName,
      createId,
      getNow: () => new Date(),
    });
  localBooksByUserId.set(userId, opening);
  opening.catch(() => localBooksByUserId.delete(userId));
  return opening;
}

function createUserStorage(userId: string) {
  return createAsyncStorage(`user-${userId}`);
}

/** Removes the user's books and files from the device, unsynced work included. */
export async function eraseUserData({files}: Services, userId: string): Promise<void> {
  await stopSyncByUserId.get(userId)?.();
  stopSyncByUserId.delete(userId);
  localBooksByUserId.delete(userId);
  await Promise.all([
    createUserStorage(userId).clear(),
    files.removePath(userId),
    files.removeTemporaryFiles(),
  ]);
}

/** Opens one user's stored books and wires them to the backend. Needs no network. */
export async function openUserRuntime(
  services: Services,
  {token, user}: Session,
  onUnauthorized: () => void,
) {
  const {apiBaseUrl, files} = services;
  const storage = createUserStorage(user.id);
  const localBooks = await openLocalBooks(services, user.id);
  const preferences = createStore<UserPreferences>()(
    persist((): UserPreferences => ({selectedYear: null, cachedPlan: null}), {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await preferences.persist.rehydrate();

  const api = createApiClient({baseUrl: apiBaseUrl, files, token, onUnauthorized});
  const recordSync = createBackgroundTask(() => syncRecords(localBooks, api));
  const evidenceSync = createBackgroundTask(signal =>
    processEvidenceJobs({localBooks, api, files, userId: user.id, signal}),
  );

  async function stopSync(): Promise<void> {
    await Promise.all([recordSync.stop(), evidenceSync.stop()]);
  }
  stopSyncByUserId.set(user.id, stopSync);

  return {user, api, localBooks, preferences, recordSync, evidenceSync, stopSync};
}

export type UserRuntime = Awaited<ReturnType<typeof openUserRuntime>>;
