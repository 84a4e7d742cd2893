import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, max, or, sql } from 'drizzle-orm';
import type { Member } from '../auth/caller.js';
import { InjectDatabase, type Database, type QueryExecutor } from '../database/database.js';
import { createNotFoundError } from '../http/api-error.js';
import { organisations } from '../organisations/organisations.table.js';
import type { EntityType } from '../revisions/entity-type.js';
import { recordRevisions } from '../revisions/record-revisions.table.js';
import type { FieldValues } from '../revisions/synced-entity.js';
import { formatCursor, parseCursorRevision, type Cursor } from './cursor.js';
import { EntityRegistry } from './entity-registry.js';
import type { PullResponse } from './sync.schemas.js';

const MAX_PAGE_RECORD_COUNT = 2_000;
/** Keeps a page of long notes small enough to download within the app's request timeout. */
const MAX_PAGE_TEXT_LENGTH = 1_000_000;

interface ChangedRecord {
  entityType: EntityType;
  entityId: string;
}

interface Change extends ChangedRecord {
  record: FieldValues | null;
}

/** Returns the leading changes, up to the one whose text reaches `MAX_PAGE_TEXT_LENGTH`. */
function limitTextLength(changes: Change[]): Change[] {
  let textLength = 0;
  for (const [index, { record }] of changes.entries()) {
    for (const value of Object.values(record ?? {})) {
      if (typeof value === 'string') textLength += value.length;
    }
    if (textLength >= MAX_PAGE_TEXT_LENGTH) return changes.slice(0, index + 1);
  }
  return changes;
}

@Injectable()
export class PullService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly registry: EntityRegistry,
  ) {}

  /** Reads one page of the records that changed after `cursor`, from one snapshot. */
  pullChanges(member: Member, cursor: string | undefined): Promise<PullResponse> {
    return this.database.transaction(
      async (snapshot) => {
        const latest = await this.getLatestCursor(snapshot, member.orgId);
        const afterRevision = cursor === undefined ? 0 : parseCursorRevision(cursor, latest);
        const rows = await this.findChangedRecords(snapshot, member, afterRevision);
        const changes = limitTextLength(await this.loadChanges(snapshot, rows));
        const hasMore = rows.length === MAX_PAGE_RECORD_COUNT || changes.length < rows.length;
        const lastRow = hasMore ? rows[changes.length - 1] : undefined;
        const revision = lastRow?.revision ?? latest.revision;
        return { changes, cursor: formatCursor({ epoch: latest.epoch, revision }), hasMore };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }

  private async getLatestCursor(snapshot: QueryExecutor, orgId: string): Promise<Cursor> {
    const latestRevision = snapshot
      .select({ revision: max(recordRevisions.revision) })
      .from(recordRevisions)
      .where(eq(recordRevisions.orgId, orgId));
    const [latest] = await snapshot
      .select({ epoch: organisations.epoch, revision: sql`(${latestRevision})`.mapWith(Number) })
      .from(organisations)
      .where(eq(organisations.id, orgId));
    if (!latest) throw createNotFoundError('orgId', orgId);
    return latest;
  }

  private findChangedRecords(snapshot: QueryExecutor, member: Member, afterRevision: number) {
    const { entityType, entityId, revision, orgId, ownerUserId } = recordRevisions;
    return snapshot
      .select({ entityType, entityId, revision })
      .from(recordRevisions)
      .where(
        and(
          eq(orgId, member.orgId),
          gt(revision, afterRevision),
          or(isNull(ownerUserId), eq(ownerUserId, member.userId)),
        ),
      )
      .orderBy(revision)
      .limit(MAX_PAGE_RECORD_COUNT);
  }

  /** Returns one change per row, in the same order. */
  private async loadChanges(snapshot: QueryExecutor, rows: ChangedRecord[]): Promise<Change[]> {
    const changes = rows.map(({ entityType, entityId }): Change => ({
      entityType,
      entityId,
      record: null,
    }));
    for (const entityType of new Set(rows.map((row) => row.entityType))) {
      const changesOfType = changes.filter((change) => change.entityType === entityType);
      const entityIds = changesOfType.map((change) => change.entityId);
      const records = await this.registry.findRecords(snapshot, entityType, entityIds);
      const recordsById = new Map(records.map((record) => [record.id, record]));
      for (const change of changesOfType) change.record = recordsById.get(change.entityId) ?? null;
    }
    return changes;
  }
}
