import { randomUUID } from 'node:crypto';
import type { ImportRecord } from '../imports.schemas.js';
import { ClientDirectory } from './client-directory.js';
import { createRepeatDetector } from './duplicate-filters.js';
import { NOTES_HEADERS, type Importer } from './importer.js';
import { iterateInBatches } from './iterate-in-batches.js';
import { CONTACT_HEADERS, readClient, type ContactField } from './read-client.js';

export const clientImporter: Importer<ContactField | 'notes'> = {
  sheetNames: ['Clients', 'Contacts', 'Customers'],
  fields: {
    name: {
      label: 'Name',
      headers: [
        'Full name',
        'Client name',
        'Contact name',
        'Customer name',
        'Display name',
        'Nom complet',
        'Nom du client',
        'Nom et prénom',
        'Nom',
        'Client',
        'Customer',
        'Contact',
      ],
    },
    firstName: {
      label: 'First name',
      headers: CONTACT_HEADERS.firstName,
      acceptsSeveralColumns: true,
    },
    lastName: { label: 'Last name', headers: CONTACT_HEADERS.lastName },
    company: { label: 'Company', headers: CONTACT_HEADERS.company },
    phone: { label: 'Phone', headers: CONTACT_HEADERS.phone, acceptsSeveralColumns: true },
    email: { label: 'E-mail', headers: CONTACT_HEADERS.email, acceptsSeveralColumns: true },
    notes: { label: 'Notes', headers: NOTES_HEADERS, acceptsSeveralColumns: true },
  },
  requiredFields: [{ anyOf: ['name', 'firstName', 'lastName', 'company'], description: 'name' }],

  async readRecords(rows, context) {
    const directory = await ClientDirectory.load(context);
    const isRepeat = createRepeatDetector();
    const records: ImportRecord[] = [];

    for await (const row of iterateInBatches(rows)) {
      const values = readClient(row, context.timeZone, row.readNotes('notes'));
      if (!values || isRepeat(values)) continue;
      const [storedClient] = directory.findMatches(values);
      if (storedClient) {
        directory.fillMissingDetails(storedClient, values);
      } else {
        records.push({ row: row.rowNumber, entityType: 'client', entityId: randomUUID(), values });
      }
    }
    return { records, clientUpdates: directory.listUpdates() };
  },
};
