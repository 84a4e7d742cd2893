import { createMutation } from './test-user.js';

export function createClientMutation(name, fields = {}) {
  return createMutation({ entityType: 'client', operation: 'create', values: { name }, ...fields });
}

export async function listClientNames(user) {
  const clients = await user.listRecords('client');
  return clients.map((client) => client.name);
}
