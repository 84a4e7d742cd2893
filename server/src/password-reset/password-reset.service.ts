import { Injectable, Logger } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { passwordResetTokens } from '../auth/password-reset-tokens.table.js';
import { PasswordsService } from '../auth/passwords.service.js';
import { ServerConfig } from '../config/server-config.js';
import { removeQueryParameters } from '../database/database-errors.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { Mailer } from '../mail/mailer.js';
import { generateToken, hashToken } from '../security/secrets.js';
import { users } from '../users/users.table.js';
import { createPasswordResetMail } from './password-reset-mail.js';

function matchUsableToken(token: string) {
  return and(
    eq(passwordResetTokens.tokenHash, hashToken(token)),
    gt(passwordResetTokens.expiresAt, sql`now()`),
  );
}

@Injectable()
export class PasswordResetService {
  private readonly logger = new Logger(PasswordResetService.name);

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly config: ServerConfig,
    private readonly mailer: Mailer,
    private readonly passwords: PasswordsService,
  ) {}

  async requestReset(email: string): Promise<void> {
    const [user] = await this.database
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email));
    if (!user) return;
    // Not awaited: a slower reply or an SMTP error would reveal that the address has an account.
    this.sendResetLink(user.id, email).catch((error: unknown) =>
      this.logger.error(removeQueryParameters(error)),
    );
  }

  /** Returns undefined unless `token` is unused and unexpired. Does not consume it. */
  async findAccountEmail(token: string): Promise<string | undefined> {
    const [user] = await this.database
      .select({ email: users.email })
      .from(passwordResetTokens)
      .innerJoin(users, eq(users.id, passwordResetTokens.userId))
      .where(matchUsableToken(token));
    return user?.email;
  }

  async confirmReset(token: string, password: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const [resetToken] = await transaction
        .delete(passwordResetTokens)
        .where(matchUsableToken(token))
        .returning();
      if (!resetToken) {
        throw new ApiError({
          statusCode: 400,
          code: 'RESET_LINK_EXPIRED',
          message: 'This link has expired or has already been used. Ask for a new one.',
          details: 'token does not match an unused, unexpired reset token',
        });
      }
      await this.passwords.replacePassword(transaction, resetToken.userId, password);
    });
  }

  private async sendResetLink(userId: string, email: string): Promise<void> {
    const token = generateToken();
    await this.database
      .insert(passwordResetTokens)
      .values({ userId, tokenHash: hashToken(token), expiresAt: sql`now() + interval '1 hour'` });
    const resetUrl = `${this.config.publicUrl}/reset-password?token=${token}`;
    await this.mailer.send(createPasswordResetMail(email, resetUrl));
  }
}
