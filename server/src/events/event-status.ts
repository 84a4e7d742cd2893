import type { EventStatus } from './events.schemas.js';

const NEXT_STATUSES: Record<EventStatus, EventStatus[]> = {
  inquiry: ['quoted', 'confirmed', 'completed', 'cancelled'],
  quoted: ['confirmed', 'completed', 'cancelled'],
  confirmed: ['completed', 'cancelled'],
  completed: ['cancelled'],
  cancelled: ['inquiry'],
};

export function isStatusChangeAllowed(fromStatus: EventStatus, toStatus: EventStatus): boolean {
  return NEXT_STATUSES[fromStatus].includes(toStatus);
}
