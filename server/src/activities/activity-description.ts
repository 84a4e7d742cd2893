import type { Activity, ActivityAction } from './activities.table.js';
import { describeFieldChanges, getFieldName } from './field-descriptions.js';

const MAX_LISTED_CHANGE_COUNT = 2;

const LIST_FORMAT = new Intl.ListFormat('en-GB');

type DescribedActivity = Pick<
  Activity,
  'action' | 'actorId' | 'entityType' | 'recordCount' | 'changes' | 'createdAt'
>;

type Describer = (activity: DescribedActivity, currency: string) => string;

function describeCreate({ actorId, entityType, recordCount }: DescribedActivity): string {
  if (recordCount > 1) return `added this ${entityType} and ${recordCount - 1} others`;
  if (entityType === 'attachment') return 'uploaded this file';
  return actorId === null
    ? `sent this ${entityType} through your form`
    : `added this ${entityType}`;
}

function describeUpdate({ changes, createdAt }: DescribedActivity, currency: string): string {
  if (changes.status?.to === 'converted') return 'converted this request to an event';
  const phrases = describeFieldChanges(changes, { currency, createdAt });
  if (phrases.length <= MAX_LISTED_CHANGE_COUNT + 1) return LIST_FORMAT.format(phrases);
  return LIST_FORMAT.format([
    ...phrases.slice(0, MAX_LISTED_CHANGE_COUNT),
    `made ${phrases.length - MAX_LISTED_CHANGE_COUNT} other changes`,
  ]);
}

function describeConflict({ changes }: DescribedActivity): string {
  const fieldNames = new Set(Object.keys(changes).map(getFieldName));
  return `replaced your change to the ${LIST_FORMAT.format(fieldNames)}`;
}

const DESCRIBERS: Record<ActivityAction, Describer> = {
  create: describeCreate,
  update: describeUpdate,
  delete: ({ entityType }) => `deleted this ${entityType}`,
  conflict: describeConflict,
  lock: () => 'entered a wrong PIN 5 times, which locked the share page',
};

/**
 * Returns what the actor did, such as "moved the date to 19 June". The feed and notifications
 * show it after the actor's name, under the entry's `entityLabel`.
 */
export function describeActivity(activity: DescribedActivity, currency: string): string {
  return DESCRIBERS[activity.action](activity, currency);
}

/** `displayName` is null if the actor is a visitor or has deleted their account. */
export function getActorName(actorId: string | null, displayName: string | null): string {
  return displayName ?? (actorId === null ? 'Someone' : 'A former member');
}
