import { requireOptionalNativeModule } from 'expo';
import { Contact, Group, type CreateContactRecord } from 'expo-contacts';
import { Platform } from 'react-native';

const GROUP_NAME = 'Cuebook';

export interface ContactGroup {
  listContactIds(): Promise<string[]>;
  createContact(record: CreateContactRecord): Promise<string>;
}

/** `modules/contact-groups`. expo-contacts has groups only on iOS. */
interface ContactGroupsModule {
  listContactIds(groupName: string): Promise<string[]>;
  createEmptyContact(groupName: string): Promise<string>;
}

async function findIosGroup(): Promise<Group | undefined> {
  for (const group of await Group.getAll()) {
    if ((await group.getName()) === GROUP_NAME) return group;
  }
  return undefined;
}

const iosContactGroup: ContactGroup = {
  async listContactIds() {
    // Without `rawContacts`, a contact that iOS links with another is listed under a different id.
    const contacts = await (await findIosGroup())?.getContacts({ rawContacts: true });
    return contacts?.map((contact) => contact.id) ?? [];
  },
  async createContact(record) {
    const group = (await findIosGroup()) ?? (await Group.create(GROUP_NAME));
    const contact = await Contact.create(record);
    try {
      await group.addContact(contact);
    } catch (error) {
      // Outside the group the contact would never be matched, and each retry would add another.
      await contact.delete();
      throw error;
    }
    return contact.id;
  },
};

function createAndroidContactGroup(module: ContactGroupsModule): ContactGroup {
  return {
    listContactIds: () => module.listContactIds(GROUP_NAME),
    async createContact(record) {
      const contactId = await module.createEmptyContact(GROUP_NAME);
      const contact = new Contact(contactId);
      try {
        await contact.patch(record);
      } catch (error) {
        // An empty contact would never be matched, and each retry would add another.
        await contact.delete();
        throw error;
      }
      return contactId;
    },
  };
}

/** Undefined in Expo Go on Android, which lacks the local module. */
export function getContactGroup(): ContactGroup | undefined {
  if (Platform.OS === 'ios') return iosContactGroup;
  const module = requireOptionalNativeModule<ContactGroupsModule>('ContactGroups');
  return module ? createAndroidContactGroup(module) : undefined;
}
