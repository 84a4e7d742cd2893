import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import type { RecordWrite, WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { assignmentValuesSchema, type AssignmentValues } from './event-equipment.schemas.js';
import { assignments } from './event-equipment.table.js';

/** Over-booking is accepted: devices derive clashes and only warn. */
@Injectable()
export class AssignmentsService implements WritableEntity<AssignmentValues> {
  readonly entityType = 'assignment';
  readonly table = assignments;
  readonly valuesSchema = assignmentValuesSchema;
  readonly references = [
    { field: 'eventId', entityType: 'event', onDelete: 'cascade' },
    { field: 'itemId', entityType: 'equipmentItem', onDelete: 'cascade' },
    { field: 'packId', entityType: 'pack', onDelete: 'cascade' },
  ] as const;

  getLabel(): string {
    return 'Assigned equipment';
  }

  validateWrite(_context: WriteContext, { values }: RecordWrite<AssignmentValues>): void {
    if ((values.itemId === null) !== (values.packId === null)) return;
    throw new ApiError({
      statusCode: 400,
      code: 'INVALID_ASSIGNMENT_TARGET',
      message: 'Choose either an item or a pack.',
      details: `exactly one of itemId ${values.itemId} and packId ${values.packId} must be set`,
    });
  }
}
