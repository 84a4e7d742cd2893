import { Injectable } from '@nestjs/common';
import type { WritableEntity } from '../revisions/synced-entity.js';
import { packItemValuesSchema, type PackItemValues } from './inventory.schemas.js';
import { packItems } from './inventory.table.js';

@Injectable()
export class PackItemsService implements WritableEntity<PackItemValues> {
  readonly entityType = 'packItem';
  readonly table = packItems;
  readonly valuesSchema = packItemValuesSchema;
  readonly references = [
    { field: 'packId', entityType: 'pack', onDelete: 'cascade' },
    { field: 'itemId', entityType: 'equipmentItem', onDelete: 'cascade' },
  ] as const;

  getLabel(): string {
    return 'An item in a pack';
  }
}
