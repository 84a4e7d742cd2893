import type { Mutation } from '@/services/api/generated';
import type { EntityType, FieldValues, RecordOf, ValuesOf } from '@/services/api/records';

/** A mutation before the outbox gives it an id and a time. */
export type MutationDraft = Omit<Mutation, 'id' | 'updatedAt'>;

/** Fields that are sent together when any of them changes. They match the server's `fieldGroups`. */
const FIELD_GROUPS: Partial<Record<EntityType, string[][]>> = {
  appointment: [
    ['start', 'end'],
    ['clientId', 'contactName'],
  ],
  event: [['venueName', 'venueAddress', 'venueLat', 'venueLng']],
  request: [['status', 'eventId']],
};

function pickFields(values: FieldValues, fields: string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

function listChangedFields(
  entityType: EntityType,
  previousValues: FieldValues,
  values: FieldValues,
): string[] {
  const groups = FIELD_GROUPS[entityType] ?? [];
  return Object.keys(values)
    .filter((field) => JSON.stringify(values[field]) !== JSON.stringify(previousValues[field]))
    .flatMap((field) => groups.find((group) => group.includes(field)) ?? field);
}

export function draftCreate<Type extends EntityType>(
  entityType: Type,
  entityId: string,
  values: ValuesOf<Type>,
): MutationDraft {
  return { entityType, entityId, operation: 'create', values };
}

/** Holds only the fields of `values` that differ from `record`, the version that the user saw. */
export function draftUpdate<Type extends EntityType>(
  entityType: Type,
  record: RecordOf<Type>,
  values: Partial<ValuesOf<Type>>,
): MutationDraft {
  const changedFields = listChangedFields(entityType, record, values);
  return {
    entityType,
    entityId: record.id,
    operation: 'update',
    values: pickFields({ ...record, ...values }, changedFields),
    previousValues: pickFields(record, changedFields),
  };
}

export function draftDelete(entityType: EntityType, entityId: string): MutationDraft {
  return { entityType, entityId, operation: 'delete' };
}

export function isEmptyUpdate({ operation, values = {} }: MutationDraft): boolean {
  return operation === 'update' && Object.keys(values).length === 0;
}
