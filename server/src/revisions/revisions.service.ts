import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { EntityType } from './entity-type.js';
import type { Edit, RecordRevision } from './record-revisions.table.js';
import type { WriteContext } from './write-context.js';

interface ChangeOptions {
  /** Defaults to the current time. */
  editedAt?: Date;
  /** The fields that an update changed. */
  fields?: string[];
  /** Makes a new record private to one user. */
  ownerUserId?: string;
}

/**
 * Keeps the sync metadata. A change reaches devices only after it is marked here. The statements
 * are plain SQL because they run for every mutation, and building them would double their cost.
 */
@Injectable()
export class RevisionsService {
  /** Finds rows of any organisation, including those of deleted records. */
  async findRevisions(
    context: WriteContext,
    entityType: EntityType,
    entityIds: string[],
  ): Promise<RecordRevision[]> {
    const { rows } = await context.transaction.execute<RecordRevision>(sql`
      select entity_id as "entityId", org_id as "orgId", owner_user_id as "ownerUserId",
        deleted, creation, field_edits as "fieldEdits"
      from record_revisions
      where entity_id = any(${sql.param(entityIds)}::uuid[]) and entity_type = ${entityType}`);
    return rows;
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
    await context.transaction.execute(sql`
      insert into record_revisions
        (entity_id, entity_type, org_id, owner_user_id, creation, field_edits)
      values
        (${entityId}, ${entityType}, ${context.orgId}, ${ownerUserId ?? null}, ${edit}, ${fieldEdits})
      on conflict (entity_id, entity_type) do update
      set revision = excluded.revision,
        field_edits = record_revisions.field_edits || excluded.field_edits`);
  }

  async markDeleted(
    context: WriteContext,
    entityType: EntityType,
    entityIds: string[],
  ): Promise<void> {
    await context.transaction.execute(sql`
      update record_revisions
      set revision = default, deleted = true, field_edits = default
      where entity_id = any(${sql.param(entityIds)}::uuid[]) and entity_type = ${entityType}`);
  }
}
