import type { DescriptionPart } from './activities.schemas.js';
import type { Activity, ActivityAction } from './activities.table.js';
import { describeFieldChanges, getFieldName, type Phrase } from './field-descriptions.js';

const MAX_LISTED_CHANGE_COUNT = 2;

const LIST_FORMAT = new Intl.ListFormat('en-GB');

type DescribedActivity = Pick<
  Activity,
  'action' | 'actorId' | 'entityType' | 'recordCount' | 'changes' | 'createdAt'
>;

function describeCreate({ actorId, entityType, recordCount }: DescribedActivity): string {
  if (recordCount > 1) return `added this ${entityType} and ${recordCount - 1} others`;
  if (entityType === 'attachment') return 'uploaded this file';
  return actorId === null
    ? `sent this ${entityType} through your form`
    : `added this ${entityType}`;
}

function listUpdatePhrases({ changes, createdAt }: DescribedActivity, currency: string): Phrase[] {
  if (changes.status?.to === 'converted') return [{ text: 'converted this request to an event' }];
  const phrases = describeFieldChanges(changes, { currency, createdAt });
  if (phrases.length <= MAX_LISTED_CHANGE_COUNT + 1) return phrases;
  return [
    ...phrases.slice(0, MAX_LISTED_CHANGE_COUNT),
    { text: `made ${phrases.length - MAX_LISTED_CHANGE_COUNT} other changes` },
  ];
}

/** Joins the phrases as in "a, b and c". */
function convertToParts(phrases: Phrase[]): DescriptionPart[] {
  return phrases.flatMap(({ text, valuePart }, index) => {
    const separator = index === phrases.length - 1 ? ' and ' : ', ';
    const textPart = { text: index === 0 ? text : separator + text };
    return valuePart ? [textPart, valuePart] : [textPart];
  });
}

function describeConflict({ changes }: DescribedActivity): string {
  const fieldNames = new Set(Object.keys(changes).map(getFieldName));
  return `replaced your change to the ${LIST_FORMAT.format(fieldNames)}`;
}

/** The actions whose sentence holds no date, time or amount. */
const DESCRIBERS: Record<
  Exclude<ActivityAction, 'update'>,
  (activity: DescribedActivity) => string
> = {
  create: describeCreate,
  delete: ({ entityType }) => `deleted this ${entityType}`,
  conflict: describeConflict,
  lock: () => 'entered a wrong PIN 5 times, which locked the share page',
};

/**
 * Returns what the actor did, such as "moved the date to 19 June". The feed and notifications
 * show it after the actor's name, under the entry's `entityLabel`.
 */
export function listDescriptionParts(
  activity: DescribedActivity,
  currency: string,
): DescriptionPart[] {
  if (activity.action === 'update') return convertToParts(listUpdatePhrases(activity, currency));
  return [{ text: DESCRIBERS[activity.action](activity) }];
}

export function joinParts(parts: DescriptionPart[]): string {
  return parts.map((part) => part.text).join('');
}

export function describeActivity(activity: DescribedActivity, currency: string): string {
  return joinParts(listDescriptionParts(activity, currency));
}

/** `displayName` is null if the actor is a visitor or has deleted their account. */
export function getActorName(actorId: string | null, displayName: string | null): string {
  return displayName ?? (actorId === null ? 'Someone' : 'A former member');
}
