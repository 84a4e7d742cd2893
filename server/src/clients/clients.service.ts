import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { appointments } from '../appointments/appointments.table.js';
import { isOneOfIds } from '../database/conditions.js';
import { events } from '../events/events.table.js';
import { ApiError } from '../http/api-error.js';
import type { WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { clientValuesSchema, type ClientValues } from './clients.schemas.js';
import { clients } from './clients.table.js';

@Injectable()
export class ClientsService implements WritableEntity<ClientValues> {
  readonly entityType = 'client';
  readonly table = clients;
  readonly valuesSchema = clientValuesSchema;
  readonly isInActivityFeed = true;

  getLabel(client: ClientValues): string {
    return client.name;
  }

  async prepareDelete(context: WriteContext, clientIds: string[]): Promise<void> {
    await this.assertHasNoEvents(context, clientIds);
    // The delete clears `clientId` and marks these appointments as changed.
    await context.transaction
      .update(appointments)
      .set({ contactName: sql`${clients.name}` })
      .from(clients)
      .where(and(eq(appointments.clientId, clients.id), isOneOfIds(clients.id, clientIds)));
  }

  private async assertHasNoEvents(
    { transaction }: WriteContext,
    clientIds: string[],
  ): Promise<void> {
    const eventCount = await transaction.$count(events, isOneOfIds(events.clientId, clientIds));
    if (eventCount === 0) return;
    throw new ApiError({
      statusCode: 409,
      code: 'CLIENT_HAS_EVENTS',
      message:
        eventCount === 1
          ? 'This client has 1 event. Delete it or give it another client first.'
          : `This client has ${eventCount} events. Delete them or give them another client first.`,
      details: `clientId ${clientIds.join(', ')} is referenced by ${eventCount} events`,
    });
  }
}
