import { createSelector } from '@reduxjs/toolkit';
import { selectEventsInDateOrder } from '@/domain/event-selectors';
import type { EventStatus } from '@/domain/event-status';
import type { ClientRecord, EventRecord } from '@/services/api/generated';
import { selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { groupByKey, memoiseByObject } from '@/utils/collections';
import { getMonth } from '@/utils/dates';
import { createSearchText } from '@/utils/search';

export type StatusFilter = EventStatus | 'all';

export interface SearchableEvent {
  event: EventRecord;
  month: string;
  searchText: string;
}

export type EventListRow =
  | { type: 'month'; key: string; month: string; eventCount: number }
  | { type: 'event'; key: string; event: EventRecord }
  | { type: 'past'; key: string };

const getTitleSearchText = memoiseByObject((event: EventRecord) => createSearchText([event.title]));

const getClientNameSearchText = memoiseByObject((client: ClientRecord) =>
  createSearchText([client.name, client.company]),
);

export const selectSearchableEvents = createSelector(
  [selectEventsInDateOrder, (state: RootState) => selectRecords(state, 'client')],
  (events, clients): SearchableEvent[] => {
    const clientTextsById = new Map(
      clients.map((client) => [client.id, getClientNameSearchText(client)]),
    );
    return events.map((event) => ({
      event,
      month: getMonth(event.date),
      searchText: `${getTitleSearchText(event)} ${clientTextsById.get(event.clientId) ?? ''}`,
    }));
  },
);

export function countEventsByStatus(items: SearchableEvent[]): Record<StatusFilter, number> {
  const counts = {
    all: items.length,
    inquiry: 0,
    quoted: 0,
    confirmed: 0,
    completed: 0,
    cancelled: 0,
  };
  for (const { event } of items) counts[event.status] += 1;
  return counts;
}

function createMonthRows(items: SearchableEvent[]): EventListRow[] {
  const rows: EventListRow[] = [];
  for (const [month, monthItems] of groupByKey(items, (item) => item.month)) {
    rows.push({ type: 'month', key: month, month, eventCount: monthItems.length });
    for (const { event } of monthItems) rows.push({ type: 'event', key: event.id, event });
  }
  return rows;
}

/** Lists this month and later ones in date order, then the earlier months, latest first. */
export function createEventListRows(
  items: SearchableEvent[],
  currentMonth: string,
): EventListRow[] {
  const currentRows = createMonthRows(items.filter((item) => item.month >= currentMonth));
  const pastRows = createMonthRows(items.filter((item) => item.month < currentMonth).reverse());
  if (pastRows.length === 0) return currentRows;
  if (currentRows.length === 0) return pastRows;
  return currentRows.concat({ type: 'past', key: 'past' }, pastRows);
}
