import type { FieldValues } from '@/services/api/records';
import { selectRecord } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import type { MutationDraft } from './mutation-drafts';

/** The first of these fields that a record has is its name. */
const LABEL_FIELDS = ['title', 'name', 'label', 'contactName', 'description', 'fileName', 'artist'];

export function findRecordLabel(
  state: RootState,
  { entityType, entityId, operation, values }: MutationDraft,
): string | undefined {
  const record = operation === 'create' ? undefined : selectRecord(state, entityType, entityId);
  const knownValues: FieldValues = { ...record, ...values };
  return LABEL_FIELDS.map((field) => knownValues[field]).find((value) => typeof value === 'string');
}
