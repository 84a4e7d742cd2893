import type { EntityType } from '@/services/api/records';
import type { KeyValuePair } from '@/services/device/key-value-store';
import type { CacheState } from '@/store/cache-slice';
import type { RecordTables, Shard } from '@/store/record-tables';
import type { ScopedStorage } from './scoped-storage';
import { parseStoredJson } from './stored-json';

// The keys are `<entityType>/<shardKey>`, plus the cursor's. The cursor is always written last,
// so after an interruption the shards are at least as new as it, and the next pull completes them.

const CURSOR_KEY = 'cursor';

/** Most of an organisation's records. No tab shows them, so a launch does not wait for them. */
const EVENT_DETAIL_TYPES: EntityType[] = ['musicEntry', 'packingCheck', 'runStep'];

function isEventDetailKey(key: string): boolean {
  return EVENT_DETAIL_TYPES.some((entityType) => key.startsWith(`${entityType}/`));
}

function listShards(tables: RecordTables): Map<string, Shard> {
  return new Map(
    Object.entries(tables).flatMap(([entityType, table]) =>
      Object.entries(table).map(
        ([shardKey, shard]) => [`${entityType}/${shardKey}`, shard] as const,
      ),
    ),
  );
}

/** What is unreadable is left out, and the null cursor makes the next pull restore it. */
async function readKeys(
  storage: ScopedStorage,
  isIncluded: (key: string) => boolean,
): Promise<CacheState> {
  const tables: Partial<Record<EntityType, Record<string, Shard>>> = {};
  let cursor: string | null = null;
  let isIntact = true;

  const pairs = await storage
    .listKeys()
    .then((keys) => storage.read(keys.filter(isIncluded)))
    .catch(() => []);
  for (const [key, value] of pairs) {
    if (key === CURSOR_KEY) {
      cursor = value;
      continue;
    }
    const [entityType, shardKey] = key.split('/') as [EntityType, string];
    const shard = parseStoredJson<Shard>(value);
    if (shard) (tables[entityType] ??= {})[shardKey] = shard;
    else isIntact = false;
  }
  return { tables, cursor: isIntact ? cursor : null };
}

/** Reads every table except the event details. */
export function readLaunchCache(storage: ScopedStorage): Promise<CacheState> {
  return readKeys(storage, (key) => !isEventDetailKey(key));
}

/** Returns `launchCache` with the event details added. */
export async function completeCache(
  storage: ScopedStorage,
  launchCache: CacheState,
): Promise<CacheState> {
  const details = await readKeys(storage, (key) => isEventDetailKey(key) || key === CURSOR_KEY);
  return {
    tables: { ...launchCache.tables, ...details.tables },
    cursor: details.cursor === null ? null : launchCache.cursor,
  };
}

/** Writes the shards of `cache` that differ from those of `storedTables`. */
export async function writeCacheChanges(
  storage: ScopedStorage,
  cache: CacheState,
  storedTables: RecordTables,
): Promise<void> {
  const storedShards = listShards(storedTables);
  const changedShards = [...listShards(cache.tables)]
    .filter(([key, shard]) => shard !== storedShards.get(key))
    .map(([key, shard]): KeyValuePair => [key, JSON.stringify(shard)]);
  await storage.write(changedShards);
  if (cache.cursor !== null) await storage.write([[CURSOR_KEY, cache.cursor]]);
}

export async function replaceCache(storage: ScopedStorage, cache: CacheState): Promise<void> {
  await storage.remove([CURSOR_KEY]);
  const shards = listShards(cache.tables);
  const storedKeys = await storage.listKeys();
  await storage.remove(storedKeys.filter((key) => !shards.has(key)));
  await writeCacheChanges(storage, cache, {});
}
