import { z } from 'zod';
import type { SelectOption } from '@/components/form/SearchSelectField';
import { createTextField } from '@/domain/form-fields';
import { quantityField } from '@/domain/quantity-field';
import type { Mutation } from '@/services/api/generated';
import { zMusicEntryRecord, zPackRecord, zRunStepRecord } from '@/services/api/generated/zod.gen';
import type { FieldValues } from '@/services/api/records';
import { selectRecord, selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { sortByKey } from '@/utils/collections';
import { normaliseText } from '@/utils/search';

export type CorrectionField = {
  name: string;
  label: string;
  schema: z.ZodType<unknown, string>;
} & (
  { input: 'text' | 'multiline' | 'number' | 'time' } | { input: 'select'; options: SelectOption[] }
);

const stepShape = zRunStepRecord.shape;
const entryShape = zMusicEntryRecord.shape;
const REQUIRED = { required: "This can't be empty." };

const STEP_FIELDS: CorrectionField[] = [
  {
    name: 'label',
    label: 'What happens',
    input: 'text',
    schema: createTextField(stepShape.label, REQUIRED),
  },
  { name: 'time', label: 'Time', input: 'time', schema: createTextField(stepShape.time) },
  { name: 'note', label: 'Note', input: 'multiline', schema: createTextField(stepShape.note) },
];

const TRACK_FIELDS: CorrectionField[] = [
  {
    name: 'title',
    label: 'Title',
    input: 'text',
    schema: createTextField(entryShape.title, REQUIRED),
  },
  { name: 'artist', label: 'Artist', input: 'text', schema: createTextField(entryShape.artist) },
];

const ARTIST_FIELD: CorrectionField = {
  name: 'artist',
  label: 'Artist',
  input: 'text',
  schema: createTextField(entryShape.artist, REQUIRED),
};

const PACK_NAME_FIELD: CorrectionField = {
  name: 'name',
  label: 'Pack name',
  input: 'text',
  schema: createTextField(zPackRecord.shape.name, REQUIRED),
};

const QUANTITY_FIELD: CorrectionField = {
  name: 'quantity',
  label: 'Quantity',
  input: 'number',
  schema: quantityField,
};

/** Chooses the inventory item, or the pack, that an assignment or a pack item refers to. */
function createTargetField(state: RootState, { itemId }: FieldValues): CorrectionField {
  const targets = selectRecords(state, itemId ? 'equipmentItem' : 'pack');
  return {
    ...(itemId ? { name: 'itemId', label: 'Item' } : { name: 'packId', label: 'Pack' }),
    input: 'select',
    options: sortByKey(targets, ({ name }) => normaliseText(name)).map((target) => ({
      value: target.id,
      label: target.name,
      description: 'category' in target ? target.category : '',
    })),
    schema: z.string().min(1, 'Choose one from your inventory.'),
  };
}

/**
 * Returns the fields that correct a mutation whose type has no editor route, or none for another
 * type. `values` is the record with the mutation applied.
 */
export function listCorrectionFields(
  state: RootState,
  { entityType, operation }: Mutation,
  values: FieldValues,
): CorrectionField[] {
  switch (entityType) {
    case 'runStep':
      return STEP_FIELDS;
    case 'musicEntry':
      return values.kind === 'artist' ? [ARTIST_FIELD] : TRACK_FIELDS;
    case 'pack':
      return [PACK_NAME_FIELD];
    case 'assignment':
    case 'packItem':
      // The server refuses an update of the target.
      return operation === 'create'
        ? [createTargetField(state, values), QUANTITY_FIELD]
        : [QUANTITY_FIELD];
    default:
      return [];
  }
}

/** No correction can be saved once the event or pack that holds the record is deleted. */
export function hasDeletedParent(
  state: RootState,
  { entityType }: Mutation,
  values: FieldValues,
): boolean {
  const parentType = entityType === 'packItem' ? 'pack' : 'event';
  const parentId = values[`${parentType}Id`];
  return typeof parentId === 'string' && !selectRecord(state, parentType, parentId);
}

/** A target that has been deleted starts empty. */
export function getInitialText(field: CorrectionField, values: FieldValues): string {
  const text = String(values[field.name] ?? '');
  const isDeleted = field.input === 'select' && !field.options.some(({ value }) => value === text);
  return isDeleted ? '' : text;
}
