import type { ErrorBody } from '@/services/api/generated';
import type { Account, InMemoryDatabase } from './in-memory-database';

export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(statusCode: number, code: string, message: string) {
    super(code);
    this.body = { statusCode, code, message, details: code };
  }
}

export interface RouteRequest<Body = unknown> {
  database: InMemoryDatabase;
  body: Body;
  query: URLSearchParams;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  token: string;
}

/** Handlers by `METHOD /path`. Each declares its body and reply with the generated API types. */
export type Routes = Record<string, (request: RouteRequest<never>) => unknown>;

export function requireAccount({ database, token }: RouteRequest): Account {
  const account = database.accountsByToken.get(token);
  if (database.endedMembershipTokens.has(token)) {
    throw new Refusal(401, 'MEMBERSHIP_ENDED', "You're no longer a member of this organisation.");
  }
  if (!account) throw new Refusal(401, 'UNAUTHENTICATED', 'Please sign in again.');
  return account;
}

export function requirePassword(request: RouteRequest, password: string): Account {
  const account = requireAccount(request);
  if (account.password !== password)
    throw new Refusal(403, 'INCORRECT_PASSWORD', 'That password is incorrect.');
  return account;
}

export function requireMember(request: RouteRequest): { userId: string; orgId: string } {
  const { id: userId, orgId } = requireAccount(request);
  if (!orgId)
    throw new Refusal(403, 'ORGANISATION_REQUIRED', 'Create or join an organisation first.');
  return { userId, orgId };
}

export function requireOwner(request: RouteRequest): { userId: string; orgId: string } {
  const member = requireMember(request);
  const isOwner = request.database
    .listRecords(member.orgId, 'membership')
    .some(({ userId, role }) => userId === member.userId && role === 'owner');
  if (!isOwner) throw new Refusal(403, 'OWNER_REQUIRED', 'Only the Owner can do that.');
  return member;
}
