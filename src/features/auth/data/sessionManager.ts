import {createApiClient} from '@/api/client';
import type {BiometricsKind, Services} from '@/services/types';
import {eraseUserData} from '@/store/userRuntime';
import {logoutEndpoint, type Session, setBiometricsEndpoint} from '@aotoji/books/api/auth';
import {ApiError} from '@aotoji/books/api/errors';
import {deletedUsersEndpoint} from '@aotoji/books/api/userData';
import {t} from 'i18next';
import {createStore} from 'zustand/vanilla';
import {type DeviceSignIn, readDeviceSignIn, saveDeviceSignIn} from './deviceSignIn';
import {addStoredUserId, listStoredUserIds, removeStoredUserId} from './storedUserIds';
import {createTokenStorage} from './tokenStorage';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'locked' | 'unlocked';
  /** Stays set while locked after time in the background, so that screens keep their input. */
  session: Session | null;
  deviceSignIn: DeviceSignIn | null;
  biometricsKind: BiometricsKind | null;
  /** Held from a sign-in until the offer of biometric unlock is answered. */
  offerPassword: string | null;
  signOutReason: 'sessionExpired' | 'tooManyAttempts' | 'accountDeleted' | null;
}

/** For best-effort work, whose failure must not stop a sign-out or an unlock. */
function ignoreFailure(operation: Promise<unknown>): void {
  operation.catch(() => undefined);
}

function getPrompt() {
  return {title: t('auth.biometrics.prompt'), cancel: t('common.cancel')};
}

/** Who is signed in on this device, and whether the app is locked. */
export function createSessionManager(services: Services) {
  const {apiBaseUrl, files, keychain, biometrics} = services;
  const tokenStorage = createTokenStorage(services);
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    session: null,
    deviceSignIn: null,
    biometricsKind: null,
    offerPassword: null,
    signOutReason: null,
  }));
  // The system deletes the item when a face or fingerprint is added. The password restores it.
  let isBiometricItemMissing = false;

  function createSessionApi() {
    return createApiClient({baseUrl: apiBaseUrl, files, token: store.getState().session?.token});
  }

  async function updateDeviceSignIn(fields: Partial<DeviceSignIn>): Promise<void> {
    store.setState(({deviceSignIn}) => ({
      deviceSignIn: deviceSignIn && {...deviceSignIn, ...fields},
    }));
    await saveDeviceSignIn(store.getState().deviceSignIn);
  }

  function unlockSession(token: string): void {
    const {session, deviceSignIn} = store.getState();
    if (deviceSignIn?.isSignedIn)
      store.setState({status: 'unlocked', session: session ?? {token, user: deviceSignIn.user}});
  }

  async function restoreSession(): Promise<void> {
    const [deviceSignIn, biometricsKind] = await Promise.all([
      readDeviceSignIn(),
      biometrics.getAvailableKind(),
    ]);
    store.setState({deviceSignIn, biometricsKind});
    // Storage written by version 0.1.0 names its last user only here.
    if (deviceSignIn) ignoreFailure(addStoredUserId(deviceSignIn.user.id));
    if (!deviceSignIn?.isSignedIn) return store.setState({status: 'signedOut'});
    if (deviceSignIn.biometricsChoice === 'enabled') return store.setState({status: 'locked'});
    // An item restored from another device's backup cannot be decrypted.
    const token = await keychain.readSecret(getPrompt()).catch(() => null);
    if (token) unlockSession(token);
    else await endSession('sessionExpired');
  }

  async function startSession(session: Session, password: string): Promise<void> {
    const {deviceSignIn: previous, biometricsKind} = store.getState();
    const hasDeclined =
      previous?.user.id === session.user.id && previous.biometricsChoice === 'declined';
    const biometricsChoice = hasDeclined ? 'declined' : 'undecided';
    const deviceSignIn = {user: session.user, isSignedIn: true, biometricsChoice} as const;
    await addStoredUserId(session.user.id);
    await tokenStorage.saveToken(session.token);
    await saveDeviceSignIn(deviceSignIn);
    const offerPassword = biometricsKind && !hasDeclined ? password : null;
    store.setState({status: 'unlocked', session, deviceSignIn, offerPassword});
  }

  /** Leaves the user's books on the device, unsynced work included. */
  async function endSession(signOutReason: SessionState['signOutReason']): Promise<void> {
    store.setState({status: 'signedOut', session: null, signOutReason});
    await Promise.all([updateDeviceSignIn({isSignedIn: false}), tokenStorage.clearToken()]);
  }

  function signOut(): Promise<void> {
    if (store.getState().session) ignoreFailure(createSessionApi().call(logoutEndpoint, {}));
    return endSession(null);
  }

  /** Removes everything of a deleted user. The id goes last, so an interrupted run is repeated. */
  async function eraseUser(userId: string): Promise<void> {
    if (store.getState().deviceSignIn?.user.id === userId) {
      store.setState({deviceSignIn: null});
      await endSession('accountDeleted');
    }
    await eraseUserData(services, userId);
    await removeStoredUserId(userId);
  }

  /** Erases the signed-out users that the backend reports as deleted. */
  async function eraseDeletedUsers(): Promise<void> {
    const userIds = (await listStoredUserIds()).filter(
      id => id !== store.getState().session?.user.id,
    );
    if (userIds.length === 0) return;
    const {deletedUserIds} = await createSessionApi().call(deletedUsersEndpoint, {userIds});
    for (const userId of userIds.filter(id => deletedUserIds.includes(id))) await eraseUser(userId);
  }

  async function refreshBiometricsKind(): Promise<void> {
    store.setState({biometricsKind: await biometrics.getAvailableKind()});
  }

  /** Resolves to false if the biometric check fails. */
  async function enableBiometrics(password: string): Promise<boolean> {
    const {session} = store.getState();
    if (!session) return false;
    // The backend checks the password that will become the fallback.
    await createSessionApi().call(setBiometricsEndpoint, {isEnabled: true, password});
    if (!(await biometrics.authenticate(getPrompt()))) {
      ignoreFailure(createSessionApi().call(setBiometricsEndpoint, {isEnabled: false}));
      return false;
    }
    await tokenStorage.protectToken(session.token, password);
    await updateDeviceSignIn({biometricsChoice: 'enabled'});
    store.setState({offerPassword: null});
    return true;
  }

  async function declineBiometrics(): Promise<void> {
    await updateDeviceSignIn({biometricsChoice: 'declined'});
    store.setState({offerPassword: null});
  }

  async function disableBiometrics(): Promise<void> {
    const {session} = store.getState();
    if (!session) return;
    await declineBiometrics();
    await tokenStorage.saveToken(session.token);
    ignoreFailure(createSessionApi().call(setBiometricsEndpoint, {isEnabled: false}));
  }

  async function updateFallbackPassword(password: string): Promise<void> {
    const {session, deviceSignIn} = store.getState();
    if (session && deviceSignIn?.biometricsChoice === 'enabled')
      await tokenStorage.setFallbackPassword(session.token, password);
  }

  function lockSession(): void {
    store.setState({status: 'locked'});
  }

  /** Stays locked if the check fails or is cancelled. */
  async function unlockWithBiometrics(): Promise<void> {
    const token = await keychain.readSecret(getPrompt()).catch(() => undefined);
    isBiometricItemMissing = token === null;
    if (token) unlockSession(token);
  }

  async function unlockWithPassword(password: string): Promise<void> {
    const {token, canRetry} = await tokenStorage.readTokenWithPassword(password);
    if (token && isBiometricItemMissing)
      ignoreFailure(keychain.saveSecret(token, {requiresBiometrics: true}));
    if (token) return unlockSession(token);
    if (!canRetry) return endSession('tooManyAttempts');
    throw new ApiError('password_incorrect', 'Password does not decrypt the stored token');
  }

  return {
    store,
    restoreSession,
    startSession,
    endSession,
    signOut,
    eraseUser,
    eraseDeletedUsers,
    refreshBiometricsKind,
    enableBiometrics,
    declineBiometrics,
    disableBiometrics,
    updateFallbackPassword,
    lockSession,
    unlockWithBiometrics,
    unlockWithPassword,
  };
}

export type SessionManager = ReturnType<typeof createSessionManager>;
