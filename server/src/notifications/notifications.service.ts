import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { and, desc, eq, gt } from 'drizzle-orm';
import { activities, type Activity } from '../activities/activities.table.js';
import { readMarkers } from '../activities/read-markers.table.js';
import type { Member } from '../auth/caller.js';
import { removeQueryParameters } from '../database/database-errors.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { publishSignal } from '../live/signals.js';
import { memberships } from '../memberships/memberships.table.js';
import { organisations } from '../organisations/organisations.table.js';
import { users } from '../users/users.table.js';
import type { PushPayload } from './notifications.schemas.js';
import { PushGateway } from './push-gateway.js';
import { createPushPayload, type TeamMember } from './push-payload.js';

const MAX_MISSED_ACTIVITY_COUNT = 500;

@Injectable()
export class NotificationsService implements OnModuleDestroy {
  private readonly logger = new Logger(NotificationsService.name);
  private readonly pendingBroadcasts = new Set<Promise<void>>();

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly pushGateway: PushGateway,
  ) {}

  onModuleDestroy(): Promise<void> {
    return this.waitUntilIdle();
  }

  /** Runs in the background, so that a slow or failing gateway cannot affect the write. */
  broadcastCommit(orgId: string, committedActivities: Activity[]): void {
    const broadcast = publishSignal(this.database, { type: 'recordsChanged', orgId })
      .then(() => this.notifyMembers(orgId, committedActivities))
      .catch((error: unknown) => this.logger.warn(removeQueryParameters(error)))
      .finally(() => this.pendingBroadcasts.delete(broadcast));
    this.pendingBroadcasts.add(broadcast);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.pendingBroadcasts);
  }

  /** Sums up the unread entries after `afterSequence`, for a device that had no socket. */
  async findMissedPayload(member: Member, afterSequence: number): Promise<PushPayload | null> {
    const lastReadSequence = this.database
      .select({ sequence: readMarkers.lastReadSequence })
      .from(readMarkers)
      .where(eq(readMarkers.userId, member.userId));
    const newestFirst = await this.database
      .select()
      .from(activities)
      .where(
        and(
          eq(activities.orgId, member.orgId),
          gt(activities.sequence, afterSequence),
          gt(activities.sequence, lastReadSequence),
        ),
      )
      .orderBy(desc(activities.sequence))
      .limit(MAX_MISSED_ACTIVITY_COUNT);
    const team = await this.listTeam(member.orgId);
    const recipient = team.find(({ userId }) => userId === member.userId);
    return recipient ? createPushPayload(newestFirst.toReversed(), recipient, team) : null;
  }

  private async notifyMembers(orgId: string, committedActivities: Activity[]): Promise<void> {
    if (committedActivities.length === 0) return;
    const team = await this.listTeam(orgId);
    await Promise.all(
      team.map(async (recipient) => {
        const payload = createPushPayload(committedActivities, recipient, team);
        if (payload) await this.pushGateway.send([recipient.userId], payload);
      }),
    );
  }

  private listTeam(orgId: string): Promise<TeamMember[]> {
    return this.database
      .select({
        userId: users.id,
        displayName: users.displayName,
        preferences: users.notificationPreferences,
        currency: organisations.currency,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .innerJoin(organisations, eq(organisations.id, memberships.orgId))
      .where(eq(memberships.orgId, orgId));
  }
}
