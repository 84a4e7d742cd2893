import { createSelector } from '@reduxjs/toolkit';
import { selectEventsInDateOrder } from '@/domain/event-selectors';
import type { EventStatus } from '@/domain/event-status';
import type { ClientRecord, EventRecord } from '@/services/api/generated';
import { selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { memoiseByObject } from '@/utils/collections';
import { getMonth } from '@/utils/dates';
import { createSearchText } from '@/utils/search';

export type StatusFilter = EventStatus | 'all';

/** Also the event's row in the list, so that a keystroke allocates none. */
interface SearchableEvent {
  type: 'event';
  key: string;
  event: EventRecord;
  month: string;
  searchText: string;
}

interface MonthRow {
  type: 'month';
  key: string;
  month: string;
  eventCount: number;
}

export type EventListRow = MonthRow | SearchableEvent | { type: 'past'; key: string };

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
      type: 'event',
      key: event.id,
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

/** `items` must be sorted by date, in either direction. */
function createMonthRows(items: SearchableEvent[]): EventListRow[] {
  const rows: EventListRow[] = [];
  let monthRow: MonthRow | undefined;
  for (const item of items) {
    if (monthRow?.month !== item.month) {
      monthRow = { type: 'month', key: item.month, month: item.month, eventCount: 0 };
      rows.push(monthRow);
    }
    monthRow.eventCount += 1;
    rows.push(item);
  }
  return rows;
}

/** Lists this month and later ones in date order, then the earlier months, latest first. */
export function createEventListRows(
  items: SearchableEvent[],
  currentMonth: string,
): EventListRow[] {
  const currentItems = items.filter((item) => item.month >= currentMonth);
  const currentRows = createMonthRows(currentItems);
  const pastRows = createMonthRows(items.slice(0, items.length - currentItems.length).reverse());
  if (pastRows.length === 0) return currentRows;
  if (currentRows.length === 0) return pastRows;
  return currentRows.concat({ type: 'past', key: 'past' }, pastRows);
}
