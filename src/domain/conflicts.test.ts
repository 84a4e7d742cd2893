import {
  createTestClient,
  createTestEvent,
  createTestRecord,
  createTestState,
} from '@test/factories';
import { describeConflict } from './conflicts';

function describeEventConflict(event, changes, records = { event: [event] }) {
  const entry = { entityType: 'event', entityId: event.id, changes };
  return describeConflict(createTestState(records), entry);
}

describe('describeConflict', () => {
  const feeChanges = { fee: { from: '1300.00', to: '1400.00' } };

  it('restores from the current value, which may be newer than the conflict', () => {
    const conflict = describeEventConflict(createTestEvent({ fee: '1500.00' }), feeChanges);

    expect(conflict.restoration).toMatchObject({
      values: { fee: '1300.00' },
      previousValues: { fee: '1500.00' },
    });
  });

  it('has nothing to restore when the record holds the overwritten value again', () => {
    const conflict = describeEventConflict(createTestEvent({ fee: '1300.00' }), feeChanges);

    expect(conflict.restoration).toBe('restored');
  });

  it('keeps the overwritten value of a deleted record', () => {
    expect(describeEventConflict(createTestEvent(), feeChanges, {})).toEqual({
      overwrittenValues: { fee: '1300.00' },
      restoration: 'deleted',
    });
  });

  it("does not offer to move an event's status back", () => {
    const conflict = describeEventConflict(createTestEvent({ status: 'confirmed' }), {
      status: { from: 'quoted', to: 'confirmed' },
    });

    expect(conflict.restoration).toBe('statusCannotMoveBack');
  });

  it('names an overwritten client', () => {
    const client = createTestClient({ name: 'Tom Fischer' });
    const event = createTestEvent();
    const changes = { clientId: { from: client.id, to: event.clientId } };

    const conflict = describeEventConflict(event, changes, { event: [event], client: [client] });

    expect(conflict.overwrittenValues.client).toBe('Tom Fischer');
  });

  it('names the members of an overwritten team', () => {
    const member = createTestRecord({ userId: 'user-1', displayName: 'Sam Okafor' });
    const event = createTestEvent({ assignedUserIds: [] });
    const changes = { assignedUserIds: { from: ['user-1'], to: [] } };

    const conflict = describeEventConflict(event, changes, {
      event: [event],
      membership: [member],
    });

    expect(conflict).toMatchObject({
      overwrittenValues: { team: 'Sam Okafor' },
      currentValues: { team: 'Nobody' },
    });
  });

  it.each([
    ['a deleted client', { clientId: { from: createTestClient().id } }],
    ['a former member', { assignedUserIds: { from: ['user-1'] } }],
  ])('does not offer to restore %s', (_description, changes) => {
    expect(describeEventConflict(createTestEvent(), changes).restoration).toBe('referenceDeleted');
  });
});
