import type { ClientRecord } from '@/services/api/generated';
import type { ContactDetails } from '@/services/device/phone-contacts';
import { groupByKey } from '@/utils/collections';
import { normaliseText } from '@/utils/search';

const getNameKey = ({ name }: ContactDetails) => normaliseText(name);
const getPhoneKey = ({ phone }: ContactDetails) => phone?.replace(/\D/g, '') ?? '';
const getEmailKey = ({ email }: ContactDetails) => email?.toLowerCase() ?? '';
const getFullKey = (details: ContactDetails) =>
  [getNameKey(details), getPhoneKey(details), getEmailKey(details)].join('\n');

/** From the most to the least certain. */
const MATCH_KEYS = [getFullKey, getPhoneKey, getEmailKey, getNameKey];

/** Pairs clients with existing contacts, each at most once. Returns contact ids by client id. */
export function matchContacts(
  clients: ClientRecord[],
  contactsById: Map<string, ContactDetails>,
): Map<string, string> {
  const contactIdsByClientId = new Map<string, string>();
  const unmatchedContacts = new Map(contactsById);

  for (const getKey of MATCH_KEYS) {
    const contactsByKey = groupByKey([...unmatchedContacts], ([, details]) => getKey(details));
    contactsByKey.delete('');
    for (const client of clients) {
      if (contactIdsByClientId.has(client.id)) continue;
      const [contactId] = contactsByKey.get(getKey(client))?.shift() ?? [];
      if (contactId === undefined) continue;
      contactIdsByClientId.set(client.id, contactId);
      unmatchedContacts.delete(contactId);
    }
  }
  return contactIdsByClientId;
}
