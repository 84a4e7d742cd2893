import { FakePhoneContacts } from '@dev/services/fake-phone-contacts';
import { createTestClient, TEST_ORG_ID } from '@test/factories';
import { createSyncedDevice } from '@test/sync-fixture';
import { ContactsSync } from './contacts-sync';
import { draftUpdate } from './mutation-drafts';

const client = createTestClient({ name: 'Léa Martin', phone: '06 39 98 12 34', notes: 'Private' });

async function enableContactsSync(clients, contacts = new FakePhoneContacts()) {
  const { server, device } = await createSyncedDevice({ client: clients });
  const contactsSync = new ContactsSync(device.workspace, contacts);
  await contactsSync.setEnabled(true);
  await contactsSync.requestSync();
  return {
    server,
    device,
    contacts,
    contactsSync,
    listContacts: () => [...contacts.group.values()],
  };
}

describe('ContactsSync', () => {
  it('copies existing clients without their notes', async () => {
    const { listContacts } = await enableContactsSync([client]);

    expect(listContacts()).toEqual([
      { name: 'Léa Martin', company: null, phone: '06 39 98 12 34', email: null },
    ]);
  });

  it('keeps one contact with one number when the number changes twice', async () => {
    const { device, contactsSync, listContacts } = await enableContactsSync([client]);

    for (const phone of ['06 39 98 00 01', '06 39 98 00 02']) {
      await device.save(draftUpdate('client', client, { phone }));
      await contactsSync.requestSync();
    }

    expect(listContacts()).toMatchObject([{ phone: '06 39 98 00 02' }]);
  });

  it("writes a colleague's change after a pull", async () => {
    const { server, device, contactsSync, listContacts } = await enableContactsSync([client]);
    server.database.setRecord(TEST_ORG_ID, 'client', client.id, { ...client, name: 'Léa Roux' });

    await device.sync();
    await contactsSync.requestSync();

    expect(listContacts()).toMatchObject([{ name: 'Léa Roux' }]);
  });

  it("matches the group's contacts again after a reinstall", async () => {
    const partner = createTestClient({ name: 'Hugo Martin', phone: client.phone });
    const { contacts } = await enableContactsSync([client, partner]);
    const contactsBefore = new Map(contacts.group);

    await enableContactsSync([partner, client], contacts);

    expect(contacts.group).toEqual(contactsBefore);
  });

  it('matches a client whose name changed before the reinstall by phone number', async () => {
    const { contacts } = await enableContactsSync([client]);

    const { listContacts } = await enableContactsSync([{ ...client, name: 'Léa Roux' }], contacts);

    expect(listContacts()).toMatchObject([{ name: 'Léa Roux' }]);
  });

  it('creates a contact that was deleted on the phone again at the next save', async () => {
    const { contacts, contactsSync, listContacts } = await enableContactsSync([client]);
    contacts.group.clear();

    await contactsSync.requestSync(client.id);

    expect(listContacts()).toMatchObject([{ name: 'Léa Martin' }]);
  });

  it('writes the other clients when the phone refuses one contact', async () => {
    const contacts = new FakePhoneContacts();
    const clients = [client, createTestClient({ name: 'Tom Fischer' })];
    jest.spyOn(contacts, 'createContact').mockRejectedValueOnce(new Error('Save failed'));

    const { contactsSync, listContacts } = await enableContactsSync(clients, contacts);

    expect(listContacts()).toHaveLength(1);
    expect(contactsSync.status.getValue()).toEqual({ state: 'failed' });
  });

  it('turns itself off when permission is withdrawn', async () => {
    const { device, contacts, contactsSync } = await enableContactsSync([client]);
    contacts.isPermitted = false;

    await contactsSync.requestSync(client.id);

    expect(device.state.deviceSettings.contactsSyncEnabled).toBe(false);
    expect(contactsSync.status.getValue()).toEqual({ state: 'permissionDenied' });
  });
});
