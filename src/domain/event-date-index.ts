import type { EventRecord } from '@/services/api/generated';
import { EMPTY_TABLE, type RecordTable } from '@/store/record-tables';
import { compareStrings, groupByKey } from '@/utils/collections';

type EventTable = RecordTable<EventRecord>;

function compareStartTimes(first: EventRecord, second: EventRecord): number {
  return (
    compareStrings(first.date, second.date) ||
    compareStrings(first.startTime ?? '', second.startTime ?? '') ||
    compareStrings(first.id, second.id)
  );
}

/** Returns the events of `table` that `otherTable` lacks or holds in another version. */
function listDifferentEvents(table: EventTable, otherTable: EventTable): EventRecord[] {
  return Object.entries(table).flatMap(([shardKey, shard]) => {
    const otherShard = otherTable[shardKey];
    if (shard === otherShard) return [];
    return Object.values(shard).filter((event) => event !== otherShard?.[event.id]);
  });
}

/**
 * Events grouped by a period, such as their date or month: the periods in order, and each list in
 * time order. Sorting thousands of events takes longer than a frame, so only the periods whose
 * events changed are rebuilt. The other lists keep their identity.
 */
export class EventDateIndex {
  private table: EventTable = EMPTY_TABLE;
  private groups = new Map<string, EventRecord[]>();

  constructor(private readonly getPeriod: (event: EventRecord) => string) {}

  /** Returns the same map while the events are unchanged, and never modifies a returned one. */
  getGroups(table: EventTable): Map<string, EventRecord[]> {
    if (table !== this.table) {
      this.groups = this.applyChanges(
        listDifferentEvents(this.table, table),
        listDifferentEvents(table, this.table),
      );
      this.table = table;
    }
    return this.groups;
  }

  private applyChanges(removedEvents: EventRecord[], addedEvents: EventRecord[]) {
    const groups = new Map(this.groups);
    for (const removedEvent of removedEvents) {
      const period = this.getPeriod(removedEvent);
      groups.set(period, groups.get(period)?.filter((event) => event !== removedEvent) ?? []);
    }
    for (const [period, events] of groupByKey(addedEvents, this.getPeriod)) {
      groups.set(period, events.concat(groups.get(period) ?? []).sort(compareStartTimes));
    }
    const hasNewPeriod = groups.size > this.groups.size;
    for (const period of removedEvents.map(this.getPeriod)) {
      if (groups.get(period)?.length === 0) groups.delete(period);
    }
    if (!hasNewPeriod) return groups;
    return new Map([...groups.keys()].sort().map((period) => [period, groups.get(period) ?? []]));
  }
}
