import type { ActivityEntry } from '@/services/api/generated';
import type { FieldValues } from '@/services/api/records';
import { selectRecord } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { draftUpdate, isEmptyUpdate, type MutationDraft } from '@/sync/mutation-drafts';
import { getNextStatuses } from './event-status';
import { addReferenceNames, hasDeletedReference } from './reference-names';

export interface Conflict {
  overwrittenValues: FieldValues;
  /** The same fields as they are now; undefined if the record is deleted. */
  currentValues?: FieldValues;
  /** The mutation that restores the overwritten values, or why there is none. */
  restoration: MutationDraft | 'deleted' | 'restored' | 'referenceDeleted' | 'statusCannotMoveBack';
}

function isStatusMoveRefused(state: RootState, { entityId, changes }: ActivityEntry): boolean {
  const event = selectRecord(state, 'event', entityId);
  if (!event || !changes.status) return false;
  return !getNextStatuses(event.status).some((status) => status === changes.status?.from);
}

/** Compares a conflict entry with the record as the phone has it now. */
export function describeConflict(state: RootState, entry: ActivityEntry): Conflict {
  const fields = Object.keys(entry.changes);
  const values = Object.fromEntries(fields.map((field) => [field, entry.changes[field]?.from]));
  const overwrittenValues = addReferenceNames(state, values);
  const record = selectRecord(state, entry.entityType, entry.entityId);
  if (!record) return { overwrittenValues, restoration: 'deleted' };

  const recordValues: FieldValues = record;
  const currentValues = Object.fromEntries(fields.map((field) => [field, recordValues[field]]));
  const comparison = { overwrittenValues, currentValues: addReferenceNames(state, currentValues) };
  const draft = draftUpdate(entry.entityType, record, values);
  if (isEmptyUpdate(draft)) return { ...comparison, restoration: 'restored' };
  if (hasDeletedReference(state, values)) return { ...comparison, restoration: 'referenceDeleted' };
  return {
    ...comparison,
    restoration: isStatusMoveRefused(state, entry) ? 'statusCannotMoveBack' : draft,
  };
}
