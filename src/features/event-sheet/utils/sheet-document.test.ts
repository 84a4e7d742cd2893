import { createFormatter } from '@/utils/formatter';
import {
  createItemAssignment,
  createTestItem,
  createTestSubRental,
} from '@test/equipment-factories';
import {
  createTestClient,
  createTestEvent,
  createTestMusicEntry,
  createTestRecord,
  createTestRunStep,
  createTestState,
  TEST_ORG_ID,
  TEST_REGION,
} from '@test/factories';
import { createSheetDocument } from './sheet-document';

const SHARE_PAGE_FIELDS = [
  'organisation name',
  'title',
  'venue name',
  'venue address',
  'music note',
  'step label',
  'step note',
  'track title',
  'track artist',
];
const CREW_FIELDS = [
  'internal notes',
  'client name',
  'client company',
  'client phone',
  'client email',
  'member name',
  'item name',
  'item category',
  'supplier',
  'sub-rental description',
];

/** Creates the sheet of an event in which each text field holds `getText(fieldName)`. */
function createFullSheet(
  audience,
  getText = (fieldName) => `[${fieldName}]`,
  region = TEST_REGION,
) {
  const client = createTestClient({
    name: getText('client name'),
    company: getText('client company'),
    phone: getText('client phone'),
    email: getText('client email'),
  });
  const membership = createTestRecord({ userId: 'member', displayName: getText('member name') });
  const event = createTestEvent({
    clientId: client.id,
    assignedUserIds: [membership.userId],
    date: '2027-06-12',
    fee: '7777.00',
    title: getText('title'),
    venueName: getText('venue name'),
    venueAddress: getText('venue address'),
    internalNotes: getText('internal notes'),
    musicNote: getText('music note'),
  });
  const eventId = event.id;
  const item = createTestItem({ name: getText('item name'), category: getText('item category') });
  const state = createTestState({
    organisation: [{ id: TEST_ORG_ID, name: getText('organisation name') }],
    membership: [membership],
    client: [client],
    event: [event],
    runStep: [
      createTestRunStep({ eventId, label: getText('step label'), note: getText('step note') }),
    ],
    musicEntry: [
      createTestMusicEntry({
        eventId,
        title: getText('track title'),
        artist: getText('track artist'),
      }),
    ],
    equipmentItem: [item],
    assignment: [createItemAssignment(event, item)],
    subRental: [
      createTestSubRental(event, {
        supplier: getText('supplier'),
        description: getText('sub-rental description'),
        supplierCost: '777.00',
        clientPrice: '777.00',
      }),
    ],
  });
  return createSheetDocument(state, event, audience, createFormatter(region, 'EUR'));
}

function listPrintedFields(html) {
  return [...SHARE_PAGE_FIELDS, ...CREW_FIELDS].filter((field) => html.includes(`[${field}]`));
}

describe('createSheetDocument', () => {
  it('prints contacts, venue, running order, music and packing list for the crew', () => {
    const { html } = createFullSheet('crew');

    expect(listPrintedFields(html)).toEqual([...SHARE_PAGE_FIELDS, ...CREW_FIELDS]);
  });

  it("prints only the share page's fields for the client", () => {
    const { html } = createFullSheet('client');

    expect(listPrintedFields(html)).toEqual(SHARE_PAGE_FIELDS);
  });

  it.each(['crew', 'client'])('prints no amount for the %s', (audience) => {
    expect(createFullSheet(audience).html).not.toContain('777');
  });

  it('escapes markup in every field', () => {
    const { html } = createFullSheet('crew', () => '<img src=x>');

    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img');
  });

  it('leaves template syntax in a field as text', () => {
    const { html } = createFullSheet('client', () => '{{schedule}}');

    expect(html).toContain('<h1>{{schedule}}</h1>');
  });

  it('omits the sections that have no content', () => {
    const event = createTestEvent();
    const formatter = createFormatter(TEST_REGION, 'EUR');

    const { html } = createSheetDocument(
      createTestState({ event: [event] }),
      event,
      'crew',
      formatter,
    );

    expect(html).not.toContain('<h2>');
  });

  it("marks the crew's file in its name", () => {
    expect(createFullSheet('crew', () => 'Gala').fileName).toBe('Gala 2027-06-12 (crew).pdf');
  });

  it.each([
    ['en-US', 'letter'],
    ['fr-FR', 'a4'],
  ])('prints for %s on %s paper', (languageTag, paperSize) => {
    const sheet = createFullSheet('crew', undefined, { ...TEST_REGION, languageTag });

    expect(sheet.paperSize).toBe(paperSize);
  });
});
