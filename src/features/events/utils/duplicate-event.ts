import { sortRunSteps } from '@/domain/run-steps';
import type { EventRecord } from '@/services/api/generated';
import type { ValuesOf } from '@/services/api/records';
import { selectEventChildren, selectRecord } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { draftCreate, type MutationDraft } from '@/sync/mutation-drafts';
import { NEW_EVENT_VALUES } from './event-form';

/** Any field that is not listed here starts as it does in a new event. */
export function copyEventValues(event: EventRecord): ValuesOf<'event'> {
  return {
    ...NEW_EVENT_VALUES,
    title: event.title,
    clientId: event.clientId,
    startTime: event.startTime,
    endTime: event.endTime,
    venueName: event.venueName,
    venueAddress: event.venueAddress,
    venueLat: event.venueLat,
    venueLng: event.venueLng,
    fee: event.fee,
    depositAmount: event.depositAmount,
    internalNotes: event.internalNotes,
    musicNote: event.musicNote,
  };
}

/** Drafts copies of the source event's running order, music and equipment for `eventId`. */
export function draftChildCopies(
  state: RootState,
  sourceEventId: string,
  eventId: string,
  generateId: () => string,
): MutationDraft[] {
  // A link can briefly outlive its item or pack, and the server would refuse its copy.
  const hasItem = (itemId: string | null) => !!selectRecord(state, 'equipmentItem', itemId);
  const hasPack = (packId: string | null) => !!selectRecord(state, 'pack', packId);

  const steps = sortRunSteps(selectEventChildren(state, 'runStep', sourceEventId)).map(
    ({ time, label, note }, position) =>
      draftCreate('runStep', generateId(), { eventId, position, time, label, note }),
  );
  const entries = selectEventChildren(state, 'musicEntry', sourceEventId).map(
    ({ list, kind, title, artist, catalogueId, durationSec }) => {
      const values = { eventId, list, kind, title, artist, catalogueId, durationSec };
      return draftCreate('musicEntry', generateId(), { ...values, played: false });
    },
  );
  const assignments = selectEventChildren(state, 'assignment', sourceEventId)
    .filter(({ itemId, packId }) => hasItem(itemId) || hasPack(packId))
    .map(({ itemId, packId, quantity }) =>
      draftCreate('assignment', generateId(), { eventId, itemId, packId, quantity }),
    );
  const subRentals = selectEventChildren(state, 'subRental', sourceEventId).map(
    ({ itemId, supplier, description, quantity, supplierCost, clientPrice }) => {
      const values = { eventId, supplier, description, quantity, supplierCost, clientPrice };
      return draftCreate('subRental', generateId(), {
        ...values,
        itemId: hasItem(itemId) ? itemId : null,
      });
    },
  );
  return [...steps, ...entries, ...assignments, ...subRentals];
}
