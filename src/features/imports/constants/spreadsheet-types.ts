import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export const SPREADSHEET_ENTITY_TYPES = ['event', 'client', 'equipmentItem'] as const;

export type SpreadsheetEntityType = (typeof SPREADSHEET_ENTITY_TYPES)[number];

export interface SpreadsheetType {
  title: string;
  description: string;
  /** What one record is called, as in "3 events". */
  recordName: string;
  icon: IconName;
  tone: Tone;
  listHref: string;
  introduction: string;
  /** A header and two rows. */
  exampleRows: string[][];
}

export const SPREADSHEET_TYPES: Record<SpreadsheetEntityType, SpreadsheetType> = {
  event: {
    title: 'Events',
    description: 'Past and future bookings',
    recordName: 'event',
    icon: 'musical-notes-outline',
    tone: 'info',
    listHref: '/events',
    introduction:
      'Each row needs a date and a client. Titles, times, venues, fees and deposits come along too.',
    exampleRows: [
      ['Date', 'Client', 'Fee'],
      ['12 Jun 27', 'Léa Martin', '1200'],
      ['17 Jun 27', 'Tom Roy', '950'],
    ],
  },
  client: {
    title: 'Clients',
    description: 'Also from Google Contacts or Outlook',
    recordName: 'client',
    icon: 'people-outline',
    tone: 'accent',
    listHref: '/clients',
    introduction:
      'Each row needs a name. Exports from Google Contacts and Outlook work as they are.',
    exampleRows: [
      ['Name', 'Phone'],
      ['Léa Martin', '06 39 98 12 34'],
      ['Tom Fischer', '07700 900123'],
    ],
  },
  equipmentItem: {
    title: 'Equipment',
    description: 'Items, quantities and serial numbers',
    recordName: 'item',
    icon: 'cube-outline',
    tone: 'warning',
    listHref: '/inventory',
    introduction:
      'Each row needs a name. Categories, quantities and serial numbers come along too.',
    exampleRows: [
      ['Item', 'Category', 'Quantity'],
      ['Subwoofer', 'Sound', '2'],
      ['Uplight', 'Lighting', '12'],
    ],
  },
};
