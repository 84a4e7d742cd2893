import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Member } from '../auth/caller.js';
import { PasswordsService } from '../auth/passwords.service.js';
import {
  getSingleRow,
  InjectDatabase,
  type Database,
  type QueryExecutor,
} from '../database/database.js';
import { isOneOfIds } from '../database/conditions.js';
import { MembershipLifecycle } from '../memberships/membership-lifecycle.js';
import { MembershipsService } from '../memberships/memberships.service.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { ReadOnlyEntity } from '../revisions/synced-entity.js';
import { createWriteContext, type WriteContext } from '../revisions/write-context.js';
import type { OrganisationDetails, OrganisationUpdate } from './organisations.schemas.js';
import { organisations } from './organisations.table.js';

const RECORD_COLUMNS = {
  id: organisations.id,
  name: organisations.name,
  currency: organisations.currency,
  timeZone: organisations.timeZone,
  createdAt: organisations.createdAt,
};

@Injectable()
export class OrganisationsService implements ReadOnlyEntity {
  readonly entityType = 'organisation';

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly lifecycle: MembershipLifecycle,
    private readonly memberships: MembershipsService,
    private readonly passwords: PasswordsService,
    private readonly revisions: RevisionsService,
  ) {}

  findRecords(executor: QueryExecutor, ids: string[]) {
    return executor
      .select(RECORD_COLUMNS)
      .from(organisations)
      .where(isOneOfIds(organisations.id, ids));
  }

  async createOrganisation(userId: string, details: OrganisationDetails) {
    return this.database.transaction(async (transaction) => {
      const organisation = getSingleRow(
        await transaction.insert(organisations).values(details).returning(RECORD_COLUMNS),
      );
      const context = createWriteContext(transaction, { orgId: organisation.id, userId });
      await this.revisions.markChanged(context, 'organisation', organisation.id);
      await this.memberships.addMember(context, userId, 'owner');
      return organisation;
    });
  }

  updateOrganisation(owner: Member, update: OrganisationUpdate) {
    return this.memberships.runAsOwner(owner, async (context) => {
      const rows = await context.transaction
        .update(organisations)
        .set(update)
        .where(eq(organisations.id, owner.orgId))
        .returning(RECORD_COLUMNS);
      await this.revisions.markChanged(context, 'organisation', owner.orgId);
      return getSingleRow(rows);
    });
  }

  async deleteOrganisation(owner: Member, password: string): Promise<void> {
    await this.passwords.assertPassword(owner.userId, password);
    await this.memberships.runAsOwner(owner, (context) => this.deleteWithAllRecords(context));
  }

  /** Ends every membership, then deletes the organisation; foreign keys cascade to its records. */
  async deleteWithAllRecords(context: WriteContext): Promise<void> {
    for (const membership of await this.memberships.listMemberships(context)) {
      await this.memberships.endMembership(context, membership);
    }
    await this.lifecycle.emitOrganisationDeleting(context);
    await context.transaction.delete(organisations).where(eq(organisations.id, context.orgId));
  }
}
