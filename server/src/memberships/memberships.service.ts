import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { createOwnerRequiredError } from '../auth/access-errors.js';
import type { Member } from '../auth/caller.js';
import { SessionsService } from '../auth/sessions.service.js';
import { isOneOfIds } from '../database/conditions.js';
import type { QueryExecutor } from '../database/database.js';
import { ApiError, createNotFoundError } from '../http/api-error.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { ReadOnlyEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import { users } from '../users/users.table.js';
import { MembershipLifecycle } from './membership-lifecycle.js';
import { memberships, type Membership, type Role } from './memberships.table.js';

@Injectable()
export class MembershipsService implements ReadOnlyEntity {
  readonly entityType = 'membership';

  constructor(
    private readonly lifecycle: MembershipLifecycle,
    private readonly revisions: RevisionsService,
    private readonly sessions: SessionsService,
    private readonly writeTransactions: WriteTransactionService,
  ) {}

  findRecords(executor: QueryExecutor, ids: string[]) {
    return executor
      .select({
        ...getTableColumns(memberships),
        displayName: users.displayName,
        email: users.email,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(isOneOfIds(memberships.id, ids));
  }

  listMemberships({ transaction, orgId }: WriteContext): Promise<Membership[]> {
    return transaction.select().from(memberships).where(eq(memberships.orgId, orgId));
  }

  async getMembership({ transaction, orgId }: WriteContext, userId: string): Promise<Membership> {
    const [membership] = await transaction
      .select()
      .from(memberships)
      .where(and(eq(memberships.orgId, orgId), eq(memberships.userId, userId)));
    if (!membership) throw createNotFoundError('userId', userId);
    return membership;
  }

  /**
   * Runs a write transaction for the Owner. The role is read again under the organisation's lock,
   * because a concurrent request may have transferred it since the guard ran.
   */
  runAsOwner<Result>(
    owner: Member,
    work: (context: WriteContext, ownerMembership: Membership) => Promise<Result>,
  ): Promise<Result> {
    return this.writeTransactions.run(owner, async (context) => {
      const membership = await this.getMembership(context, owner.userId);
      if (membership.role !== 'owner') throw createOwnerRequiredError(membership.role);
      return work(context, membership);
    });
  }

  async addMember(context: WriteContext, userId: string, role: Role): Promise<void> {
    const [membership] = await context.transaction
      .insert(memberships)
      .values({ orgId: context.orgId, userId, role })
      .onConflictDoNothing({ target: memberships.userId })
      .returning({ id: memberships.id });
    if (!membership) {
      throw new ApiError({
        statusCode: 409,
        code: 'ALREADY_A_MEMBER',
        message: 'You already belong to an organisation.',
        details: `userId ${userId} already has a membership`,
      });
    }
    await this.revisions.markChanged(context, 'membership', membership.id);
    await this.lifecycle.emitMemberAdded(context, userId);
  }

  transferOwnership(owner: Member, newOwnerUserId: string): Promise<void> {
    return this.runAsOwner(owner, async (context, ownerMembership) => {
      const newOwnerMembership = await this.getMembership(context, newOwnerUserId);
      await this.setRole(context, ownerMembership, 'member');
      await this.setRole(context, newOwnerMembership, 'owner');
    });
  }

  async removeMember(owner: Member, userId: string): Promise<void> {
    if (userId === owner.userId) {
      throw new ApiError({
        statusCode: 409,
        code: 'OWNER_CANNOT_BE_REMOVED',
        message: "The Owner can't be removed. Make someone else the Owner first.",
        details: `userId ${userId} has role owner`,
      });
    }
    await this.runAsOwner(owner, async (context) => {
      await this.endMembership(context, await this.getMembership(context, userId));
    });
  }

  /** Deletes the membership and revokes every token of its user. */
  async endMembership(context: WriteContext, { id, userId }: Membership): Promise<void> {
    await context.transaction.delete(memberships).where(eq(memberships.id, id));
    await this.revisions.markDeleted(context, 'membership', [id]);
    await this.sessions.markMembershipEnded(context.transaction, userId);
    await this.lifecycle.emitMemberRemoved(context, userId);
  }

  private async setRole(context: WriteContext, { id }: Membership, role: Role): Promise<void> {
    await context.transaction.update(memberships).set({ role }).where(eq(memberships.id, id));
    await this.revisions.markChanged(context, 'membership', id);
  }
}
