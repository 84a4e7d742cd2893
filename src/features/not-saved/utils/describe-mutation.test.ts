import { randomUUID } from 'node:crypto';
import { createFormatter } from '@/utils/formatter';
import { createTestEvent, createTestState, TEST_REGION } from '@test/factories';
import { describeMutation } from './describe-mutation';

const event = createTestEvent({ title: 'Martin wedding' });

function describeChange(operation, entityType, values, paymentAmount = undefined) {
  const mutation = {
    id: 'mutation-1',
    entityId: paymentAmount ? event.id : randomUUID(),
    operation,
    entityType,
    values,
    paymentAmount,
  };
  const state = createTestState({ event: [event] });
  return describeMutation(state, mutation, createFormatter(TEST_REGION, 'EUR'));
}

describe('describeMutation', () => {
  it('names the records that an assignment refers to', () => {
    const values = { eventId: event.id, itemId: randomUUID(), packId: null, quantity: 2 };

    expect(describeChange('create', 'assignment', values).fields).toEqual([
      { label: 'Event', text: 'Martin wedding' },
      { label: 'Item', text: 'A deleted item' },
      { label: 'Quantity', text: '2' },
    ]);
  });

  it("shows a payment's amount and not the new total", () => {
    const { fields } = describeChange(
      'update',
      'event',
      { balanceReceivedAmount: '500.00' },
      '200.00',
    );

    expect(fields).toEqual([{ label: 'Payment amount', text: '€200.00' }]);
  });

  it('offers no editor for a payment', () => {
    const values = { balanceReceivedAmount: '500.00' };

    expect(describeChange('update', 'event', values, '200.00').editor).toBeUndefined();
  });

  it.each([
    ['runStep', { eventId: event.id, label: 'First dance' }],
    ['musicEntry', { eventId: event.id, kind: 'artist', artist: 'ABBA' }],
    ['assignment', { eventId: event.id, packId: randomUUID() }],
    ['pack', { name: 'Wedding rig' }],
  ])('corrects a new %s in the sheet', (entityType, values) => {
    expect(describeChange('create', entityType, values).editor).toBe('sheet');
  });

  it('corrects a new client on its editor route', () => {
    expect(describeChange('create', 'client', { name: 'Léa Martin' }).editor).toEqual({
      href: '/clients/new?refusedMutationId=mutation-1',
    });
  });

  it.each([
    ['a step of a deleted event', 'create', 'runStep', { eventId: randomUUID() }],
    ['an item of a deleted pack', 'create', 'packItem', { packId: randomUUID() }],
    ['an update of a deleted record', 'update', 'runStep', { label: 'Cake' }],
    ['a delete', 'delete', 'client', undefined],
  ])('offers no correction for %s', (_description, operation, entityType, values) => {
    expect(describeChange(operation, entityType, values).editor).toBeUndefined();
  });
});
