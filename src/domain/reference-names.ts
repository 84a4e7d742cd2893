import type { FieldValues } from '@/services/api/records';
import { selectRecord } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { selectMembership } from './organisation-selectors';

/** The fields that hold the id of a named record, and the key under which the name is shown. */
const REFERENCES = [
  { field: 'eventId', entityType: 'event', nameKey: 'event' },
  { field: 'clientId', entityType: 'client', nameKey: 'client' },
  { field: 'packId', entityType: 'pack', nameKey: 'pack' },
  { field: 'itemId', entityType: 'equipmentItem', nameKey: 'item' },
] as const;

/** `name` is undefined if the record is deleted. */
function listReferences(state: RootState, values: FieldValues) {
  return REFERENCES.flatMap(({ field, entityType, nameKey }) => {
    const id = values[field];
    if (typeof id !== 'string') return [];
    const record = selectRecord(state, entityType, id);
    return { nameKey, name: record && ('title' in record ? record.title : record.name) };
  });
}

/** A name is undefined if the user is no longer a member. Returns undefined without the field. */
function listTeamNames(state: RootState, { assignedUserIds }: FieldValues) {
  if (!Array.isArray(assignedUserIds)) return undefined;
  return assignedUserIds.map((userId: string) => selectMembership(state, userId)?.displayName);
}

/** Adds the names of the records and members that `values` refers to by id. */
export function addReferenceNames(state: RootState, values: FieldValues): FieldValues {
  const names: FieldValues = {};
  for (const { nameKey, name } of listReferences(state, values)) {
    names[nameKey] = name ?? `A deleted ${nameKey}`;
  }
  const teamNames = listTeamNames(state, values);
  if (teamNames) {
    names.team = teamNames.map((name) => name ?? 'A former member').join(', ') || 'Nobody';
  }
  return { ...names, ...values };
}

export function hasDeletedReference(state: RootState, values: FieldValues): boolean {
  const recordNames = listReferences(state, values).map(({ name }) => name);
  return [...recordNames, ...(listTeamNames(state, values) ?? [])].includes(undefined);
}
