import {NetworkError, SLOW_REQUEST_TIMEOUT_MS} from '@/api/client';
import type {UserRuntime} from '@/store/userRuntime';
import {userEndpoint} from '@aotoji/books/api/auth';
import {ApiError} from '@aotoji/books/api/errors';
import {deleteUserEndpoint, EXPORT_PATH, exportSummaryEndpoint} from '@aotoji/books/api/userData';

/** The size is an estimate, so progress waits here until the download ends. */
const MAX_PERCENT_IN_PROGRESS = 99;

/** Under the user's directory, so that deleting the account removes it too. */
export function getArchivePath(userId: string): string {
  return `${userId}/export/aotoji-export.zip`;
}

/** Syncs first, because the backend builds the archive. Rejects if that fails. */
export async function downloadArchive(
  {api, user, recordSync, evidenceSync}: UserRuntime,
  onProgress: (percent: number) => void,
): Promise<void> {
  // Evidence goes first: storing a reading makes another change to push.
  await evidenceSync.run();
  await recordSync.run();
  const {estimatedByteCount} = await api.call(exportSummaryEndpoint, undefined);
  onProgress(0);
  await api.downloadFile(EXPORT_PATH, getArchivePath(user.id), byteCount =>
    onProgress(
      Math.min(MAX_PERCENT_IN_PROGRESS, Math.floor((byteCount * 100) / estimatedByteCount)),
    ),
  );
}

function isTokenRevoked({api}: UserRuntime): Promise<boolean> {
  return api.call(userEndpoint, undefined).then(
    () => false,
    (error: unknown) => error instanceof ApiError && error.code === 'unauthorized',
  );
}

/** Deletes the user on the backend, and then on this device. */
export async function deleteUser(runtime: UserRuntime, password: string): Promise<void> {
  try {
    await runtime.api.call(deleteUserEndpoint, {password}, {timeoutMs: SLOW_REQUEST_TIMEOUT_MS});
  } catch (error) {
    const wasResponseLost = error instanceof NetworkError && (await isTokenRevoked(runtime));
    if (!wasResponseLost) throw error;
  }
  await runtime.eraseLocalData();
}
