import type { QueryExecutor } from '../database/database.js';
import type { EntityType } from '../revisions/entity-type.js';
import type {
  FieldValues,
  Reference,
  SyncedEntity,
  WritableEntity,
} from '../revisions/synced-entity.js';
import { findSyncedRows } from './find-synced-rows.js';

function isWritable(entity: SyncedEntity): entity is WritableEntity {
  return 'table' in entity;
}

export class EntityRegistry {
  readonly writableEntities: WritableEntity[];

  constructor(private readonly entities: SyncedEntity[]) {
    this.writableEntities = entities.filter(isWritable);
  }

  findWritableEntity(entityType: EntityType): WritableEntity | undefined {
    return this.writableEntities.find((entity) => entity.entityType === entityType);
  }

  /** Lists the fields, in all entities, that refer to `entityType`. */
  findReferencesTo(entityType: EntityType): { entity: WritableEntity; reference: Reference }[] {
    return this.writableEntities.flatMap((entity) =>
      (entity.references ?? [])
        .filter((reference) => reference.entityType === entityType)
        .map((reference) => ({ entity, reference })),
    );
  }

  findRecords(
    executor: QueryExecutor,
    entityType: EntityType,
    ids: string[],
  ): Promise<FieldValues[]> {
    const entity = this.entities.find((candidate) => candidate.entityType === entityType);
    if (!entity) throw new Error(`entityType ${entityType} is not registered`);
    return 'findRecords' in entity
      ? entity.findRecords(executor, ids)
      : findSyncedRows(executor, entity.table, ids);
  }
}
