import { Injectable } from '@nestjs/common';
import type { WritableEntity } from '../revisions/synced-entity.js';
import { subRentalValuesSchema, type SubRentalValues } from './event-equipment.schemas.js';
import { subRentals } from './event-equipment.table.js';

@Injectable()
export class SubRentalsService implements WritableEntity<SubRentalValues> {
  readonly entityType = 'subRental';
  readonly table = subRentals;
  readonly valuesSchema = subRentalValuesSchema;
  readonly references = [
    { field: 'eventId', entityType: 'event', onDelete: 'cascade' },
    { field: 'itemId', entityType: 'equipmentItem', onDelete: 'set null' },
  ] as const;

  getLabel(subRental: SubRentalValues): string {
    return subRental.description;
  }
}
