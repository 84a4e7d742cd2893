import type {
  PasswordChange,
  PasswordConfirmation,
  ProfileUpdate,
  Session,
  SignInRequest,
  SignUpRequest,
  User,
} from '@/services/api/generated';
import { convertToUser } from './in-memory-database';
import { Refusal, requireAccount, requirePassword, type RouteRequest, type Routes } from './route';

export const accountRoutes: Routes = {
  'POST /auth/sign-up': ({ database, body }: RouteRequest<SignUpRequest>): Session => {
    if (database.accounts.some(({ email }) => email === body.email)) {
      throw new Refusal(
        409,
        'EMAIL_TAKEN',
        'There is already an account with this e-mail address.',
      );
    }
    return database.createSession(database.createAccount(body));
  },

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

  'POST /auth/password-reset/request': (): void => undefined,

  'POST /auth/verify-password': (request: RouteRequest<PasswordConfirmation>): void => {
    requirePassword(request, request.body.password);
  },

  'POST /auth/change-password': (request: RouteRequest<PasswordChange>): void => {
    requirePassword(request, request.body.currentPassword).password = request.body.newPassword;
  },

  'GET /me': (request: RouteRequest): User => convertToUser(requireAccount(request)),

  'PATCH /me': (request: RouteRequest<ProfileUpdate>): User => {
    const account = requireAccount(request);
    account.displayName = request.body.displayName ?? account.displayName;
    Object.assign(account.notificationPreferences, request.body.notificationPreferences);
    return convertToUser(account);
  },

  'DELETE /me': (request: RouteRequest<PasswordConfirmation>): void => {
    const { database } = request;
    const account = requirePassword(request, request.body.password);
    database.removeMember(account.id);
    database.accounts.splice(database.accounts.indexOf(account), 1);
  },
};
