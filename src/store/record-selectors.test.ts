import {
  createTestClient,
  createTestEvent,
  createTestRecord,
  createTestState,
} from '@test/factories';
import { selectEventChildren, selectRecord, selectRecords } from './record-selectors';

const client = createTestClient();
const event = createTestEvent({ title: 'Martin wedding', fee: '1200.00' });
const runStep = createTestRecord({ eventId: event.id, label: 'Dinner' });
const cachedState = createTestState({ client: [client], event: [event], runStep: [runStep] });

function addOutboxEntry(state, mutation, status = 'pending') {
  const entry = { sequence: state.outbox.length + 1, mutation, status };
  return { ...state, outbox: [...state.outbox, entry] };
}

const createUpdate = (entityType, { id }, values) => ({
  entityType,
  entityId: id,
  operation: 'update',
  values,
});

describe('record selectors', () => {
  it('apply an update to its fields only', () => {
    const state = addOutboxEntry(cachedState, createUpdate('event', event, { title: 'Gala' }));

    expect(selectRecord(state, 'event', event.id)).toMatchObject({ title: 'Gala', fee: '1200.00' });
  });

  it("apply an update to an event's child, which is sharded by eventId", () => {
    const state = addOutboxEntry(cachedState, createUpdate('runStep', runStep, { label: 'Cake' }));

    expect(selectEventChildren(state, 'runStep', event.id)).toMatchObject([{ label: 'Cake' }]);
  });

  it('ignore a refused mutation', () => {
    const update = createUpdate('event', event, { title: 'Gala' });

    const state = addOutboxEntry(cachedState, update, 'refused');

    expect(selectRecord(state, 'event', event.id)).toBe(event);
  });

  it('prefer the pulled record to a create whose reply was lost', () => {
    const create = { ...createUpdate('event', event, { title: 'Draft' }), operation: 'create' };

    const state = addOutboxEntry(cachedState, create);

    expect(selectRecords(state, 'event')).toEqual([event]);
  });

  it('return the same list after an edit of another entity type', () => {
    const state = addOutboxEntry(cachedState, createUpdate('event', event, { title: 'Gala' }));
    const events = selectRecords(state, 'event');

    const nextState = addOutboxEntry(state, createUpdate('client', client, { name: 'Zoé' }));

    expect(selectRecords(nextState, 'event')).toBe(events);
  });
});
