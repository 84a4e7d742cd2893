import { formatFieldValues, splitCamelCase, type FieldText } from '@/domain/field-text';
import type { Mutation } from '@/services/api/generated';
import type { EntityType } from '@/services/api/records';
import type { Formatter } from '@/utils/formatter';

export interface MutationDescription {
  action: string;
  fields: FieldText[];
  editorHref: string | undefined;
}

const ENTITY_NAMES: Partial<Record<EntityType, string>> = {
  assignment: 'equipment for an event',
  attachment: 'file',
  equipmentItem: 'inventory item',
  musicEntry: 'track or artist',
  packingCheck: 'packing list tick',
  runStep: 'step',
  subRental: 'sub-rental',
};

/** The types whose `new` and `edit` routes accept `refusedMutationId`. */
const EDITOR_PATHS: Partial<Record<EntityType, string>> = {
  appointment: '/appointments',
  client: '/clients',
  equipmentItem: '/inventory/items',
  event: '/events',
  request: '/requests',
  subRental: '/sub-rentals',
};

const OPERATION_WORDS = { create: 'New', update: 'Edit to', delete: 'Deleting' };
const BLANK_VALUES: unknown[] = [null, '', false, '0.00'];

function getEditorHref(mutation: Mutation, doesRecordExist: boolean): string | undefined {
  const editorPath = EDITOR_PATHS[mutation.entityType];
  if (!editorPath) return undefined;
  const query = `refusedMutationId=${mutation.id}`;
  if (mutation.operation === 'create') return `${editorPath}/new?${query}`;
  const isEditable = mutation.operation === 'update' && doesRecordExist;
  return isEditable ? `${editorPath}/${mutation.entityId}/edit?${query}` : undefined;
}

export function describeMutation(
  mutation: Mutation,
  doesRecordExist: boolean,
  formatter: Formatter,
): MutationDescription {
  const { entityType, operation, values = {} } = mutation;
  const enteredFields = Object.entries(values).filter(
    ([, value]) => operation !== 'create' || !BLANK_VALUES.includes(value),
  );
  return {
    action: `${OPERATION_WORDS[operation]} ${ENTITY_NAMES[entityType] ?? splitCamelCase(entityType)}`,
    fields: formatFieldValues(Object.fromEntries(enteredFields), formatter),
    editorHref: getEditorHref(mutation, doesRecordExist),
  };
}
