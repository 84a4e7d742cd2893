import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { isOneOfIds } from '../database/conditions.js';
import { ApiError } from '../http/api-error.js';
import { memberships } from '../memberships/memberships.table.js';
import type { RecordWrite, WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { applyPayment } from './apply-payment.js';
import { isStatusChangeAllowed } from './event-status.js';
import { eventStatusSchema, eventValuesSchema, type EventValues } from './events.schemas.js';
import { events } from './events.table.js';

function assertDepositWithinFee({ depositAmount, fee }: EventValues): void {
  if (Number(depositAmount) <= Number(fee)) return;
  throw new ApiError({
    statusCode: 400,
    code: 'DEPOSIT_EXCEEDS_FEE',
    message: "The deposit can't be more than the fee.",
    details: `depositAmount ${depositAmount} exceeds fee ${fee}`,
  });
}

/** Checks the move that the user made, which starts from the status that their device showed. */
function assertStatusChangeAllowed({
  values,
  storedValues,
  previousValues,
}: RecordWrite<EventValues>): void {
  if (!storedValues || values.status === storedValues.status) return;
  const fromStatus = eventStatusSchema.catch(storedValues.status).parse(previousValues?.status);
  if (isStatusChangeAllowed(fromStatus, values.status)) return;
  throw new ApiError({
    statusCode: 409,
    code: 'INVALID_STATUS_CHANGE',
    message: `An event can't go from ${fromStatus} to ${values.status}.`,
    details: `status cannot change from ${fromStatus} to ${values.status}`,
  });
}

async function assertAddedUsersAreMembers(
  { transaction, orgId }: WriteContext,
  { values, storedValues }: RecordWrite<EventValues>,
): Promise<void> {
  const addedUserIds = values.assignedUserIds.filter(
    (userId) => !storedValues?.assignedUserIds.includes(userId),
  );
  if (addedUserIds.length === 0) return;
  const memberCount = await transaction.$count(
    memberships,
    and(eq(memberships.orgId, orgId), isOneOfIds(memberships.userId, addedUserIds)),
  );
  if (memberCount === addedUserIds.length) return;
  throw new ApiError({
    statusCode: 404,
    code: 'REFERENCE_NOT_FOUND',
    message: "Someone you chose to work this event isn't in your team any more.",
    details: `assignedUserIds ${addedUserIds.join(', ')} includes a user who is not a member`,
  });
}

@Injectable()
export class EventsService implements WritableEntity<EventValues> {
  readonly entityType = 'event';
  readonly table = events;
  readonly valuesSchema = eventValuesSchema;
  readonly isInActivityFeed = true;
  readonly references = [
    { field: 'clientId', entityType: 'client', onDelete: 'restrict' },
    { field: 'requestId', entityType: 'request', onDelete: 'set null' },
  ] as const;
  readonly fieldGroups = [['venueName', 'venueAddress', 'venueLat', 'venueLng']] as const;

  getLabel(event: EventValues): string {
    return event.title;
  }

  getServerValues({ userId }: WriteContext) {
    return { createdBy: userId };
  }

  applyPayment(storedValues: EventValues, paymentAmount: string) {
    return applyPayment(storedValues, paymentAmount);
  }

  async validateWrite(context: WriteContext, write: RecordWrite<EventValues>): Promise<void> {
    assertDepositWithinFee(write.values);
    assertStatusChangeAllowed(write);
    await assertAddedUsersAreMembers(context, write);
  }
}
