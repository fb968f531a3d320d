import type {Services} from '@/services/types';
import {decryptToken, type EncryptedToken, encryptToken} from './passwordEncryption';

export const MAX_UNLOCK_ATTEMPT_COUNT = 10;
/** For items that need no biometrics, and so show no prompt. */
const NO_PROMPT = {title: '', cancel: ''};

type FallbackItem = EncryptedToken & {failureCount: number};

/**
 * Keeps the session token in the keychain. A protected token is stored twice: guarded by
 * biometrics, and encrypted under the password, so that either releases it without the backend.
 */
export function createTokenStorage({
  keychain,
  fallbackKeychain,
  createId,
}: Pick<Services, 'keychain' | 'fallbackKeychain' | 'createId'>) {
  function saveFallbackItem(item: FallbackItem): Promise<void> {
    return fallbackKeychain.saveSecret(JSON.stringify(item), {requiresBiometrics: false});
  }

  async function saveToken(token: string): Promise<void> {
    await keychain.saveSecret(token, {requiresBiometrics: false});
    await fallbackKeychain.clearSecret();
  }

  async function setFallbackPassword(token: string, password: string): Promise<void> {
    await saveFallbackItem({...(await encryptToken(token, password, createId())), failureCount: 0});
  }

  async function protectToken(token: string, password: string): Promise<void> {
    try {
      await setFallbackPassword(token, password);
      await keychain.saveSecret(token, {requiresBiometrics: true});
    } catch (error) {
      // The keychain deletes the old item before it adds the new one.
      await saveToken(token);
      throw error;
    }
  }

  /** `token` is null if the password is wrong or no attempts were left. */
  async function readTokenWithPassword(
    password: string,
  ): Promise<{token: string | null; canRetry: boolean}> {
    const secret = await fallbackKeychain.readSecret(NO_PROMPT);
    const item = secret ? (JSON.parse(secret) as FallbackItem) : null;
    if (!item || item.failureCount >= MAX_UNLOCK_ATTEMPT_COUNT)
      return {token: null, canRetry: false};
    // Counted before the check, so that closing the app cannot undo an attempt.
    const failureCount = item.failureCount + 1;
    await saveFallbackItem({...item, failureCount});
    const token = await decryptToken(item, password);
    if (token) await saveFallbackItem({...item, failureCount: 0});
    return {token, canRetry: failureCount < MAX_UNLOCK_ATTEMPT_COUNT};
  }

  async function clearToken(): Promise<void> {
    await Promise.all([keychain.clearSecret(), fallbackKeychain.clearSecret()]);
  }

  return {saveToken, protectToken, setFallbackPassword, readTokenWithPassword, clearToken};
}
