import { Injectable } from '@nestjs/common';
import type { WritableEntity } from '../revisions/synced-entity.js';
import { equipmentItemValuesSchema, type EquipmentItemValues } from './inventory.schemas.js';
import { equipmentItems } from './inventory.table.js';

@Injectable()
export class EquipmentItemsService implements WritableEntity<EquipmentItemValues> {
  readonly entityType = 'equipmentItem';
  readonly table = equipmentItems;
  readonly valuesSchema = equipmentItemValuesSchema;

  getLabel(item: EquipmentItemValues): string {
    return item.name;
  }
}
