/** Includes the Unicode hyphens and dashes that phones and word processors insert. */
const PHONE_NUMBER_PATTERN = /(\(?\+)?[\d(][\d\s().\u2010-\u2015-]*/;

/** Keeps the digits of the first number in `phone`, so that no dialler code can be injected. */
export function createPhoneUrl(phone: string): string {
  const text = phone
    // `+44 (0)20` marks a digit that is dialled only from inside the country.
    .replace(/(\+\d+\)?)\s*\(0\)/, '$1')
    // A slash after at most 6 digits ends an area code, as in `030/123456`, and not a number.
    .replace(/^([^\d/]*(?:\d[^\d/]*){1,6})\//, '$1');
  const number = PHONE_NUMBER_PATTERN.exec(text)?.[0] ?? '';
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

export function createEmailUrl(email: string, message?: { subject: string; body: string }): string {
  const url = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
  if (!message) return url;
  return `${url}?subject=${encodeURIComponent(message.subject)}&body=${encodeURIComponent(message.body)}`;
}

export function createMapsUrl(destination: string, platform: string): string {
  const query = encodeURIComponent(destination);
  return platform === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?daddr=${query}`;
}
