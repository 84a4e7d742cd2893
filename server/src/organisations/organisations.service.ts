import { Injectable } from '@nestjs/common';
import {
  getSingleRow,
  InjectDatabase,
  type Database,
  type QueryExecutor,
} from '../database/database.js';
import { isOneOfIds } from '../database/conditions.js';
import { MembershipsService } from '../memberships/memberships.service.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { ReadOnlyEntity } from '../revisions/synced-entity.js';
import { createWriteContext } from '../revisions/write-context.js';
import type { OrganisationDetails } from './organisations.schemas.js';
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
    private readonly memberships: MembershipsService,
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
}
