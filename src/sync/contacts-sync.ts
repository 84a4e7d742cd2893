import { sha256 } from 'js-sha256';
import type { ClientRecord } from '@/services/api/generated';
import type { ContactDetails, PhoneContacts } from '@/services/device/phone-contacts';
import { selectRecords } from '@/store/record-selectors';
import { memoiseByObject } from '@/utils/collections';
import { ObservableValue } from '@/utils/observable-value';
import { matchContacts } from './contact-matching';
import { RetryingTask } from './retrying-task';
import type { ScopedStorage } from './scoped-storage';
import { parseStoredJson } from './stored-json';
import type { Workspace } from './workspace';

const LINKS_SCOPE = 'contact-links-v1';

/** Stored on the phone only: on a colleague's phone the id would be a stranger's. */
interface ContactLink {
  deviceContactId: string;
  /** Of the details that were last written. */
  fingerprint: string;
}

export type ContactsSyncStatus =
  | { state: 'idle' | 'permissionDenied' | 'failed' }
  | { state: 'syncing'; doneCount: number; totalCount: number };

function getContactDetails({ name, company, phone, email }: ClientRecord): ContactDetails {
  return { name, company, phone, email };
}

const getFingerprint = memoiseByObject((client: ClientRecord) =>
  sha256(JSON.stringify(getContactDetails(client))),
);

/** Copies clients into the phone's "Cuebook" group. It never changes a contact outside it. */
export class ContactsSync {
  readonly status = new ObservableValue<ContactsSyncStatus>({ state: 'idle' });
  private readonly storage: ScopedStorage;
  private readonly task: RetryingTask;
  private readonly savedClientIds = new Set<string>();
  private links: Promise<Map<string, ContactLink>> | undefined;

  constructor(
    private readonly workspace: Workspace,
    private readonly contacts: PhoneContacts,
  ) {
    this.storage = workspace.storage.createScope(LINKS_SCOPE);
    this.task = new RetryingTask(
      () =>
        this.writeChangedClients().catch((error: unknown) => {
          this.status.setValue({ state: 'failed' });
          throw error;
        }),
      workspace.signal,
    );
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    const isDenied = isEnabled && !(await this.contacts.requestPermission());
    this.status.setValue({ state: isDenied ? 'permissionDenied' : 'idle' });
    await this.workspace.updateDeviceSettings({
      contactsSyncEnabled: isEnabled && !isDenied,
      contactsOffer: 'answered',
    });
  }

  /** `savedClientId` is written even if unchanged, in case its contact was deleted on the phone. */
  requestSync(savedClientId?: string): Promise<void> {
    if (savedClientId) this.savedClientIds.add(savedClientId);
    return this.task.requestRun();
  }

  /** Returns the id of the client's contact, if it is still in the group. */
  async findContactId(clientId: string): Promise<string | undefined> {
    const link = (await this.getLinks()).get(clientId);
    if (!link || !(await this.contacts.hasPermission())) return undefined;
    return (await this.contacts.listContactIds()).find((id) => id === link.deviceContactId);
  }

  deleteContact(contactId: string): Promise<void> {
    return this.contacts.deleteContact(contactId);
  }

  private isEnabled(): boolean {
    return (
      this.workspace.store.getState().deviceSettings.contactsSyncEnabled &&
      !this.workspace.signal.aborted
    );
  }

  private getLinks(): Promise<Map<string, ContactLink>> {
    return (this.links ??= this.readLinks());
  }

  /** A client whose link is corrupt is matched with its contact again. */
  private async readLinks(): Promise<Map<string, ContactLink>> {
    const links = new Map<string, ContactLink>();
    for (const [clientId, json] of await this.storage.readAll()) {
      const link = parseStoredJson<ContactLink>(json);
      if (link) links.set(clientId, link);
    }
    return links;
  }

  private async writeChangedClients(): Promise<void> {
    if (!this.isEnabled()) return;
    const links = await this.getLinks();
    const changedClients = selectRecords(this.workspace.store.getState(), 'client').filter(
      (client) =>
        this.savedClientIds.has(client.id) ||
        links.get(client.id)?.fingerprint !== getFingerprint(client),
    );
    if (changedClients.length === 0) return;

    if (!(await this.contacts.hasPermission())) {
      this.status.setValue({ state: 'permissionDenied' });
      // The offer puts the switch and the reason on the client's screen, where they are seen.
      return this.workspace.updateDeviceSettings({
        contactsSyncEnabled: false,
        contactsOffer: 'shown',
      });
    }

    const contactIds = await this.findExistingContactIds(changedClients, links);
    const errors: unknown[] = [];
    for (const [doneCount, client] of changedClients.entries()) {
      if (!this.isEnabled()) break;
      this.status.setValue({ state: 'syncing', doneCount, totalCount: changedClients.length });
      try {
        const link = await this.writeContact(client, contactIds.get(client.id));
        links.set(client.id, link);
        this.savedClientIds.delete(client.id);
        await this.storage.write([[client.id, JSON.stringify(link)]]);
      } catch (error) {
        // A contact that the phone refuses must not block the clients after it.
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
    this.status.setValue({ state: 'idle' });
  }

  /** Follows each client's link, or else matches it with a contact that has none, as after a reinstall. */
  private async findExistingContactIds(
    clients: ClientRecord[],
    links: Map<string, ContactLink>,
  ): Promise<Map<string, string>> {
    const groupContactIds = new Set(await this.contacts.listContactIds());
    const linkedContactIds = new Map(
      [...links]
        .map(([clientId, link]) => [clientId, link.deviceContactId] as const)
        .filter(([, contactId]) => groupContactIds.has(contactId)),
    );
    const unlinkedClients = clients.filter((client) => !linkedContactIds.has(client.id));
    if (unlinkedClients.length === 0) return linkedContactIds;

    for (const contactId of linkedContactIds.values()) groupContactIds.delete(contactId);
    const unlinkedContacts = new Map<string, ContactDetails>();
    for (const contactId of groupContactIds)
      unlinkedContacts.set(contactId, await this.contacts.readContact(contactId));
    return new Map([...linkedContactIds, ...matchContacts(unlinkedClients, unlinkedContacts)]);
  }

  private async writeContact(
    client: ClientRecord,
    existingContactId: string | undefined,
  ): Promise<ContactLink> {
    const details = getContactDetails(client);
    if (existingContactId) await this.contacts.updateContact(existingContactId, details);
    const deviceContactId = existingContactId ?? (await this.contacts.createContact(details));
    return { deviceContactId, fingerprint: getFingerprint(client) };
  }
}
