import { randomUUID } from 'node:crypto';
import { TEST_ORG_ID } from './factories';

/** Appends an unread entry by a colleague to an in-memory server's feed. */
export function addTestActivity({ database }, values = {}) {
  database.activities.push({
    id: randomUUID(),
    orgId: TEST_ORG_ID,
    sequence: database.activities.length + 1,
    actorId: randomUUID(),
    actorName: 'Sam Okafor',
    action: 'update',
    description: 'moved the date to 19 June',
    entityType: 'event',
    entityId: randomUUID(),
    entityLabel: 'Martin wedding',
    changes: {},
    createdAt: new Date().toISOString(),
    isUnread: true,
    ...values,
  });
}
