import { createContext, use, useSyncExternalStore } from 'react';
import type { ContactsSync, ContactsSyncStatus } from '@/sync/contacts-sync';

export const ContactsSyncContext = createContext<ContactsSync | undefined>(undefined);

/** Undefined in a build that cannot write contact groups. */
export function useContactsSync(): ContactsSync | undefined {
  return use(ContactsSyncContext);
}

export function useContactsSyncStatus({ status }: ContactsSync): ContactsSyncStatus {
  return useSyncExternalStore(status.subscribe, status.getValue);
}
