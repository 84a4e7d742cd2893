import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { lt, sql } from 'drizzle-orm';
import { passwordResetTokens } from '../auth/password-reset-tokens.table.js';
import { sessions } from '../auth/sessions.table.js';
import { removeQueryParameters } from '../database/database-errors.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { invites } from '../invites/invites.table.js';
import { rateLimits } from '../rate-limits/rate-limits.table.js';
import { shareAccessTokens } from '../share-pages/share-pages.table.js';

const PRUNE_INTERVAL_MS = 60 * 60 * 1000;

export const EXPIRING_TABLES = [
  invites,
  passwordResetTokens,
  rateLimits,
  sessions,
  shareAccessTokens,
];

/** Only reclaims space: every reader checks `expiresAt` itself. Instances may prune concurrently. */
@Injectable()
export class ExpiredRowsService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(ExpiredRowsService.name);
  private timer?: NodeJS.Timeout;

  constructor(@InjectDatabase() private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    this.timer = setInterval(() => void this.pruneExpiredRows(), PRUNE_INTERVAL_MS);
    await this.pruneExpiredRows();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  /** Logs a failure instead of throwing it, because the next run deletes the same rows. */
  async pruneExpiredRows(): Promise<void> {
    try {
      for (const table of EXPIRING_TABLES) {
        await this.database.delete(table).where(lt(table.expiresAt, sql`now()`));
      }
    } catch (error) {
      this.logger.warn(removeQueryParameters(error));
    }
  }
}
