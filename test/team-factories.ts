import { TEST_ORG_ID } from './factories';
import { createTestServer } from './test-server';

export const MEMBER_ACCOUNT = {
  email: 'sam@example.com',
  password: 'sam’s password',
  displayName: 'Sam Okafor',
};

/** Creates an in-memory server whose organisation has one member beside its Owner. */
export function createServerWithMember() {
  const server = createTestServer();
  const member = server.database.createAccount(MEMBER_ACCOUNT);
  server.database.addMember(member, TEST_ORG_ID, 'member');
  return { server, member };
}
