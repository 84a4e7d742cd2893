import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { InjectDatabase, type Database, type QueryExecutor } from '../database/database.js';
import { events } from '../events/events.table.js';
import { organisations } from '../organisations/organisations.table.js';
import type { WriteContext } from '../revisions/write-context.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import { generateToken, hashToken, hasTokenFormat } from '../security/secrets.js';
import { SharePagesService } from './share-pages.service.js';
import { shareAccessTokens, sharePages, type SharePage } from './share-pages.table.js';

const MAX_FAILED_ATTEMPTS = 5;
const LOCK_DURATION_MS = 15 * 60 * 1000;
export const ACCESS_DURATION_MS = 24 * 60 * 60 * 1000;

export type ActiveSharePage = SharePage & { organisationName: string; eventTitle: string };

export type PinOutcome =
  | { status: 'correct'; accessToken: string }
  | { status: 'wrong'; remainingAttemptCount: number }
  | { status: 'locked'; remainingLockMs: number }
  | { status: 'unavailable' };

/** Returns 0 for a page that is not locked. */
export function getRemainingLockMs({ lockedUntil }: SharePage): number {
  return lockedUntil ? Math.max(0, lockedUntil.getTime() - Date.now()) : 0;
}

/** Decides whether a visitor may read a share page. */
@Injectable()
export class ShareAccessService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly writeTransactions: WriteTransactionService,
    private readonly sharePages: SharePagesService,
  ) {}

  async findActivePage(
    token: string,
    executor: QueryExecutor = this.database,
  ): Promise<ActiveSharePage | undefined> {
    if (!hasTokenFormat(token)) return undefined;
    const [page] = await executor
      .select({
        ...getTableColumns(sharePages),
        organisationName: organisations.name,
        eventTitle: events.title,
      })
      .from(sharePages)
      .innerJoin(organisations, eq(organisations.id, sharePages.orgId))
      .innerJoin(events, eq(events.id, sharePages.eventId))
      .where(and(eq(sharePages.token, token), eq(sharePages.active, true)));
    return page;
  }

  async hasAccess(page: SharePage, accessToken: unknown): Promise<boolean> {
    if (typeof accessToken !== 'string') return false;
    const isValidToken = and(
      eq(shareAccessTokens.tokenHash, hashToken(accessToken)),
      eq(shareAccessTokens.sharePageId, page.id),
      gt(shareAccessTokens.expiresAt, new Date()),
    );
    return (await this.database.$count(shareAccessTokens, isValidToken)) > 0;
  }

  /** The write transaction serialises attempts, so concurrent guesses cannot exceed the limit. */
  checkPin({ orgId, token }: SharePage, pin: string): Promise<PinOutcome> {
    return this.writeTransactions.run({ orgId, userId: null }, async (context) => {
      const page = await this.findActivePage(token, context.transaction);
      if (!page) return { status: 'unavailable' };
      const remainingLockMs = getRemainingLockMs(page);
      if (remainingLockMs > 0) return { status: 'locked', remainingLockMs };

      return (await this.sharePages.verifyPin(page, pin))
        ? this.grantAccess(context, page)
        : this.recordFailedAttempt(context, page);
    });
  }

  private async grantAccess({ transaction }: WriteContext, page: SharePage): Promise<PinOutcome> {
    const accessToken = generateToken();
    await transaction
      .update(sharePages)
      .set({ failedAttempts: 0 })
      .where(eq(sharePages.id, page.id));
    await transaction.insert(shareAccessTokens).values({
      tokenHash: hashToken(accessToken),
      sharePageId: page.id,
      expiresAt: new Date(Date.now() + ACCESS_DURATION_MS),
    });
    return { status: 'correct', accessToken };
  }

  private async recordFailedAttempt(
    context: WriteContext,
    page: ActiveSharePage,
  ): Promise<PinOutcome> {
    const failedAttempts = page.failedAttempts + 1;
    if (failedAttempts < MAX_FAILED_ATTEMPTS) {
      await context.transaction
        .update(sharePages)
        .set({ failedAttempts })
        .where(eq(sharePages.id, page.id));
      return { status: 'wrong', remainingAttemptCount: MAX_FAILED_ATTEMPTS - failedAttempts };
    }

    const lockedUntil = new Date(Date.now() + LOCK_DURATION_MS);
    await this.sharePages.updatePage(context, page.id, { failedAttempts: 0, lockedUntil });
    context.activities.push({
      action: 'lock',
      entityType: 'sharePage',
      entityId: page.id,
      entityLabel: page.eventTitle,
    });
    return { status: 'locked', remainingLockMs: LOCK_DURATION_MS };
  }
}
