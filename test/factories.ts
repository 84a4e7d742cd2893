import { randomUUID } from 'node:crypto';
import { cacheLoaded } from '@/store/cache-slice';
import { TableEditor } from '@/store/record-tables';
import { createStore } from '@/store/store';

export const TEST_ORG_ID = '11111111-1111-4111-8111-111111111111';

export { IRISH_REGION as TEST_REGION } from '@dev/services/fake-region';

/** Adds the fields that the server sets on every record. */
export function createTestRecord(values) {
  return { id: randomUUID(), orgId: TEST_ORG_ID, updatedAt: '2027-01-01T00:00:00.000Z', ...values };
}

export function createTestClient(values = {}) {
  return createTestRecord({
    name: 'Léa Martin',
    company: null,
    phone: null,
    email: null,
    notes: '',
    ...values,
  });
}

export function createTestEvent(values = {}) {
  return createTestRecord({
    clientId: randomUUID(),
    requestId: null,
    title: 'Martin wedding',
    venueName: '',
    venueAddress: '',
    venueLat: null,
    venueLng: null,
    date: '2027-06-12',
    startTime: null,
    endTime: null,
    status: 'confirmed',
    fee: '0.00',
    depositAmount: '0.00',
    depositPaid: false,
    balanceReceivedAmount: '0.00',
    internalNotes: '',
    musicNote: '',
    assignedUserIds: [],
    createdBy: randomUUID(),
    ...values,
  });
}

export function createTestRunStep(values = {}) {
  return createTestRecord({
    eventId: randomUUID(),
    position: 0,
    time: null,
    label: 'First dance',
    note: '',
    ...values,
  });
}

export function createTestMusicEntry(values = {}) {
  return createTestRecord({
    eventId: randomUUID(),
    list: 'wanted',
    kind: 'track',
    title: 'Get Lucky',
    artist: 'Daft Punk',
    catalogueId: null,
    durationSec: null,
    played: false,
    ...values,
  });
}

/** Creates the state of a store whose cache holds `recordsByType`, such as `{ event: [event] }`. */
export function createTestState(recordsByType, userId = randomUUID()) {
  const tables = {};
  for (const [entityType, records] of Object.entries(recordsByType)) {
    const editor = new TableEditor(entityType);
    for (const record of records) editor.setRecord(record);
    tables[entityType] = editor.table;
  }
  const store = createStore({ userId, orgId: TEST_ORG_ID });
  store.dispatch(cacheLoaded({ tables, cursor: 'cursor' }));
  return store.getState();
}
