import { createContext, useSyncExternalStore } from 'react';
import type { SessionManager, SessionState, SignedInState } from '@/sync/session-manager';
import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | undefined>(undefined);

export const SignedInContext = createContext<SignedInState | undefined>(undefined);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'AppProvider');
}

export function useSessionState(): SessionState {
  const { state } = useSessionManager();
  return useSyncExternalStore(state.subscribe, state.getValue);
}

/** The user, token and API client, on the screens that need an organisation. */
export function useSignedInSession(): SignedInState {
  return useRequiredContext(SignedInContext, 'WorkspaceProvider');
}
