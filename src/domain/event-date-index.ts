import type { EventRecord } from '@/services/api/generated';
import { EMPTY_TABLE, type RecordTable } from '@/store/record-tables';
import { compareStrings, concatenateLists, groupByKey } from '@/utils/collections';
import { getMonth } from '@/utils/dates';

type EventTable = RecordTable<EventRecord>;

/** Keyed by date or by month: the keys in order, and each list in time order. */
type EventGroups = Map<string, EventRecord[]>;

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => `${index + 1}`.padStart(2, '0'));

function compareStartTimes(first: EventRecord, second: EventRecord): number {
  return (
    compareStrings(first.startTime ?? '', second.startTime ?? '') ||
    compareStrings(first.id, second.id)
  );
}

/** Returns the events of `table` that `otherTable` lacks or holds in another version. */
function listDifferentEvents(table: EventTable, otherTable: EventTable): EventRecord[] {
  return concatenateLists(
    Object.entries(table).map(([shardKey, shard]) => {
      const otherShard = otherTable[shardKey];
      if (shard === otherShard) return [];
      const events = Object.values(shard);
      return otherShard ? events.filter((event) => event !== otherShard[event.id]) : events;
    }),
  );
}

/** Returns a copy of `groups` with the lists of `changedGroups`. An empty list removes its key. */
function replaceGroups(groups: EventGroups, changedGroups: EventGroups): EventGroups {
  const mergedGroups = new Map(groups);
  let hasNewKey = false;
  changedGroups.forEach((events, key) => {
    hasNewKey ||= !groups.has(key);
    if (events.length > 0) mergedGroups.set(key, events);
    else mergedGroups.delete(key);
  });
  if (!hasNewKey) return mergedGroups;
  return new Map([...mergedGroups.keys()].sort().map((key) => [key, mergedGroups.get(key) ?? []]));
}

/**
 * Events grouped by date and by month. Sorting thousands of events takes longer than a frame, so
 * only the groups whose events changed are rebuilt. The other lists keep their identity.
 */
export class EventDateIndex {
  private table: EventTable = EMPTY_TABLE;
  private groups: { byDate: EventGroups; byMonth: EventGroups } = {
    byDate: new Map(),
    byMonth: new Map(),
  };

  /** Returns the same maps while the events are unchanged, and never modifies a returned one. */
  getGroups(table: EventTable) {
    if (table === this.table) return this.groups;

    const changedDates = this.findChangedDates(table);
    const byDate = replaceGroups(this.groups.byDate, changedDates);
    const changedMonths: EventGroups = new Map();
    for (const month of new Set([...changedDates.keys()].map(getMonth))) {
      const dateLists = DAYS_OF_MONTH.map((day) => byDate.get(`${month}-${day}`) ?? []);
      changedMonths.set(month, concatenateLists(dateLists));
    }
    this.groups = { byDate, byMonth: replaceGroups(this.groups.byMonth, changedMonths) };
    this.table = table;
    return this.groups;
  }

  /** Returns the new list of each date whose events differ in `table`. */
  private findChangedDates(table: EventTable): EventGroups {
    const removedEvents = new Set(listDifferentEvents(this.table, table));
    const changedDates = groupByKey(listDifferentEvents(table, this.table), ({ date }) => date);
    for (const { date } of removedEvents) changedDates.set(date, changedDates.get(date) ?? []);

    changedDates.forEach((events, date) => {
      const previousEvents = this.groups.byDate.get(date);
      if (previousEvents)
        events.push(...previousEvents.filter((event) => !removedEvents.has(event)));
      events.sort(compareStartTimes);
    });
    return changedDates;
  }
}
