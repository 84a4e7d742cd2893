import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Mutation } from '@/services/api/generated';
import type { EntityType, RecordOf } from '@/services/api/records';
import { concatenateLists, groupByKey, memoiseByObject } from '@/utils/collections';
import type { OutboxEntry } from './outbox-slice';
import {
  EMPTY_TABLE,
  findRecord,
  getShardKey,
  TableEditor,
  type EventChildType,
  type RecordTable,
  type Shard,
  type StoredRecord,
} from './record-tables';
import type { Identity, RootState } from './store';

// These selectors show the server's records with the outbox applied on top. Each returns the
// same object for as long as its records are unchanged, so they need no further memoisation.

const NO_RECORDS: never[] = [];

const groupMutationsByType = memoiseByObject((outbox: OutboxEntry[]) =>
  groupByKey(
    outbox.filter((entry) => entry.status !== 'refused').map((entry) => entry.mutation),
    (mutation) => mutation.entityType,
  ),
);

function applyMutations(
  entityType: EntityType,
  table: RecordTable,
  mutations: Mutation[],
  { orgId, userId }: Identity,
): RecordTable {
  const editor = new TableEditor(entityType, table);
  for (const { entityId: id, operation, values, updatedAt } of mutations) {
    if (operation === 'create') {
      const record = { ...values, id, orgId, createdBy: userId, updatedAt };
      editor.addRecord(record);
    } else if (operation === 'update') {
      const record = editor.findRecord(id);
      if (record) editor.setRecord({ ...record, ...values });
    } else {
      editor.removeRecord(id);
    }
  }
  return editor.table;
}

/** One memoised `applyMutations` per entity type, which skips edits to the other types. */
const getMutationAppliers = memoiseByObject(
  (_identity: Identity) => new Map<EntityType, typeof applyMutations>(),
);

function areArgumentsEqual(first: unknown, second: unknown): boolean {
  return first === second || (Array.isArray(first) && shallowEqual(first, second));
}

export function selectTable<Type extends EntityType>(
  state: RootState,
  entityType: Type,
): RecordTable<RecordOf<Type>> {
  let table: RecordTable = state.cache.tables[entityType] ?? EMPTY_TABLE;
  const mutations = groupMutationsByType(state.outbox).get(entityType);
  if (mutations) {
    const appliers = getMutationAppliers(state.identity);
    const applier = appliers.get(entityType) ?? lruMemoize(applyMutations, areArgumentsEqual);
    appliers.set(entityType, applier);
    table = applier(entityType, table, mutations, state.identity);
  }
  // The cache and the outbox store each record under its own entity type.
  return table as RecordTable<RecordOf<Type>>;
}

export function selectRecord<Type extends EntityType>(
  state: RootState,
  entityType: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return id ? findRecord(entityType, selectTable(state, entityType), id) : undefined;
}

const listShardRecords = memoiseByObject((shard: Shard) => Object.values(shard));

/** The server's version of a record, without the outbox. */
export function selectCachedRecord(
  state: RootState,
  entityType: EntityType,
  id: string,
): StoredRecord | undefined {
  const table = (state.cache.tables[entityType] ?? EMPTY_TABLE) as RecordTable<
    RecordOf<EntityType>
  >;
  return findRecord(entityType, table, id);
}

const listRecords = memoiseByObject((table: RecordTable): StoredRecord[] =>
  concatenateLists(Object.values(table).map(listShardRecords)),
);

/** All records of a type, in no particular order. */
export function selectRecords<Type extends EntityType>(
  state: RootState,
  entityType: Type,
): RecordOf<Type>[] {
  return listRecords(selectTable(state, entityType)) as RecordOf<Type>[];
}

const groupShardByEventId = memoiseByObject((shard: Shard) =>
  groupByKey(Object.values(shard), (record) => record.eventId),
);

/** One event's records in a table from `selectTable`, in no particular order. */
export function findEventChildren<Item extends StoredRecord>(
  table: RecordTable<Item>,
  eventId: string,
): Item[] {
  const shard = table[getShardKey(eventId)];
  return ((shard && groupShardByEventId(shard).get(eventId)) ?? NO_RECORDS) as Item[];
}

export function selectEventChildren<Type extends EventChildType>(
  state: RootState,
  entityType: Type,
  eventId: string,
): RecordOf<Type>[] {
  return findEventChildren(selectTable(state, entityType), eventId);
}
