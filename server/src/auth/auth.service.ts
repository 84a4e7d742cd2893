import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { InjectDatabase, type Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { generateToken, hashSecret, verifySecret } from '../security/secrets.js';
import { UsersService } from '../users/users.service.js';
import { users } from '../users/users.table.js';
import type { Session, SignInRequest, SignUpRequest } from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class AuthService {
  /** Verified in place of a missing user's hash, so that both refusals take the same time. */
  private readonly unknownUserPasswordHash = hashSecret(generateToken());

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  async signUp({ email, password, displayName }: SignUpRequest): Promise<Session> {
    const [user] = await this.database
      .insert(users)
      .values({ email, displayName, passwordHash: await hashSecret(password) })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    if (!user) {
      throw new ApiError({
        statusCode: 409,
        code: 'EMAIL_TAKEN',
        message: 'There is already an account with this e-mail address.',
        details: 'email belongs to an existing user',
      });
    }
    return this.startSession(user.id);
  }

  async signIn({ email, password }: SignInRequest): Promise<Session> {
    const [user] = await this.database.select().from(users).where(eq(users.email, email));
    const passwordHash = user?.passwordHash ?? (await this.unknownUserPasswordHash);
    const isPasswordCorrect = await verifySecret(passwordHash, password);
    if (!user || !isPasswordCorrect) {
      throw new ApiError({
        statusCode: 401,
        code: 'INVALID_CREDENTIALS',
        message: 'The e-mail address or password is incorrect.',
        details: 'email and password do not match a user',
      });
    }
    return this.startSession(user.id);
  }

  private async startSession(userId: string): Promise<Session> {
    return {
      token: await this.sessions.createSession(userId),
      user: await this.users.getUser(userId),
    };
  }
}
