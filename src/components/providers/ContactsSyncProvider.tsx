import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { ContactsSyncContext } from '@/hooks/useContactsSync';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import { selectTable } from '@/store/record-selectors';
import { ContactsSync } from '@/sync/contacts-sync';

/** Syncs the phone's contacts whenever the clients change, by an edit here or by a pull. */
export function ContactsSyncProvider({ children }: PropsWithChildren) {
  const { phoneContacts } = useServices();
  const workspace = useWorkspace();
  const contactsSync = useMemo(
    () => phoneContacts && new ContactsSync(workspace, phoneContacts),
    [workspace, phoneContacts],
  );
  const syncedTable = useAppSelector(
    (state) => state.deviceSettings.contactsSyncEnabled && selectTable(state, 'client'),
  );

  useEffect(() => {
    if (syncedTable) void contactsSync?.requestSync();
  }, [contactsSync, syncedTable]);

  return <ContactsSyncContext value={contactsSync}>{children}</ContactsSyncContext>;
}
