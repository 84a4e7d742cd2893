import type { ThrottlerStorage } from '@nestjs/throttler';
import { sql } from 'drizzle-orm';
import { getSingleRow, type Database } from '../database/database.js';
import { rateLimits } from './rate-limits.table.js';

/** Fixed-window counters that all server instances share. */
export class PostgresThrottlerStorage implements ThrottlerStorage {
  constructor(private readonly database: Database) {}

  async increment(key: string, windowMs: number, limit: number) {
    const windowEnd = sql`now() + ${windowMs} * interval '1 millisecond'`;
    const hasExpired = sql`${rateLimits.expiresAt} <= now()`;
    const rows = await this.database
      .insert(rateLimits)
      .values({ key, hitCount: 1, expiresAt: windowEnd })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          hitCount: sql`case when ${hasExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
          expiresAt: sql`case when ${hasExpired} then ${windowEnd} else ${rateLimits.expiresAt} end`,
        },
      })
      .returning();
    const { hitCount, expiresAt } = getSingleRow(rows);
    const remainingSeconds = Math.ceil((expiresAt.getTime() - Date.now()) / 1000);
    return {
      totalHits: hitCount,
      isBlocked: hitCount > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    };
  }
}
