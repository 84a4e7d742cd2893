import { formatFieldValues, splitCamelCase, type FieldText } from '@/domain/field-text';
import { addReferenceNames } from '@/domain/reference-names';
import type { Mutation } from '@/services/api/generated';
import type { EntityType, FieldValues } from '@/services/api/records';
import { selectRecord } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import type { Formatter } from '@/utils/formatter';
import { hasDeletedParent, listCorrectionFields } from './correction-fields';

export interface MutationDescription {
  action: string;
  fields: FieldText[];
  /** Where the mutation is corrected: on a route, in `CorrectionSheet`, or nowhere. */
  editor: { href: string } | 'sheet' | undefined;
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

function findEditor(state: RootState, mutation: Mutation): MutationDescription['editor'] {
  const { id, entityType, entityId, operation } = mutation;
  const record = selectRecord(state, entityType, entityId);
  if (operation === 'delete' || (operation === 'update' && !record)) return undefined;
  // An editor would save the payment's previewed total over a colleague's later payment.
  if (mutation.paymentAmount) return undefined;

  const editorPath = EDITOR_PATHS[entityType];
  if (editorPath) {
    const route = operation === 'create' ? 'new' : `${entityId}/edit`;
    return { href: `${editorPath}/${route}?refusedMutationId=${id}` };
  }
  const values = { ...record, ...mutation.values };
  if (hasDeletedParent(state, mutation, values)) return undefined;
  return listCorrectionFields(state, mutation, values).length > 0 ? 'sheet' : undefined;
}

function isBlank(value: unknown): boolean {
  return BLANK_VALUES.includes(value) || (Array.isArray(value) && value.length === 0);
}

function getEnteredValues({ operation, values = {}, paymentAmount }: Mutation): FieldValues {
  if (paymentAmount) return { paymentAmount };
  if (operation !== 'create') return values;
  // A create carries every field, including those that the user left blank.
  return Object.fromEntries(Object.entries(values).filter(([, value]) => !isBlank(value)));
}

export function describeMutation(
  state: RootState,
  mutation: Mutation,
  formatter: Formatter,
): MutationDescription {
  const { entityType, operation } = mutation;
  return {
    action: `${OPERATION_WORDS[operation]} ${ENTITY_NAMES[entityType] ?? splitCamelCase(entityType)}`,
    fields: formatFieldValues(addReferenceNames(state, getEnteredValues(mutation)), formatter),
    editor: findEditor(state, mutation),
  };
}
