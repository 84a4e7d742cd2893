import { useState } from 'react';
import type { EntityType, RecordOf, ValuesOf } from '@/services/api/records';
import { selectRecord } from '@/store/record-selectors';
import { selectRefusedEntries } from '@/store/sync-selectors';
import { draftCreate, draftUpdate, type MutationDraft } from '@/sync/mutation-drafts';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

interface RecordEditorOptions<Type extends EntityType> {
  entityType: Type;
  /** Undefined for a new record. */
  recordId?: string;
  /** The values that a new record starts with. */
  defaultValues: ValuesOf<Type>;
  /** A mutation from "Not saved". The form starts with its values, and saving replaces it. */
  refusedMutationId?: string;
}

export interface RecordEditor<Type extends EntityType> {
  recordId: string;
  /** The record as it was when the form opened; undefined for a new one. */
  originalRecord: RecordOf<Type> | undefined;
  /** True if `recordId` was given and that record does not exist. */
  isMissing: boolean;
  initialValues: ValuesOf<Type>;
  /** Writes the changed fields to the outbox, between the related mutations, in one write. */
  saveRecord: (
    values: Partial<ValuesOf<Type>>,
    related?: { before?: MutationDraft[]; after?: MutationDraft[] },
  ) => Promise<void>;
}

/** Connects a form to one record. Edits that sync in while it is open are not overwritten. */
export function useRecordEditor<Type extends EntityType>(
  options: RecordEditorOptions<Type>,
): RecordEditor<Type> {
  const { generateId } = useServices();
  const { store, outbox } = useWorkspace();

  const [editor] = useState((): RecordEditor<Type> => {
    const { entityType, defaultValues, refusedMutationId } = options;
    const state = store.getState();
    const refusedEntry = selectRefusedEntries(state).find(
      (entry) => entry.mutation.id === refusedMutationId,
    );
    const recordId = options.recordId ?? refusedEntry?.mutation.entityId ?? generateId();
    const originalRecord = selectRecord(state, entityType, recordId);
    const refusedValues = refusedEntry?.mutation.values;

    return {
      recordId,
      originalRecord,
      isMissing: options.recordId !== undefined && !originalRecord,
      initialValues: { ...defaultValues, ...originalRecord, ...refusedValues },
      saveRecord(values, { before = [], after = [] } = {}) {
        const draft = originalRecord
          ? draftUpdate(entityType, originalRecord, { ...refusedValues, ...values })
          : draftCreate(entityType, recordId, { ...defaultValues, ...refusedValues, ...values });
        const drafts = [...before, draft, ...after];
        return refusedEntry
          ? outbox.retryMutation(refusedEntry, drafts)
          : outbox.enqueueMutations(drafts);
      },
    };
  });
  return editor;
}
