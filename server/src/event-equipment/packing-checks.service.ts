import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import type { RecordWrite, WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { packingCheckValuesSchema, type PackingCheckValues } from './event-equipment.schemas.js';
import { packingChecks } from './event-equipment.table.js';

/** A check is never updated, so checks made on two devices cannot conflict. */
@Injectable()
export class PackingChecksService implements WritableEntity<PackingCheckValues> {
  readonly entityType = 'packingCheck';
  readonly table = packingChecks;
  readonly valuesSchema = packingCheckValuesSchema;
  readonly operations = ['create', 'delete'] as const;
  readonly references = [
    { field: 'eventId', entityType: 'event', onDelete: 'cascade' },
    { field: 'itemId', entityType: 'equipmentItem', onDelete: 'cascade' },
    { field: 'subRentalId', entityType: 'subRental', onDelete: 'cascade' },
  ] as const;

  getLabel(): string {
    return 'A tick on a packing list';
  }

  validateWrite(_context: WriteContext, { values }: RecordWrite<PackingCheckValues>): void {
    if ((values.itemId === null) !== (values.subRentalId === null)) return;
    throw new ApiError({
      statusCode: 400,
      code: 'INVALID_PACKING_CHECK_TARGET',
      message: 'Tick either an item or a sub-rental.',
      details: `exactly one of itemId ${values.itemId} and subRentalId ${values.subRentalId} must be set`,
    });
  }
}
