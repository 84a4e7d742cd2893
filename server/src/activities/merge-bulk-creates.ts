import type { NewActivity } from './activities.table.js';

const MAX_SEPARATE_CREATE_COUNT = 20;

/**
 * Replaces more than `MAX_SEPARATE_CREATE_COUNT` creates of one entity type with the last of them,
 * which counts them all. An import would otherwise fill the feed with one entry per row.
 */
export function mergeBulkCreates(activities: NewActivity[]): NewActivity[] {
  const creates = activities.filter(({ action }) => action === 'create');
  return activities.flatMap((activity) => {
    if (activity.action !== 'create') return [activity];
    const createsOfType = creates.filter(({ entityType }) => entityType === activity.entityType);
    const recordCount = createsOfType.length;
    if (recordCount <= MAX_SEPARATE_CREATE_COUNT) return [activity];
    return activity === createsOfType.at(-1) ? [{ ...activity, recordCount }] : [];
  });
}
