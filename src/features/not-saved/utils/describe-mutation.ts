import { convertToCents } from '@/domain/money';
import type { Mutation } from '@/services/api/generated';
import type { EntityType, FieldValues } from '@/services/api/records';
import type { Formatter } from '@/utils/formatter';

export interface MutationDescription {
  action: string;
  recordLabel: string | undefined;
  fields: { label: string; text: string }[];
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
  client: '/clients',
  event: '/events',
};

const OPERATION_WORDS = { create: 'New', update: 'Edit to', delete: 'Deleting' };
const LABEL_FIELDS = ['title', 'name', 'label', 'contactName', 'description', 'fileName', 'artist'];
const HIDDEN_FIELD_PATTERN = /(Ids?|Lat|Lng|^position|^durationSec)$/;
const AMOUNT_FIELD_PATTERN = /(^fee|Amount|Cost|Price)$/;
const DATE_FIELD_PATTERN = /(^d|D)ate$/;
const BLANK_VALUES: unknown[] = [null, '', false, '0.00'];

function splitCamelCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function formatValue(field: string, value: unknown, formatter: Formatter): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (value === null || value === '') return 'Cleared';
  if (typeof value !== 'string') return JSON.stringify(value);
  if (AMOUNT_FIELD_PATTERN.test(field)) return formatter.formatAmount(convertToCents(value));
  return DATE_FIELD_PATTERN.test(field) ? formatter.formatFullDate(value) : value;
}

function getEditorHref(mutation: Mutation, doesRecordExist: boolean): string | undefined {
  const editorPath = EDITOR_PATHS[mutation.entityType];
  if (!editorPath) return undefined;
  const query = `refusedMutationId=${mutation.id}`;
  if (mutation.operation === 'create') return `${editorPath}/new?${query}`;
  const isEditable = mutation.operation === 'update' && doesRecordExist;
  return isEditable ? `${editorPath}/${mutation.entityId}/edit?${query}` : undefined;
}

/** `record` is the mutation's record as the phone has it now, if it exists. */
export function describeMutation(
  mutation: Mutation,
  record: FieldValues | undefined,
  formatter: Formatter,
): MutationDescription {
  const { entityType, operation, values = {} } = mutation;
  const knownValues = { ...record, ...values };
  return {
    action: `${OPERATION_WORDS[operation]} ${ENTITY_NAMES[entityType] ?? splitCamelCase(entityType)}`,
    recordLabel: LABEL_FIELDS.map((field) => knownValues[field]).find(
      (value) => typeof value === 'string',
    ),
    fields: Object.entries(values)
      .filter(([field]) => !HIDDEN_FIELD_PATTERN.test(field))
      .filter(([, value]) => operation !== 'create' || !BLANK_VALUES.includes(value))
      .map(([field, value]) => ({
        label: field.charAt(0).toUpperCase() + splitCamelCase(field.slice(1)),
        text: formatValue(field, value, formatter),
      })),
    editorHref: getEditorHref(mutation, record !== undefined),
  };
}
