import {useSessionManager} from './useSession';

/** Ends the session without asking. Unsynced work stays on the device for the next sign-in. */
export function useSignOut(): () => Promise<void> {
  return useSessionManager().signOut;
}
