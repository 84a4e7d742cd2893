import { Injectable } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import { appointments } from '../appointments/appointments.table.js';
import { ServerConfig } from '../config/server-config.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { events } from '../events/events.table.js';
import { ApiError } from '../http/api-error.js';
import { memberships } from '../memberships/memberships.table.js';
import { organisations } from '../organisations/organisations.table.js';
import { generateToken, hashToken } from '../security/secrets.js';
import { calendarFeeds } from './calendar-feeds.table.js';
import { createCalendar } from './create-calendar.js';

@Injectable()
export class CalendarFeedsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly config: ServerConfig,
  ) {}

  async getFeedStatus(userId: string) {
    const [feed] = await this.database
      .select()
      .from(calendarFeeds)
      .where(eq(calendarFeeds.userId, userId));
    return { createdAt: feed?.createdAt ?? null };
  }

  /** Replaces the user's earlier link, if any. */
  async createFeed(userId: string) {
    const token = generateToken();
    const values = { tokenHash: hashToken(token), createdAt: new Date() };
    await this.database
      .insert(calendarFeeds)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: calendarFeeds.userId, set: values });
    return { url: `${this.config.publicUrl}/calendar/${token}.ics`, createdAt: values.createdAt };
  }

  async revokeFeed(userId: string): Promise<void> {
    await this.database.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  }

  async renderFeed(token: string): Promise<string> {
    const organisation = await this.getOrganisation(token);
    return createCalendar({
      organisation,
      events: await this.database
        .select()
        .from(events)
        .where(and(eq(events.orgId, organisation.id), ne(events.status, 'cancelled')))
        .orderBy(events.date, events.id),
      appointments: await this.database
        .select()
        .from(appointments)
        .where(eq(appointments.orgId, organisation.id))
        .orderBy(appointments.start, appointments.id),
    });
  }

  private async getOrganisation(token: string) {
    const [row] = await this.database
      .select({ organisation: organisations })
      .from(calendarFeeds)
      .innerJoin(memberships, eq(memberships.userId, calendarFeeds.userId))
      .innerJoin(organisations, eq(organisations.id, memberships.orgId))
      .where(eq(calendarFeeds.tokenHash, hashToken(token)));
    if (row) return row.organisation;
    throw new ApiError({
      statusCode: 410,
      code: 'CALENDAR_FEED_REVOKED',
      message: 'This calendar is no longer available.',
      details: 'token does not match an active calendar feed',
    });
  }
}
