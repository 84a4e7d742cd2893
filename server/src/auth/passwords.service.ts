import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import {
  getSingleRow,
  InjectDatabase,
  type Database,
  type QueryExecutor,
} from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { hashSecret, verifySecret } from '../security/secrets.js';
import { users } from '../users/users.table.js';
import type { PasswordChange } from './auth.schemas.js';
import type { Caller } from './caller.js';
import { passwordResetTokens } from './password-reset-tokens.table.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class PasswordsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly sessions: SessionsService,
  ) {}

  /** Refuses with 403, because the app treats a 401 as the end of the session. */
  async assertPassword(userId: string, password: string): Promise<void> {
    const user = getSingleRow(await this.database.select().from(users).where(eq(users.id, userId)));
    if (await verifySecret(user.passwordHash, password)) return;
    throw new ApiError({
      statusCode: 403,
      code: 'INCORRECT_PASSWORD',
      message: 'That password is incorrect.',
      details: `password does not match the hash of userId ${userId}`,
    });
  }

  async changePassword({ userId, sessionId }: Caller, change: PasswordChange): Promise<void> {
    await this.assertPassword(userId, change.currentPassword);
    await this.database.transaction((transaction) =>
      this.replacePassword(transaction, userId, change.newPassword, sessionId),
    );
  }

  /** Also revokes the user's reset tokens, and every session except `keptSessionId`. */
  async replacePassword(
    transaction: QueryExecutor,
    userId: string,
    password: string,
    keptSessionId?: string,
  ): Promise<void> {
    const passwordHash = await hashSecret(password);
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await transaction.delete(passwordResetTokens).where(eq(passwordResetTokens.userId, userId));
    await this.sessions.deleteUserSessions(transaction, userId, keptSessionId);
  }
}
