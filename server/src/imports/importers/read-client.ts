import { clientValuesSchema, type ClientValues } from '../../clients/clients.schemas.js';
import { foldCell, type Cell } from '../cells/cell.js';
import { parsePhone } from '../cells/parse-phone.js';
import type { RowReader } from './row-reader.js';

/** The fields that a client file and an event file share. */
export type ContactField = 'name' | 'firstName' | 'lastName' | 'company' | 'phone' | 'email';

const GOOGLE_VALUE_SEPARATOR = ' ::: ';
const EMAIL_SEPARATOR_PATTERN = / ::: |[,;\n]/;

export const CONTACT_HEADERS = {
  firstName: ['First name', 'Given name', 'Forename', 'Prénom', 'Middle name', 'Deuxième prénom'],
  lastName: ['Last name', 'Family name', 'Surname', 'Nom de famille'],
  company: [
    'Company',
    'Company name',
    'Organization name',
    'Organisation name',
    'Organization',
    'Organisation',
    'Business',
    'Société',
    'Entreprise',
    'Raison sociale',
  ],
  phone: [
    'Mobile phone',
    'Mobile',
    'Mobile number',
    'Cell',
    'Cell phone',
    'Portable',
    'Tél. mobile',
    'Téléphone mobile',
    'Téléphone portable',
    'Phone',
    'Phone number',
    'Téléphone',
    'Telephone number',
    'Tél',
    'Numéro de téléphone',
    'N° de téléphone',
    'Primary phone',
    'Business phone',
    'Work phone',
    'Home phone',
    'Other phone',
  ],
  email: [
    'E-mail',
    'E-mail address',
    'Mail',
    'Courriel',
    'Adresse e-mail',
    'Adresse mail',
    'Adresse de messagerie',
  ],
};

/** `Nom` is a last name beside `Prénom`, while `Name` may repeat the first name. */
function readName(row: RowReader<ContactField>): string {
  const name = row.readText('name');
  const firstNames = row.getFilledCells('firstName').map(({ cell }) => String(cell));
  const lastName = row.readText('lastName');
  const isFullName =
    lastName || ` ${foldCell(name)} `.includes(` ${foldCell(firstNames[0] ?? '')} `);
  if (name && isFullName) return name;
  return [...firstNames, lastName || name].join(' ').trim();
}

function splitValues(texts: string[], separator: string | RegExp): string[] {
  const values = texts.flatMap((text) => text.split(separator)).map((value) => value.trim());
  return [...new Set(values.filter(Boolean))];
}

/** Parses the field's first cell, and returns it followed by the other cells' text. */
function readTexts(
  row: RowReader<ContactField>,
  field: ContactField,
  parse: (cell: Cell) => string = String,
): string[] {
  const otherCells = row.getFilledCells(field).slice(1);
  return [row.readValue(field, parse) ?? '', ...otherCells.map(({ cell }) => String(cell))];
}

/** A client has one phone number and one e-mail address; any others are appended to `notes`. */
export function readClient(
  row: RowReader<ContactField>,
  timeZone: string,
  notes = '',
): ClientValues | undefined {
  const company = row.readText('company');
  const [phone, ...otherPhones] = splitValues(
    readTexts(row, 'phone', (cell) => parsePhone(cell, timeZone)),
    GOOGLE_VALUE_SEPARATOR,
  );
  const [email, ...otherEmails] = splitValues(readTexts(row, 'email'), EMAIL_SEPARATOR_PATTERN);
  const noteLines = [
    notes,
    ...otherPhones.map((otherPhone) => `Other phone: ${otherPhone}`),
    ...otherEmails.map((otherEmail) => `Other e-mail: ${otherEmail}`),
  ];

  const name = readName(row) || company;
  if (!name) {
    row.addError(row.hasColumn('name') ? 'name' : 'firstName', "The client's name is missing.");
    return undefined;
  }
  return row.validate(clientValuesSchema, {
    name,
    company: company || null,
    phone,
    email,
    notes: noteLines.join('\n'),
  });
}
