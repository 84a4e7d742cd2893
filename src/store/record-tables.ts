import type { EntityType, RecordOf } from '@/services/api/records';

// Tables are split into shards so that an edit copies, and writes to disk, only one small shard.

export interface StoredRecord {
  id: string;
  eventId?: string | null;
}

export type Shard<Item = StoredRecord> = Readonly<Record<string, Item>>;

export type RecordTable<Item = StoredRecord> = Readonly<Record<string, Shard<Item>>>;

export type RecordTables = Partial<Record<EntityType, RecordTable>>;

/** The types that are sharded by `eventId`, so that one event's children share a shard. */
const EVENT_CHILD_TYPES = [
  'assignment',
  'attachment',
  'musicEntry',
  'packingCheck',
  'runStep',
  'sharePage',
  'subRental',
] as const;

export type EventChildType = Extract<EntityType, (typeof EVENT_CHILD_TYPES)[number]>;

const SHARD_KEY_LENGTH = 2;

export const EMPTY_TABLE: RecordTable<never> = {};

export function isEventChildType(entityType: EntityType): entityType is EventChildType {
  return EVENT_CHILD_TYPES.some((childType) => childType === entityType);
}

export function getShardKey(id: string): string {
  return id.slice(0, SHARD_KEY_LENGTH);
}

function findShardKey(entityType: EntityType, table: RecordTable, id: string): string | undefined {
  if (!isEventChildType(entityType)) return getShardKey(id);
  return Object.keys(table).find((shardKey) => table[shardKey]?.[id]);
}

export function findRecord<Type extends EntityType>(
  entityType: Type,
  table: RecordTable<RecordOf<Type>>,
  id: string,
): RecordOf<Type> | undefined {
  const shardKey = findShardKey(entityType, table, id);
  return shardKey === undefined ? undefined : table[shardKey]?.[id];
}

/** Edits a copy of a table. Shards that it does not touch keep their identity. */
export class TableEditor {
  readonly table: Record<string, Shard>;
  private readonly copiedShards = new Map<string, Record<string, StoredRecord>>();

  constructor(
    private readonly entityType: EntityType,
    originalTable: RecordTable = EMPTY_TABLE,
  ) {
    this.table = { ...originalTable };
  }

  findRecord(id: string): StoredRecord | undefined {
    const shardKey = findShardKey(this.entityType, this.table, id);
    return shardKey === undefined ? undefined : this.table[shardKey]?.[id];
  }

  setRecord(record: StoredRecord): void {
    this.copyShardOf(record)[record.id] = record;
  }

  /** Sets the record unless the table already has it. */
  addRecord(record: StoredRecord): void {
    this.copyShardOf(record)[record.id] ??= record;
  }

  removeRecord(id: string): void {
    const record = this.findRecord(id);
    if (record) delete this.copyShardOf(record)[id];
  }

  private copyShardOf({ id, eventId }: StoredRecord): Record<string, StoredRecord> {
    const shardKey = getShardKey(isEventChildType(this.entityType) && eventId ? eventId : id);
    const shard = this.copiedShards.get(shardKey) ?? { ...this.table[shardKey] };
    this.copiedShards.set(shardKey, shard);
    this.table[shardKey] = shard;
    return shard;
  }
}
