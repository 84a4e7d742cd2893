import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, count, desc, eq, isNull, lt, lte, max, or, sql, type SQL } from 'drizzle-orm';
import type { Member } from '../auth/caller.js';
import {
  getSingleRow,
  InjectDatabase,
  type Database,
  type QueryExecutor,
} from '../database/database.js';
import { MembershipLifecycle } from '../memberships/membership-lifecycle.js';
import { organisations } from '../organisations/organisations.table.js';
import type { WriteContext } from '../revisions/write-context.js';
import { users } from '../users/users.table.js';
import {
  MAX_UNREAD_COUNT,
  type ActivityEntry,
  type ActivityPage,
  type ActivityQuery,
} from './activities.schemas.js';
import { activities } from './activities.table.js';
import { getActorName, joinParts, listDescriptionParts } from './activity-description.js';
import { readMarkers } from './read-markers.table.js';

const PAGE_SIZE = 30;

function isVisibleTo({ orgId, userId }: Member) {
  return and(
    eq(activities.orgId, orgId),
    or(isNull(activities.recipientId), eq(activities.recipientId, userId)),
  );
}

/** A member's own actions are never unread, except a conflict between two of their devices. */
function isUnreadBy({ userId }: Member): SQL<boolean> {
  return sql`(
    ${activities.sequence} > (
      select ${readMarkers.lastReadSequence} from ${readMarkers}
      where ${readMarkers.userId} = ${userId}
    )
    and (${activities.actorId} is distinct from ${userId} or ${activities.recipientId} is not null)
  )`;
}

function getLatestSequence(executor: QueryExecutor, condition: SQL | undefined): SQL<number> {
  const latest = executor
    .select({ sequence: max(activities.sequence) })
    .from(activities)
    .where(condition);
  return sql`coalesce((${latest}), 0)`;
}

/** Reads an organisation's entries as one member sees them, and tracks what they have read. */
@Injectable()
export class ActivityFeedService implements OnModuleInit {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly membershipLifecycle: MembershipLifecycle,
  ) {}

  onModuleInit(): void {
    this.membershipLifecycle.addListener({
      onMemberAdded: (context, userId) => this.createReadMarker(context, userId),
    });
  }

  async getPage(member: Member, { cursor }: ActivityQuery): Promise<ActivityPage> {
    const [entries, unreadCount] = await Promise.all([
      this.findEntries(member, cursor, PAGE_SIZE + 1),
      this.countUnread(member),
    ]);
    const page = entries.slice(0, PAGE_SIZE);
    const nextCursor = entries.length > PAGE_SIZE ? String(page.at(-1)?.sequence) : null;
    return { activities: page, unreadCount, nextCursor };
  }

  /** The marker never moves back, and never past the organisation's newest entry. */
  async markRead({ orgId, userId }: Member, sequence: number): Promise<void> {
    const readSequence = getLatestSequence(
      this.database,
      and(eq(activities.orgId, orgId), lte(activities.sequence, sequence)),
    );
    await this.database
      .update(readMarkers)
      .set({ lastReadSequence: sql`greatest(${readMarkers.lastReadSequence}, ${readSequence})` })
      .where(eq(readMarkers.userId, userId));
  }

  /** Creates a new member's marker, so that the entries from before they joined count as read. */
  private async createReadMarker(
    { transaction, orgId }: WriteContext,
    userId: string,
  ): Promise<void> {
    const lastReadSequence = getLatestSequence(transaction, eq(activities.orgId, orgId));
    await transaction.insert(readMarkers).values({ userId, lastReadSequence });
  }

  private async findEntries(
    member: Member,
    cursor: string | undefined,
    limit: number,
  ): Promise<ActivityEntry[]> {
    const rows = await this.database
      .select({
        activity: activities,
        displayName: users.displayName,
        currency: organisations.currency,
        isUnread: isUnreadBy(member),
      })
      .from(activities)
      .innerJoin(organisations, eq(organisations.id, activities.orgId))
      .leftJoin(users, eq(users.id, activities.actorId))
      .where(and(isVisibleTo(member), cursor ? lt(activities.sequence, Number(cursor)) : undefined))
      .orderBy(desc(activities.sequence))
      .limit(limit);

    return rows.map(({ activity, displayName, currency, isUnread }) => {
      const { recipientId: _recipientId, recordCount: _recordCount, ...fields } = activity;
      const descriptionParts = listDescriptionParts(activity, currency);
      return {
        ...fields,
        actorName: getActorName(activity.actorId, displayName),
        description: joinParts(descriptionParts),
        descriptionParts,
        changes: activity.action === 'conflict' ? activity.changes : {},
        createdAt: activity.createdAt.toISOString(),
        isUnread,
      };
    });
  }

  private async countUnread(member: Member): Promise<number> {
    const unreadEntries = this.database
      .select({ id: activities.id })
      .from(activities)
      .where(and(isVisibleTo(member), isUnreadBy(member)))
      .orderBy(desc(activities.sequence))
      .limit(MAX_UNREAD_COUNT)
      .as('unread_entries');
    const rows = await this.database.select({ unreadCount: count() }).from(unreadEntries);
    return getSingleRow(rows).unreadCount;
  }
}
