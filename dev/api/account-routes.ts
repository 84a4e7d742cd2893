import type { Session, SignInRequest, User } from '@/services/api/generated';
import { convertToUser } from './in-memory-database';
import { Refusal, requireAccount, type RouteRequest, type Routes } from './route';

export const accountRoutes: Routes = {
  'POST /auth/sign-in': ({ database, body }: RouteRequest<SignInRequest>): Session => {
    const account = database.accounts.find(({ email }) => email === body.email);
    if (account?.password !== body.password) {
      throw new Refusal(401, 'INVALID_CREDENTIALS', 'The e-mail address or password is incorrect.');
    }
    return database.createSession(account);
  },

  'POST /auth/sign-out': ({ database, token }: RouteRequest): void => {
    database.accountsByToken.delete(token);
  },

  'GET /me': (request: RouteRequest): User => convertToUser(requireAccount(request)),
};
