import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../http/api-error.js';
import type { WriteContext } from '../revisions/write-context.js';
import { events } from './events.table.js';

/** Throws a 404 unless the event belongs to the context's organisation. */
export async function assertEventExists(
  { transaction, orgId }: WriteContext,
  eventId: string,
): Promise<void> {
  const isRequestedEvent = and(eq(events.id, eventId), eq(events.orgId, orgId));
  const eventCount = await transaction.$count(events, isRequestedEvent);
  if (eventCount === 0) throw createNotFoundError('eventId', eventId);
}
