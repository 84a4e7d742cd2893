import { randomUUID } from 'node:crypto';
import {
  createTestEvent,
  createTestMusicEntry,
  createTestRecord,
  createTestState,
} from '@test/factories';
import { copyEventValues, draftChildCopies } from './duplicate-event';

const eventId = randomUUID();

const draftCopies = (records) =>
  draftChildCopies(createTestState(records), eventId, 'copy-id', randomUUID);

describe('copyEventValues', () => {
  it('gives an inquiry with nothing paid and no linked request', () => {
    const event = createTestEvent({
      status: 'completed',
      requestId: randomUUID(),
      fee: '1200.00',
      depositAmount: '300.00',
      depositPaid: true,
      balanceReceivedAmount: '900.00',
    });

    expect(copyEventValues(event)).toMatchObject({
      status: 'inquiry',
      requestId: null,
      fee: '1200.00',
      depositAmount: '300.00',
      depositPaid: false,
      balanceReceivedAmount: '0.00',
    });
  });
});

describe('draftChildCopies', () => {
  it('clears the played mark', () => {
    const drafts = draftCopies({ musicEntry: [createTestMusicEntry({ eventId, played: true })] });

    expect(drafts).toMatchObject([{ values: { eventId: 'copy-id', played: false } }]);
  });

  it('copies an assigned pack', () => {
    const pack = createTestRecord({ name: 'Wedding sound' });
    const assignment = createTestRecord({ eventId, itemId: null, packId: pack.id, quantity: 2 });

    const drafts = draftCopies({ pack: [pack], assignment: [assignment] });

    expect(drafts).toMatchObject([{ values: { packId: pack.id, quantity: 2 } }]);
  });

  it('skips the assignment of a deleted item', () => {
    const assignment = createTestRecord({ eventId, itemId: randomUUID(), packId: null });

    expect(draftCopies({ assignment: [assignment] })).toEqual([]);
  });

  it('unlinks a sub-rental from a deleted item', () => {
    const subRental = createTestRecord({ eventId, itemId: randomUUID(), description: 'Subwoofer' });

    expect(draftCopies({ subRental: [subRental] })).toMatchObject([
      { values: { description: 'Subwoofer', itemId: null } },
    ]);
  });

  it('copies no file, share page or packing check', () => {
    const child = createTestRecord({ eventId });

    const drafts = draftCopies({ attachment: [child], sharePage: [child], packingCheck: [child] });

    expect(drafts).toEqual([]);
  });
});
