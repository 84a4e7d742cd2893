/** Keeps the digits of the first number in `phone`, so that no dialler code can be injected. */
export function createPhoneUrl(phone: string): string {
  // `+44 (0)20` marks a digit that is dialled only from inside the country.
  const number = /\+?[\d(][\d\s().-]*/.exec(phone.replace(/(\+\d+)\s*\(0\)/, '$1'))?.[0] ?? '';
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
