import { isDeepStrictEqual } from 'node:util';
import type { Edit } from '../revisions/record-revisions.table.js';
import type { FieldValues } from '../revisions/synced-entity.js';

export interface MergeInput {
  storedValues: FieldValues;
  /** The fields that the mutation sets. */
  incomingValues: FieldValues;
  previousValues: FieldValues;
  fieldGroups: readonly (readonly string[])[];
  incomingEdit: Edit;
  getStoredEdit: (field: string) => Edit;
}

export interface Conflict {
  fields: string[];
  winner: { userId: string | null; values: FieldValues };
  loser: { userId: string | null; values: FieldValues };
}

export interface MergeResult {
  /** The fields whose stored value the incoming value replaces. */
  changedFields: string[];
  conflicts: Conflict[];
}

function groupFields(fields: string[], fieldGroups: MergeInput['fieldGroups']): string[][] {
  const groupedFields = fieldGroups.flat();
  return [
    ...fieldGroups.map((group) => group.filter((field) => fields.includes(field))),
    ...fields.filter((field) => !groupedFields.includes(field)).map((field) => [field]),
  ];
}

function getLatestEdit(edits: Edit[]): Edit {
  return edits.reduce((latest, edit) => (edit.editedAt > latest.editedAt ? edit : latest));
}

/**
 * Decides which fields of an update apply. A field that nobody else changed applies whatever the
 * clocks say. If both sides changed it to different values, the later edit wins.
 */
export function mergeFields(input: MergeInput): MergeResult {
  const { storedValues, incomingValues, previousValues, incomingEdit } = input;
  const listDifferences = (fields: string[], values: FieldValues) =>
    fields.filter((field) => !isDeepStrictEqual(storedValues[field], values[field]));
  const result: MergeResult = { changedFields: [], conflicts: [] };

  for (const fields of groupFields(Object.keys(incomingValues), input.fieldGroups)) {
    const changedFields = listDifferences(fields, incomingValues);
    if (changedFields.length === 0) continue;

    const concurrentlyEditedFields = listDifferences(fields, previousValues);
    if (concurrentlyEditedFields.length === 0) {
      result.changedFields.push(...changedFields);
      continue;
    }

    const storedEdit = getLatestEdit(concurrentlyEditedFields.map(input.getStoredEdit));
    const stored = { userId: storedEdit.userId, values: storedValues };
    const incoming = { userId: incomingEdit.userId, values: incomingValues };
    if (incomingEdit.editedAt >= storedEdit.editedAt) {
      result.changedFields.push(...changedFields);
      result.conflicts.push({ fields, winner: incoming, loser: stored });
    } else {
      result.conflicts.push({ fields, winner: stored, loser: incoming });
    }
  }
  return result;
}
