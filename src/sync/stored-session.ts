import type { Session } from '@/services/api/generated';
import type { SecureStore } from '@/services/device/secure-store';
import { parseStoredJson } from './stored-json';

const SESSION_KEY = 'session-v1';

export async function readStoredSession(secureStore: SecureStore): Promise<Session | undefined> {
  const value = await secureStore.read(SESSION_KEY);
  return value === null ? undefined : parseStoredJson<Session>(value);
}

export function writeStoredSession(secureStore: SecureStore, session: Session): Promise<void> {
  return secureStore.write(SESSION_KEY, JSON.stringify(session));
}

export function removeStoredSession(secureStore: SecureStore): Promise<void> {
  return secureStore.remove(SESSION_KEY);
}
