import { Injectable } from '@nestjs/common';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { InjectDatabase, type Database, type QueryExecutor } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { publishSignal } from '../live/signals.js';
import { memberships } from '../memberships/memberships.table.js';
import { generateToken, hashToken } from '../security/secrets.js';
import type { Caller } from './caller.js';
import { sessions } from './sessions.table.js';

const SESSION_EXPIRY = sql`now() + interval '90 days'`;
const RENEWAL_THRESHOLD = sql`now() + interval '89 days'`;

@Injectable()
export class SessionsService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the new session's token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = generateToken();
    await this.database
      .insert(sessions)
      .values({ userId, tokenHash: hashToken(token), expiresAt: SESSION_EXPIRY });
    return token;
  }

  async deleteSession({ sessionId, userId }: Caller): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.id, sessionId));
    await publishSignal(this.database, { type: 'sessionsEnded', userId });
  }

  async deleteUserSessions(
    executor: QueryExecutor,
    userId: string,
    keptSessionId?: string,
  ): Promise<void> {
    const isNotKept = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
    await executor.delete(sessions).where(and(eq(sessions.userId, userId), isNotKept));
    await publishSignal(executor, { type: 'sessionsEnded', userId });
  }

  /** Makes each of the user's tokens answer 401 with the code `MEMBERSHIP_ENDED`. */
  async markMembershipEnded(executor: QueryExecutor, userId: string): Promise<void> {
    await executor.update(sessions).set({ userId: null }).where(eq(sessions.userId, userId));
    await publishSignal(executor, { type: 'sessionsEnded', userId });
  }

  /** Resolves an `Authorization` header, and extends the session at most once a day. */
  async authenticate(authorizationHeader = ''): Promise<Caller> {
    const token = authorizationHeader.replace(/^Bearer /i, '');
    const [session] = await this.database
      .select({
        id: sessions.id,
        userId: sessions.userId,
        isDueForRenewal: sql<boolean>`${sessions.expiresAt} < ${RENEWAL_THRESHOLD}`,
        membership: { id: memberships.id, orgId: memberships.orgId, role: memberships.role },
      })
      .from(sessions)
      .leftJoin(memberships, eq(memberships.userId, sessions.userId))
      .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, sql`now()`)));

    if (!session) {
      throw new ApiError({
        statusCode: 401,
        code: 'UNAUTHENTICATED',
        message: 'Please sign in again.',
        details: 'The Authorization header is missing or holds an unknown or expired token',
      });
    }
    if (session.userId === null) {
      throw new ApiError({
        statusCode: 401,
        code: 'MEMBERSHIP_ENDED',
        message: "You're no longer a member of this organisation.",
        details: 'The token was revoked when its membership ended',
      });
    }
    if (session.isDueForRenewal) {
      await this.database
        .update(sessions)
        .set({ expiresAt: SESSION_EXPIRY })
        .where(eq(sessions.id, session.id));
    }
    return { sessionId: session.id, userId: session.userId, membership: session.membership };
  }
}
