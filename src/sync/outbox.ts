import { z } from 'zod';
import type { MutationResult } from '@/services/api/generated';
import { outboxChanged, type OutboxEntry } from '@/store/outbox-slice';
import type { AppStore } from '@/store/store';
import { selectRefusedEntries } from '@/store/sync-selectors';
import { unreadableOutboxKeysChanged } from '@/store/sync-status-slice';
import { isEmptyUpdate, type MutationDraft } from './mutation-drafts';
import { findRecordLabel } from './record-label';
import type { ScopedStorage } from './scoped-storage';
import { parseStoredJson } from './stored-json';

interface OutboxDependencies {
  store: AppStore;
  storage: ScopedStorage;
  generateId: () => string;
  onEnqueued: () => void;
}

/** What the store and a push need of an entry. The server validates the rest of the mutation. */
const storedEntrySchema = z.object({
  sequence: z.number(),
  mutation: z.object({ id: z.string(), entityId: z.string() }),
});

/** Returns undefined for a missing or corrupt value. */
function parseEntry(json = ''): OutboxEntry | undefined {
  const entry = parseStoredJson<OutboxEntry>(json);
  return storedEntrySchema.safeParse(entry).success ? entry : undefined;
}

/** Returns the refused entries that failed because the create in `entry` did, at any depth. */
export function findDependentEntries(
  refusedEntries: OutboxEntry[],
  entry: OutboxEntry,
): OutboxEntry[] {
  if (entry.mutation.operation !== 'create') return [];
  const missingIds = new Set<unknown>([entry.mutation.entityId]);
  const dependentEntries: OutboxEntry[] = [];
  for (const candidate of refusedEntries) {
    if (candidate.sequence <= entry.sequence) continue;
    const { entityId, operation, values = {} } = candidate.mutation;
    if (![entityId, ...Object.values(values)].some((value) => missingIds.has(value))) continue;
    dependentEntries.push(candidate);
    if (operation === 'create') missingIds.add(entityId);
  }
  return dependentEntries;
}

/** The mutations that the cache does not contain yet. Each reaches disk before the store. */
export class Outbox {
  private nextSequence = 1;

  constructor(private readonly dependencies: OutboxDependencies) {}

  async load(): Promise<void> {
    const { store, storage } = this.dependencies;
    const keys = await storage.listKeys();
    const valuesByKey = new Map(await storage.read(keys));
    const entries: OutboxEntry[] = [];
    const unreadableKeys: string[] = [];
    for (const key of keys) {
      const entry = parseEntry(valuesByKey.get(key));
      if (entry) entries.push(entry);
      else unreadableKeys.push(key);
    }
    this.nextSequence = keys.reduce((next, key) => Math.max(next, Number(key) + 1), 1);
    store.dispatch(outboxChanged({ entries }));
    store.dispatch(unreadableOutboxKeysChanged(unreadableKeys));
  }

  /** Resolves once the mutations are on disk, and rejects with a `StorageError` if they are not. */
  async enqueueMutations(drafts: MutationDraft[]): Promise<void> {
    await this.replaceEntries([], drafts);
  }

  /** Enqueues a refused mutation, or its correction, under a new id, followed by its dependents. */
  async retryMutation(
    entry: OutboxEntry,
    corrections: MutationDraft[] = [entry.mutation],
  ): Promise<void> {
    const dependentEntries = this.findDependents(entry);
    await this.replaceEntries(
      [entry, ...dependentEntries],
      [...corrections, ...dependentEntries.map(({ mutation }) => mutation)],
    );
  }

  /** Removes a refused mutation and its dependents. */
  async discardMutation(entry: OutboxEntry): Promise<void> {
    await this.replaceEntries([entry, ...this.findDependents(entry)], []);
  }

  async discardUnreadableEntries(): Promise<void> {
    const { store, storage } = this.dependencies;
    await storage.remove(store.getState().syncStatus.unreadableOutboxKeys);
    store.dispatch(unreadableOutboxKeysChanged([]));
  }

  /** Only refusals are stored. After a restart an acknowledged mutation is sent again, to no effect. */
  async recordResults(sentEntries: OutboxEntry[], results: MutationResult[]): Promise<void> {
    const resultsById = new Map(results.map((result) => [result.mutationId, result]));
    const entries = sentEntries.map((entry): OutboxEntry => {
      const result = resultsById.get(entry.mutation.id);
      if (!result) throw new Error(`Push response has no result for mutation ${entry.mutation.id}`);
      return result.statusCode === 200
        ? { ...entry, status: 'acknowledged' }
        : { ...entry, status: 'refused', refusalMessage: result.message };
    });
    const refusedEntries = entries.filter((entry) => entry.status === 'refused');
    // Full storage must not hold up later mutations. Sent again, these get the same refusals.
    await this.writeEntries(refusedEntries).catch(() => undefined);
    this.dependencies.store.dispatch(outboxChanged({ entries }));
  }

  removeFromDisk(entries: OutboxEntry[]): Promise<void> {
    return this.dependencies.storage.remove(entries.map((entry) => String(entry.sequence)));
  }

  private findDependents(entry: OutboxEntry): OutboxEntry[] {
    return findDependentEntries(selectRefusedEntries(this.dependencies.store.getState()), entry);
  }

  private async replaceEntries(
    removedEntries: OutboxEntry[],
    drafts: MutationDraft[],
  ): Promise<void> {
    const { store, generateId, onEnqueued } = this.dependencies;
    const updatedAt = new Date().toISOString();
    const entries = drafts
      .filter((draft) => !isEmptyUpdate(draft))
      .map((draft): OutboxEntry => ({
        sequence: this.nextSequence++,
        mutation: { ...draft, id: generateId(), updatedAt },
        recordLabel: findRecordLabel(store.getState(), draft),
        status: 'pending',
      }));

    try {
      await this.writeEntries(entries);
    } catch (error) {
      // A write of several keys is not atomic on iOS, and a failed save must not sync in part.
      await this.removeFromDisk(entries).catch(() => undefined);
      throw error;
    }
    const removedMutationIds = removedEntries.map((entry) => entry.mutation.id);
    store.dispatch(outboxChanged({ entries, removedMutationIds }));
    if (entries.length > 0) onEnqueued();
    await this.removeFromDisk(removedEntries);
  }

  private writeEntries(entries: OutboxEntry[]): Promise<void> {
    return this.dependencies.storage.write(
      entries.map((entry) => [String(entry.sequence), JSON.stringify(entry)]),
    );
  }
}
