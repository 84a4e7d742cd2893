import type { ImportPreview } from '@/services/api/generated';
import type { FieldValues } from '@/services/api/records';
import { selectRecord } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { draftUpdate, type MutationDraft } from '@/sync/mutation-drafts';

/** Converts a preview of clients, events or equipment to ordinary mutations. */
export function createImportDrafts(
  state: RootState,
  { records, clientUpdates }: ImportPreview,
): MutationDraft[] {
  const updates = clientUpdates.flatMap(({ entityId, values }) => {
    const client = selectRecord(state, 'client', entityId);
    if (!client) return [];
    // A colleague may have filled a field since the preview.
    const storedValues: FieldValues = client;
    const missingEntries = Object.entries(values).filter(([field]) => !storedValues[field]);
    return [draftUpdate('client', client, Object.fromEntries(missingEntries))];
  });
  const creates = records.map(({ entityType, entityId, values }): MutationDraft => ({
    entityType,
    entityId,
    operation: 'create',
    values,
  }));
  return [...updates, ...creates];
}
