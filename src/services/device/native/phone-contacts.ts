import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import type { ContactDetails, PhoneContacts } from '../phone-contacts';
import { getContactGroup } from './contact-group';

// `note` is absent because reading it needs an entitlement on iOS.
const READ_FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

/** With iOS's limited access, the group's contacts may be hidden and would be created again. */
function isFullAccess({ granted, accessPrivileges }: ContactsPermissionResponse): boolean {
  return granted && accessPrivileges !== 'limited';
}

/** Sets every field, so that a patch also clears the ones that became empty. */
function convertToContactRecord({ name, company, phone, email }: ContactDetails) {
  const [givenName = '', ...familyNames] = name.split(' ');
  return {
    givenName,
    familyName: familyNames.join(' '),
    company: company ?? '',
    phones: phone ? [{ label: 'mobile', number: phone }] : [],
    emails: email ? [{ label: 'work', address: email }] : [],
  };
}

/**
 * iOS links contacts of the same name across accounts, and returns them as one under a new id.
 * expo-contacts patches and deletes that unified contact, which includes the user's personal one.
 */
async function isLinkedContact(contactId: string): Promise<boolean> {
  const { id } = await new Contact(contactId).getDetails([ContactField.GIVEN_NAME]);
  return id !== contactId;
}

export function createNativePhoneContacts(): PhoneContacts | undefined {
  const group = getContactGroup();
  if (!group) return undefined;
  return {
    hasPermission: async () => isFullAccess(await getPermissionsAsync()),
    requestPermission: async () => isFullAccess(await requestPermissionsAsync()),
    listContactIds: () => group.listContactIds(),
    async readContact(contactId) {
      const { givenName, familyName, company, phones, emails } = await new Contact(
        contactId,
      ).getDetails(READ_FIELDS);
      return {
        name: [givenName, familyName].filter(Boolean).join(' '),
        company: company || null,
        phone: phones[0]?.number ?? null,
        email: emails[0]?.address ?? null,
      };
    },
    createContact: (details) => group.createContact(convertToContactRecord(details)),
    async updateContact(contactId, details) {
      if (await isLinkedContact(contactId)) return;
      await new Contact(contactId).patch(convertToContactRecord(details));
    },
    async deleteContact(contactId) {
      if (await isLinkedContact(contactId))
        throw new Error(`contactId ${contactId} is linked with a contact outside the group`);
      await new Contact(contactId).delete();
    },
  };
}
