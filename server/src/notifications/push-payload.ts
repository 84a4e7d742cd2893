import type { Activity } from '../activities/activities.table.js';
import { describeActivity, getActorName } from '../activities/activity-description.js';
import type { EntityType } from '../revisions/entity-type.js';
import type { NotificationPreferences } from '../users/users.table.js';
import type { PushPayload } from './notifications.schemas.js';

/** Every other entity type is in the category `events`. */
const CATEGORIES: Partial<Record<EntityType, keyof NotificationPreferences>> = {
  attachment: 'files',
  client: 'clients',
  request: 'requests',
};

export interface TeamMember {
  userId: string;
  displayName: string;
  preferences: NotificationPreferences;
  /** The organisation's currency. */
  currency: string;
}

function isNotifiable(activity: Activity, { userId, preferences }: TeamMember): boolean {
  return (
    activity.actorId !== userId &&
    (activity.recipientId === null || activity.recipientId === userId) &&
    preferences[CATEGORIES[activity.entityType] ?? 'events']
  );
}

function formatOtherUpdates(count: number): string {
  if (count === 0) return '';
  return count === 1 ? ' (and 1 more update)' : ` (and ${count} more updates)`;
}

/** Sums up in one payload those of `activities`, oldest first, that `recipient` is to hear about. */
export function createPushPayload(
  activities: Activity[],
  recipient: TeamMember,
  team: TeamMember[],
): PushPayload | null {
  const entries = activities.filter((activity) => isNotifiable(activity, recipient));
  const newest = entries.at(-1);
  if (!newest) return null;

  const { sequence, actorId, entityType, entityId, entityLabel } = newest;
  const actor = team.find((member) => member.userId === actorId);
  const actorName = getActorName(actorId, actor?.displayName ?? null);
  const description = describeActivity(newest, recipient.currency);
  return {
    sequence,
    title: entityLabel,
    body: `${actorName} ${description}${formatOtherUpdates(entries.length - 1)}`,
    record: entries.every((entry) => entry.entityId === entityId) ? { entityType, entityId } : null,
  };
}
