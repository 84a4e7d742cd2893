import { randomUUID } from 'node:crypto';
import type { Invite, Session } from '../../src/services/api/generated';
import { ApiUser, createAddressHeader, sendJsonRequest } from './api-user';

export const TEST_PASSWORD = 'correct horse battery';

interface Server {
  url: string;
}

async function authenticateUser(server: Server, path: string, body: object): Promise<ApiUser> {
  const url = server.url + path;
  const session = await sendJsonRequest<Session>('POST', url, createAddressHeader(), body);
  return new ApiUser(server.url, session);
}

export function signIn(server: Server, email: string, password = TEST_PASSWORD): Promise<ApiUser> {
  return authenticateUser(server, '/auth/sign-in', { email, password });
}

/** Only the development entry point seeds this account. */
export function signInAsDemoOwner(server: Server): Promise<ApiUser> {
  return signIn(server, 'alex@northlight.test', 'cuebook-demo');
}

/** Signs up a user who has no organisation. */
export function createUser(server: Server, displayName = 'Alex Moreau'): Promise<ApiUser> {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  return authenticateUser(server, '/auth/sign-up', { email, password: TEST_PASSWORD, displayName });
}

/** Signs up the Owner of a new, empty organisation. */
export async function createOwner(server: Server): Promise<ApiUser> {
  const owner = await createUser(server);
  const organisation = { name: 'Northlight Sound', currency: 'EUR', timeZone: 'Europe/Paris' };
  await owner.sendRequest('POST', '/organisations', organisation);
  await owner.reloadProfile();
  return owner;
}

/** Signs up a member of the Owner's organisation. */
export async function createMember(
  server: Server,
  owner: ApiUser,
  displayName = 'Sam Okafor',
): Promise<ApiUser> {
  const member = await createUser(server, displayName);
  const { code } = await owner.sendRequest<Invite>('POST', '/invites');
  await member.sendRequest('POST', '/invites/accept', { code });
  await member.reloadProfile();
  return member;
}
