import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, max, or, sql } from 'drizzle-orm';
import type { Member } from '../auth/caller.js';
import { InjectDatabase, type Database, type QueryExecutor } from '../database/database.js';
import { createNotFoundError } from '../http/api-error.js';
import { organisations } from '../organisations/organisations.table.js';
import type { EntityType } from '../revisions/entity-type.js';
import { recordRevisions } from '../revisions/record-revisions.table.js';
import { formatCursor, parseCursorRevision, type Cursor } from './cursor.js';
import { EntityRegistry } from './entity-registry.js';
import type { PullResponse } from './sync.schemas.js';

const PAGE_SIZE = 2_000;

interface ChangedRecord {
  entityType: EntityType;
  entityId: string;
}

@Injectable()
export class PullService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly registry: EntityRegistry,
  ) {}

  /** Reads one page of the records that changed after `cursor`, from one snapshot. */
  pull(member: Member, cursor: string | undefined): Promise<PullResponse> {
    return this.database.transaction(
      async (snapshot) => {
        const latest = await this.getLatestCursor(snapshot, member.orgId);
        const afterRevision = cursor === undefined ? 0 : parseCursorRevision(cursor, latest);
        const page = await this.findChangedRecords(snapshot, member, afterRevision);
        const lastRowOfFullPage = page[PAGE_SIZE - 1];
        return {
          changes: await this.loadChanges(snapshot, page),
          cursor: formatCursor({
            epoch: latest.epoch,
            revision: lastRowOfFullPage?.revision ?? latest.revision,
          }),
          hasMore: lastRowOfFullPage !== undefined,
        };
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
      .limit(PAGE_SIZE);
  }

  private async loadChanges(snapshot: QueryExecutor, page: ChangedRecord[]) {
    const changes: PullResponse['changes'] = [];
    for (const entityType of new Set(page.map((row) => row.entityType))) {
      const entityIds = page
        .filter((row) => row.entityType === entityType)
        .map((row) => row.entityId);
      const records = await this.registry.findRecords(snapshot, entityType, entityIds);
      const recordsById = new Map(records.map((record) => [record.id, record]));
      for (const entityId of entityIds) {
        changes.push({ entityType, entityId, record: recordsById.get(entityId) ?? null });
      }
    }
    return changes;
  }
}
