import {createContext, use} from 'react';

export const SignOutContext = createContext<(() => Promise<void>) | null>(null);

/** Ends the session without asking. Unsynced work stays on the device for the next sign-in. */
export function useSignOut(): () => Promise<void> {
  const signOut = use(SignOutContext);
  if (!signOut) throw new Error('useSignOut must be called inside <AuthGate>');
  return signOut;
}
