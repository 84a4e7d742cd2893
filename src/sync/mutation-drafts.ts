import type { Mutation } from '@/services/api/generated';
import type { EntityType, FieldValues, RecordOf, ValuesOf } from '@/services/api/records';

/** A mutation before the outbox gives it an id and a time. */
export type MutationDraft = Omit<Mutation, 'id' | 'updatedAt'>;

/** Fields that are sent together when any of them changes. */
const FIELD_GROUPS = [['venueName', 'venueAddress', 'venueLat', 'venueLng']];

function pickFields(values: FieldValues, fields: string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

function listChangedFields(previousValues: FieldValues, values: FieldValues): string[] {
  return Object.keys(values)
    .filter((field) => JSON.stringify(values[field]) !== JSON.stringify(previousValues[field]))
    .flatMap((field) => FIELD_GROUPS.find((group) => group.includes(field)) ?? field);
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
  const changedFields = listChangedFields(record, values);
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
