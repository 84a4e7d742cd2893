import { mergeBulkCreates } from '../src/activities/merge-bulk-creates.js';

function createActivities(count, action, entityType) {
  return Array.from({ length: count }, (_, index) => ({
    action,
    entityType,
    entityId: `${entityType}-${index}`,
    entityLabel: `${index}`,
  }));
}

describe('mergeBulkCreates', () => {
  it('counts each entity type separately', () => {
    const clientCreates = createActivities(21, 'create', 'client');
    const eventCreates = createActivities(30, 'create', 'event');

    expect(mergeBulkCreates([...clientCreates, ...eventCreates])).toMatchObject([
      { entityId: 'client-20', recordCount: 21 },
      { entityId: 'event-29', recordCount: 30 },
    ]);
  });

  it.each(['update', 'delete', 'conflict'])('keeps every %s entry', (action) => {
    const activities = createActivities(21, action, 'client');

    expect(mergeBulkCreates(activities)).toEqual(activities);
  });
});
