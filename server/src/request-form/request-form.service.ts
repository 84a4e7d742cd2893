import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../auth/caller.js';
import { ServerConfig } from '../config/server-config.js';
import { isOneOfIds } from '../database/conditions.js';
import {
  getSingleRow,
  InjectDatabase,
  type Database,
  type QueryExecutor,
} from '../database/database.js';
import { organisations } from '../organisations/organisations.table.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { ReadOnlyEntity } from '../revisions/synced-entity.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import { generateToken, hasTokenFormat } from '../security/secrets.js';
import type { RequestFormRecord } from './request-form.schemas.js';
import { requestForms } from './request-forms.table.js';

type RequestFormRow = typeof requestForms.$inferSelect;

/** The organisation's public request form: whether it is on, and its link. */
@Injectable()
export class RequestFormService implements ReadOnlyEntity {
  readonly entityType = 'requestForm';

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly config: ServerConfig,
    private readonly revisions: RevisionsService,
    private readonly writeTransactions: WriteTransactionService,
  ) {}

  async findRecords(executor: QueryExecutor, ids: string[]): Promise<RequestFormRecord[]> {
    const rows = await executor.select().from(requestForms).where(isOneOfIds(requestForms.id, ids));
    return rows.map((row) => this.createRecord(row));
  }

  /** Finds the organisation that `token` belongs to, if its form is on. */
  async findOrganisation(token: string): Promise<{ id: string; name: string } | undefined> {
    if (!hasTokenFormat(token)) return undefined;
    const [organisation] = await this.database
      .select({ id: organisations.id, name: organisations.name })
      .from(requestForms)
      .innerJoin(organisations, eq(organisations.id, requestForms.orgId))
      .where(and(eq(requestForms.token, token), eq(requestForms.active, true)));
    return organisation;
  }

  /** Keeps the token, so that a published link works again when the form is turned back on. */
  setActive(owner: Member, active: boolean): Promise<RequestFormRecord> {
    return this.upsertForm(owner, { active });
  }

  replaceLink(owner: Member): Promise<RequestFormRecord> {
    return this.upsertForm(owner, { token: generateToken() });
  }

  private upsertForm(owner: Member, values: Partial<RequestFormRow>): Promise<RequestFormRecord> {
    return this.writeTransactions.run(owner, async (context) => {
      const rows = await context.transaction
        .insert(requestForms)
        .values({ orgId: owner.orgId, token: generateToken(), active: false, ...values })
        .onConflictDoUpdate({ target: requestForms.orgId, set: values })
        .returning();
      const row = getSingleRow(rows);
      await this.revisions.markChanged(context, this.entityType, row.id);
      return this.createRecord(row);
    });
  }

  private createRecord({ id, orgId, token, active }: RequestFormRow): RequestFormRecord {
    return { id, orgId, active, url: `${this.config.publicUrl}/request/${token}` };
  }
}
