import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Mutation } from '@/services/api/generated';
import { pullCompleted } from './cache-slice';

export interface OutboxEntry {
  /** Orders the outbox, and names the entry's storage key. */
  sequence: number;
  mutation: Mutation;
  /** Names the record under "Not saved", even after a colleague deletes it. */
  recordLabel?: string;
  /** An acknowledged entry stays until a pull has brought its effect. */
  status: 'pending' | 'acknowledged' | 'refused';
  /** The server's reason, for the user. */
  refusalMessage?: string;
}

/** Adds entries, replaces those with the same sequence, and removes others. */
export const outboxChanged = createAction<{
  entries: OutboxEntry[];
  removedMutationIds?: string[];
}>('outbox/changed');

function removeMutations(outbox: OutboxEntry[], mutationIds: string[]): OutboxEntry[] {
  if (mutationIds.length === 0) return outbox;
  const removedIds = new Set(mutationIds);
  return outbox.filter((entry) => !removedIds.has(entry.mutation.id));
}

export function reduceOutbox(outbox: OutboxEntry[] = [], action: UnknownAction): OutboxEntry[] {
  if (outboxChanged.match(action)) {
    const { entries, removedMutationIds = [] } = action.payload;
    const allEntries = [...removeMutations(outbox, removedMutationIds), ...entries];
    const entriesBySequence = new Map(allEntries.map((entry) => [entry.sequence, entry]));
    return [...entriesBySequence.values()].sort(
      (first, second) => first.sequence - second.sequence,
    );
  }
  if (pullCompleted.match(action))
    return removeMutations(outbox, action.payload.includedMutationIds);
  return outbox;
}
