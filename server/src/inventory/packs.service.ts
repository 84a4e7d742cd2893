import { Injectable } from '@nestjs/common';
import type { WritableEntity } from '../revisions/synced-entity.js';
import { packValuesSchema, type PackValues } from './inventory.schemas.js';
import { packs } from './inventory.table.js';

@Injectable()
export class PacksService implements WritableEntity<PackValues> {
  readonly entityType = 'pack';
  readonly table = packs;
  readonly valuesSchema = packValuesSchema;

  getLabel(pack: PackValues): string {
    return pack.name;
  }
}
