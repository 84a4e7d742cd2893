import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller.js';
import { getSingleRow, InjectDatabase, type Database } from '../database/database.js';
import { memberships } from '../memberships/memberships.table.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import type { ProfileUpdate, User } from './users.schemas.js';
import { users } from './users.table.js';

@Injectable()
export class UsersService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly writeTransactions: WriteTransactionService,
    private readonly revisions: RevisionsService,
  ) {}

  async getUser(userId: string): Promise<User> {
    const rows = await this.database
      .select({
        id: users.id,
        email: users.email,
        displayName: users.displayName,
        orgId: memberships.orgId,
        notificationPreferences: users.notificationPreferences,
      })
      .from(users)
      .leftJoin(memberships, eq(memberships.userId, users.id))
      .where(eq(users.id, userId));
    return getSingleRow(rows);
  }

  async updateProfile(caller: Caller, update: ProfileUpdate): Promise<User> {
    if (update.displayName) await this.updateDisplayName(caller, update.displayName);
    if (update.notificationPreferences) {
      // Merged in SQL, so that concurrent changes to different categories both apply.
      const changedPreferences = JSON.stringify(update.notificationPreferences);
      await this.database
        .update(users)
        .set({
          notificationPreferences: sql`${users.notificationPreferences} || ${changedPreferences}::jsonb`,
        })
        .where(eq(users.id, caller.userId));
    }
    return this.getUser(caller.userId);
  }

  private async updateDisplayName(
    { userId, membership }: Caller,
    displayName: string,
  ): Promise<void> {
    if (!membership) {
      await this.database.update(users).set({ displayName }).where(eq(users.id, userId));
      return;
    }
    await this.writeTransactions.run({ orgId: membership.orgId, userId }, async (context) => {
      await context.transaction.update(users).set({ displayName }).where(eq(users.id, userId));
      // Colleagues read the display name from the membership record.
      await this.revisions.markChanged(context, 'membership', membership.id);
    });
  }
}
