import type { ApiClient } from '@/services/api/api-client';
import { getRefusal } from '@/services/api/api-errors';
import { pullChanges, type Change } from '@/services/api/generated';
import type { EntityType } from '@/services/api/records';
import { cacheLoaded, pullCompleted, type CacheState } from '@/store/cache-slice';
import { outboxChanged } from '@/store/outbox-slice';
import { TableEditor, type RecordTables } from '@/store/record-tables';
import type { AppStore } from '@/store/store';
import { replaceCache, writeCacheChanges } from './cache-storage';
import type { Outbox } from './outbox';
import type { ScopedStorage } from './scoped-storage';

interface PullDependencies {
  client: ApiClient;
  store: AppStore;
  outbox: Outbox;
  cacheStorage: ScopedStorage;
  /** Starts another sync cycle after this one. */
  requestSync: () => void;
}

/** The pages received so far. */
class PullProgress {
  private readonly editors = new Map<EntityType, TableEditor>();

  constructor(
    private readonly baseTables: RecordTables,
    public cursor: string | null,
  ) {}

  applyPage(changes: Change[], cursor: string): void {
    for (const { entityType, entityId, record } of changes) {
      const editor =
        this.editors.get(entityType) ?? new TableEditor(entityType, this.baseTables[entityType]);
      this.editors.set(entityType, editor);
      if (record) editor.setRecord(record);
      else editor.removeRecord(entityId);
    }
    this.cursor = cursor;
  }

  getCache(): CacheState {
    const tables = { ...this.baseTables };
    for (const [entityType, editor] of this.editors) tables[entityType] = editor.table;
    return { tables, cursor: this.cursor };
  }
}

export class Puller {
  /** Kept after a failure, so that a long pull on a weak signal resumes at the failed page. */
  private progress: PullProgress | undefined;

  constructor(private readonly dependencies: PullDependencies) {}

  /** Brings the cache up to date, on disk and then in the store. */
  async pull(): Promise<void> {
    try {
      await this.commitCache(await this.fetchAllPages());
    } catch (error) {
      if (getRefusal(error)?.code !== 'CURSOR_INVALID') throw error;
      this.restartFromEmptyCursor();
    }
    this.progress = undefined;
  }

  private async fetchAllPages(): Promise<CacheState> {
    const { client, store } = this.dependencies;
    const { tables, cursor } = store.getState().cache;
    const progress = (this.progress ??= new PullProgress(cursor === null ? {} : tables, cursor));
    for (;;) {
      const { data } = await pullChanges({
        client,
        query: { cursor: progress.cursor ?? undefined },
      });
      progress.applyPage(data.changes, data.cursor);
      if (!data.hasMore) return progress.getCache();
    }
  }

  private async commitCache(cache: CacheState): Promise<void> {
    const { store, outbox, cacheStorage } = this.dependencies;
    const storedCache = store.getState().cache;
    const includedEntries = this.listAcknowledgedEntries();
    if (cache.cursor === storedCache.cursor && includedEntries.length === 0) return;

    if (storedCache.cursor === null) await replaceCache(cacheStorage, cache);
    else await writeCacheChanges(cacheStorage, cache, storedCache.tables);
    await outbox.removeFromDisk(includedEntries);
    const includedMutationIds = includedEntries.map((entry) => entry.mutation.id);
    store.dispatch(pullCompleted({ cache, includedMutationIds }));
  }

  /** The server was restored from a backup, which may lack the mutations that it acknowledged. */
  private restartFromEmptyCursor(): void {
    const { store, requestSync } = this.dependencies;
    const entries = this.listAcknowledgedEntries().map((entry) => ({
      ...entry,
      status: 'pending' as const,
    }));
    store.dispatch(outboxChanged({ entries }));
    store.dispatch(cacheLoaded({ ...store.getState().cache, cursor: null }));
    requestSync();
  }

  private listAcknowledgedEntries() {
    return this.dependencies.store
      .getState()
      .outbox.filter((entry) => entry.status === 'acknowledged');
  }
}
