import type { ClientRecord } from '@/services/api/generated';

type ContactDetails = Pick<ClientRecord, 'phone' | 'email'>;

const MIN_NATIONAL_DIGIT_COUNT = 7;
const MAX_COUNTRY_CODE_LENGTH = 3;

/** Keeps the digits, without the trunk or international prefix: `0`, `00` or `(0)`. */
function normalisePhone(phone: string | null): string {
  return (phone ?? '').replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
}

function isInternationalFormOf(internationalDigits: string, nationalDigits: string): boolean {
  return (
    nationalDigits.length >= MIN_NATIONAL_DIGIT_COUNT &&
    internationalDigits.length - nationalDigits.length <= MAX_COUNTRY_CODE_LENGTH &&
    internationalDigits.endsWith(nationalDigits)
  );
}

/** Finds the clients with the same e-mail address or phone number, however it was written. */
export function findMatchingClients(
  clients: ClientRecord[],
  contact: ContactDetails,
): ClientRecord[] {
  const email = contact.email?.toLowerCase();
  const digits = normalisePhone(contact.phone);
  return clients.filter((client) => {
    if (email && client.email?.toLowerCase() === email) return true;
    const clientDigits = normalisePhone(client.phone);
    return (
      isInternationalFormOf(digits, clientDigits) || isInternationalFormOf(clientDigits, digits)
    );
  });
}
