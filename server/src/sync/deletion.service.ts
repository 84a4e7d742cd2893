import { Injectable } from '@nestjs/common';
import { eq, getTableColumns } from 'drizzle-orm';
import { isOneOfIds } from '../database/conditions.js';
import type { RecordRevision } from '../revisions/record-revisions.table.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { EntityRegistry } from './entity-registry.js';
import { createEditedAfterDeleteError } from './sync-errors.js';

function wasEditedByOtherUser(revision: RecordRevision, userId: string | null, since: Date) {
  return [revision.creation, ...Object.values(revision.fieldEdits)].some(
    (edit) => edit.userId !== userId && edit.editedAt > since.toISOString(),
  );
}

/** Deletes a record and marks every record that its foreign keys delete or change. */
@Injectable()
export class DeletionService {
  constructor(
    private readonly registry: EntityRegistry,
    private readonly revisions: RevisionsService,
  ) {}

  async deleteRecord(
    context: WriteContext,
    entity: WritableEntity,
    id: string,
    deletedAt: Date,
  ): Promise<void> {
    await this.markDeletedRecursively(context, entity, [id], deletedAt);
    await context.transaction.delete(entity.table).where(eq(entity.table.id, id));
  }

  private async markDeletedRecursively(
    context: WriteContext,
    entity: WritableEntity,
    ids: string[],
    deletedAt: Date,
  ): Promise<void> {
    const revisions = await this.revisions.findRevisions(context, entity.entityType, ids);
    const editedRevision = revisions.find((revision) =>
      wasEditedByOtherUser(revision, context.userId, deletedAt),
    );
    if (editedRevision) throw createEditedAfterDeleteError(editedRevision.entityId, deletedAt);

    await entity.prepareDelete?.(context, ids);
    await this.revisions.markDeleted(context, entity.entityType, ids);

    for (const { entity: dependentEntity, reference } of this.registry.findReferencesTo(
      entity.entityType,
    )) {
      if (reference.onDelete === 'restrict') continue;
      const dependentIds = await this.findDependentIds(
        context,
        dependentEntity,
        reference.field,
        ids,
      );
      if (dependentIds.length === 0) continue;

      if (reference.onDelete === 'cascade') {
        await this.markDeletedRecursively(context, dependentEntity, dependentIds, deletedAt);
      } else {
        for (const dependentId of dependentIds) {
          await this.revisions.markChanged(context, dependentEntity.entityType, dependentId, {
            editedAt: deletedAt,
            fields: [reference.field],
          });
        }
      }
    }
  }

  private async findDependentIds(
    context: WriteContext,
    { entityType, table }: WritableEntity,
    field: string,
    referencedIds: string[],
  ): Promise<string[]> {
    const column = getTableColumns(table)[field];
    if (!column) throw new Error(`Reference field ${field} is not a column of ${entityType}`);
    const rows = await context.transaction
      .select({ id: table.id })
      .from(table)
      .where(isOneOfIds(column, referencedIds));
    return rows.map((row) => String(row.id));
  }
}
