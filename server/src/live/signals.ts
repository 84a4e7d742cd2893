import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database.js';
import type { PushPayload } from '../notifications/notifications.schemas.js';

export const SIGNAL_CHANNEL = 'cuebook_signals';

/** A message to all server instances. PostgreSQL limits its JSON to 8,000 bytes. */
export type Signal =
  | { type: 'recordsChanged'; orgId: string }
  | { type: 'sessionsEnded'; userId: string }
  | { type: 'notification'; sessionId: string; payload: PushPayload };

/** In a transaction, the signal is delivered when the transaction commits. */
export async function publishSignal(executor: QueryExecutor, signal: Signal): Promise<void> {
  await executor.execute(sql`select pg_notify(${SIGNAL_CHANNEL}, ${JSON.stringify(signal)})`);
}
