import {NetworkError, SLOW_REQUEST_TIMEOUT_MS} from '@/api/client';
import type {UserRuntime} from '@/store/userRuntime';
import {deletedUsersEndpoint, deleteUserEndpoint} from '@aotoji/books/api/userData';

/** Resolves only once the backend has confirmed the deletion. */
export async function deleteUser({api, user}: UserRuntime, password: string): Promise<void> {
  try {
    await api.call(deleteUserEndpoint, {password}, {timeoutMs: SLOW_REQUEST_TIMEOUT_MS});
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    // The request may have been processed and only its response lost.
    const {deletedUserIds} = await api.call(deletedUsersEndpoint, {userIds: [user.id]});
    if (!deletedUserIds.includes(user.id)) throw error;
  }
}
