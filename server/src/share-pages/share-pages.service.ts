import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../auth/caller.js';
import { ServerConfig } from '../config/server-config.js';
import { isOneOfIds } from '../database/conditions.js';
import type { QueryExecutor } from '../database/database.js';
import { assertEventExists } from '../events/assert-event-exists.js';
import { ApiError, createNotFoundError } from '../http/api-error.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { ReadOnlyEntity, WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import { generateCode, generateToken, hashSecret, verifySecret } from '../security/secrets.js';
import {
  sharePageValuesSchema,
  type ShareCredentials,
  type SharePageValues,
} from './share-pages.schemas.js';
import { shareAccessTokens, sharePages, type SharePage } from './share-pages.table.js';

const PIN_LENGTH = 6;

async function generatePin() {
  const pin = generateCode('0123456789', PIN_LENGTH);
  return { pin, pinHash: await hashSecret(pin) };
}

/** Devices only pull share pages. The entity declares its reference so that it cascades with its event. */
@Injectable()
export class SharePagesService implements WritableEntity<SharePageValues>, ReadOnlyEntity {
  readonly entityType = 'sharePage';
  readonly table = sharePages;
  readonly valuesSchema = sharePageValuesSchema;
  readonly operations = [];
  readonly references = [{ field: 'eventId', entityType: 'event', onDelete: 'cascade' }] as const;

  constructor(
    private readonly config: ServerConfig,
    private readonly writeTransactions: WriteTransactionService,
    private readonly revisions: RevisionsService,
  ) {}

  getLabel(): string {
    return 'Share page';
  }

  async findRecords(executor: QueryExecutor, ids: string[]) {
    const { id, orgId, eventId, token, active, lockedUntil, createdAt, updatedAt } = sharePages;
    const rows = await executor
      .select({ id, orgId, eventId, token, active, lockedUntil, createdAt, updatedAt })
      .from(sharePages)
      .where(isOneOfIds(id, ids));
    return rows.map((row) => ({ ...row, url: this.formatUrl(row.token) }));
  }

  async createSharePage(member: Member, eventId: string): Promise<ShareCredentials> {
    const { pin, pinHash } = await generatePin();
    return this.writeTransactions.run(member, async (context) => {
      if (await this.findActivePage(context, eventId)) {
        throw new ApiError({
          statusCode: 409,
          code: 'SHARE_PAGE_EXISTS',
          message: 'This event already has a share page.',
          details: `eventId ${eventId} has an active share page`,
        });
      }
      const id = randomUUID();
      const token = generateToken();
      await context.transaction
        .insert(sharePages)
        .values({ id, orgId: member.orgId, eventId, token, pinHash, updatedAt: new Date() });
      await this.revisions.markChanged(context, this.entityType, id);
      return { url: this.formatUrl(token), pin };
    });
  }

  async regeneratePin(member: Member, eventId: string): Promise<ShareCredentials> {
    const { pin, pinHash } = await generatePin();
    return this.writeTransactions.run(member, async (context) => {
      const page = await this.findActivePage(context, eventId);
      if (!page) throw createNotFoundError('An active share page of eventId', eventId);
      await this.updatePage(context, page.id, { pinHash, failedAttempts: 0, lockedUntil: null });
      await context.transaction
        .delete(shareAccessTokens)
        .where(eq(shareAccessTokens.sharePageId, page.id));
      return { url: this.formatUrl(page.token), pin };
    });
  }

  /** Does nothing if the event has no active page. */
  revokeSharePage(member: Member, eventId: string): Promise<void> {
    return this.writeTransactions.run(member, async (context) => {
      const page = await this.findActivePage(context, eventId);
      if (page) await this.updatePage(context, page.id, { active: false });
    });
  }

  verifyPin(page: SharePage, pin: string): Promise<boolean> {
    return verifySecret(page.pinHash, pin);
  }

  async updatePage(context: WriteContext, id: string, values: Partial<SharePage>): Promise<void> {
    await context.transaction
      .update(sharePages)
      .set({ ...values, updatedAt: new Date() })
      .where(eq(sharePages.id, id));
    await this.revisions.markChanged(context, this.entityType, id);
  }

  private async findActivePage(context: WriteContext, eventId: string) {
    await assertEventExists(context, eventId);
    const [page] = await context.transaction
      .select()
      .from(sharePages)
      .where(and(eq(sharePages.eventId, eventId), eq(sharePages.active, true)));
    return page;
  }

  private formatUrl(token: string): string {
    return `${this.config.publicUrl}/share/${token}`;
  }
}
