import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { isOneOfIds } from '../database/conditions.js';
import type { EntityType } from './entity-type.js';
import { recordRevisions, type Edit, type RecordRevision } from './record-revisions.table.js';
import type { WriteContext } from './write-context.js';

const NEXT_REVISION = sql`default`;

interface ChangeOptions {
  /** Defaults to the current time. */
  editedAt?: Date;
  /** The fields that an update changed. */
  fields?: string[];
  /** Makes a new record private to one user. */
  ownerUserId?: string;
}

function matchRecords(entityType: EntityType, entityIds: string[]) {
  return and(
    isOneOfIds(recordRevisions.entityId, entityIds),
    eq(recordRevisions.entityType, entityType),
  );
}

/** Keeps the sync metadata. A change reaches devices only after it is marked here. */
@Injectable()
export class RevisionsService {
  /** Finds rows of any organisation, including those of deleted records. */
  findRevisions(
    context: WriteContext,
    entityType: EntityType,
    entityIds: string[],
  ): Promise<RecordRevision[]> {
    return context.transaction
      .select()
      .from(recordRevisions)
      .where(matchRecords(entityType, entityIds));
  }

  /** Marks a record as created or updated. */
  async markChanged(
    context: WriteContext,
    entityType: EntityType,
    entityId: string,
    { editedAt = new Date(), fields = [], ownerUserId }: ChangeOptions = {},
  ): Promise<void> {
    const edit: Edit = { editedAt: editedAt.toISOString(), userId: context.userId };
    const fieldEdits = Object.fromEntries(fields.map((field) => [field, edit]));
    await context.transaction
      .insert(recordRevisions)
      .values({
        entityType,
        entityId,
        orgId: context.orgId,
        ownerUserId,
        creation: edit,
        fieldEdits,
      })
      .onConflictDoUpdate({
        target: [recordRevisions.entityId, recordRevisions.entityType],
        set: {
          revision: sql`excluded.revision`,
          fieldEdits: sql`${recordRevisions.fieldEdits} || excluded.field_edits`,
        },
      });
  }

  async markDeleted(
    context: WriteContext,
    entityType: EntityType,
    entityIds: string[],
  ): Promise<void> {
    await context.transaction
      .update(recordRevisions)
      .set({ revision: NEXT_REVISION, deleted: true, fieldEdits: {} })
      .where(matchRecords(entityType, entityIds));
  }
}
