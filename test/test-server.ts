import { InMemoryServer } from '@dev/api/in-memory-server';
import { TEST_ORG_ID } from './factories';

export const TEST_LOGIN = { email: 'alex@example.com', password: 'correct horse battery' };

/** Creates an in-memory server with one organisation, its Owner and `recordsByType`. */
export function createTestServer(recordsByType = {}) {
  const server = new InMemoryServer();
  const { database } = server;
  database.setRecord(TEST_ORG_ID, 'organisation', TEST_ORG_ID, {
    id: TEST_ORG_ID,
    name: 'Northlight Sound',
    currency: 'EUR',
    timeZone: 'Europe/Paris',
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  const owner = database.createAccount({ ...TEST_LOGIN, displayName: 'Alex Moreau' });
  database.addMember(owner, TEST_ORG_ID, 'owner');
  for (const [entityType, records] of Object.entries(recordsByType)) {
    for (const record of records) database.setRecord(TEST_ORG_ID, entityType, record.id, record);
  }
  return Object.assign(server, {
    owner,
    listRecords: (entityType) => database.listRecords(TEST_ORG_ID, entityType),
  });
}
