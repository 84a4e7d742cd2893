import { getCountryForTimezone } from 'countries-and-timezones';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { CellError, type Cell } from './cell.js';

/**
 * Returns a phone number as it was typed. A workbook drops the leading zero of a number cell, so
 * it is restored where national numbers have one in the country of `timeZone`.
 */
export function parsePhone(cell: Cell, timeZone: string): string {
  const text = String(cell);
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) {
    throw new CellError('has lost digits. Format the column as text and type the number again.');
  }
  if (typeof cell === 'string') return text;

  const country = getCountryForTimezone(timeZone)?.id;
  if (!country || !isSupportedCountry(country)) return text;
  const phoneNumber = parsePhoneNumberFromString(text, country);
  const hasLeadingZero = phoneNumber?.isPossible() && /^\(?0/.test(phoneNumber.formatNational());
  return phoneNumber && hasLeadingZero ? `0${phoneNumber.nationalNumber}` : text;
}
