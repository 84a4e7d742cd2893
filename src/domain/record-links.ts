import type { EntityType } from '@/services/api/records';
import { selectRecord } from '@/store/record-selectors';
import { isEventChildType, type EventChildType } from '@/store/record-tables';
import type { RootState } from '@/store/store';

export interface RecordReference {
  entityType: EntityType;
  entityId: string;
}

const EVENT_TAB_PATHS: Record<EventChildType, string> = {
  assignment: 'equipment',
  attachment: 'files',
  musicEntry: 'music',
  packingCheck: 'equipment',
  runStep: 'running-order',
  sharePage: 'share',
  subRental: 'equipment',
};

const DETAIL_PATHS: Partial<Record<EntityType, string>> = {
  appointment: '/appointments',
  client: '/clients',
  event: '/events',
  request: '/requests',
};

const INVENTORY_TYPES: EntityType[] = ['equipmentItem', 'pack', 'packItem'];

/** Returns the route that shows a record, or undefined if the phone does not have the record. */
export function getRecordHref(
  state: RootState,
  { entityType, entityId }: RecordReference,
): string | undefined {
  if (isEventChildType(entityType)) {
    const eventId = selectRecord(state, entityType, entityId)?.eventId;
    const event = selectRecord(state, 'event', eventId);
    return event && `/events/${event.id}/${EVENT_TAB_PATHS[entityType]}`;
  }
  if (!selectRecord(state, entityType, entityId)) return undefined;
  const detailPath = DETAIL_PATHS[entityType];
  if (detailPath) return `${detailPath}/${entityId}`;
  return INVENTORY_TYPES.includes(entityType) ? '/inventory' : '/';
}
