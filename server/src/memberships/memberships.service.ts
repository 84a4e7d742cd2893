import { Injectable } from '@nestjs/common';
import { eq, getTableColumns } from 'drizzle-orm';
import { isOneOfIds } from '../database/conditions.js';
import type { QueryExecutor } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { ReadOnlyEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { users } from '../users/users.table.js';
import { memberships, type Role } from './memberships.table.js';

@Injectable()
export class MembershipsService implements ReadOnlyEntity {
  readonly entityType = 'membership';

  constructor(private readonly revisions: RevisionsService) {}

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
  }
}
