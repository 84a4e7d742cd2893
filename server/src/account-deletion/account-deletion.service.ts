import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller.js';
import { PasswordsService } from '../auth/passwords.service.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { MembershipsService } from '../memberships/memberships.service.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import type { WriteContext } from '../revisions/write-context.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import { users } from '../users/users.table.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly memberships: MembershipsService,
    private readonly organisations: OrganisationsService,
    private readonly passwords: PasswordsService,
    private readonly writeTransactions: WriteTransactionService,
  ) {}

  async deleteAccount({ userId, membership }: Caller, password: string): Promise<void> {
    await this.passwords.assertPassword(userId, password);
    if (!membership) {
      await this.database.delete(users).where(eq(users.id, userId));
      return;
    }
    await this.writeTransactions.run({ orgId: membership.orgId, userId }, async (context) => {
      await this.leaveOrganisation(context, userId);
      await context.transaction.delete(users).where(eq(users.id, userId));
    });
  }

  /** An organisation always has an Owner, so it is deleted when its only member leaves. */
  private async leaveOrganisation(context: WriteContext, userId: string): Promise<void> {
    const membership = await this.memberships.getMembership(context, userId);
    if (membership.role !== 'owner') return this.memberships.endMembership(context, membership);

    const memberCount = (await this.memberships.listMemberships(context)).length;
    if (memberCount > 1) {
      throw new ApiError({
        statusCode: 409,
        code: 'OWNERSHIP_TRANSFER_REQUIRED',
        message: 'Make someone else the Owner before you delete your account.',
        details: `userId ${userId} is the owner of an organisation with ${memberCount} members`,
      });
    }
    await this.organisations.deleteWithAllRecords(context);
  }
}
