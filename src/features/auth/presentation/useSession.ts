import {createContext, use} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {SessionManager, SessionState} from '../data/sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager) throw new Error('useSessionManager must be called inside <AuthGate>');
  return sessionManager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

/** "Face ID", "Touch ID" or the generic word. */
export function useBiometricsName(): string {
  const {t} = useTranslation();
  return t(`auth.biometrics.kinds.${useSessionState().biometricsKind ?? 'generic'}`);
}
