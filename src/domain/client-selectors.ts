import { createSelector } from '@reduxjs/toolkit';
import type { ClientRecord } from '@/services/api/generated';
import { selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { memoiseByObject, sortByKey } from '@/utils/collections';
import { createSearchText, filterByQuery } from '@/utils/search';

/** Starts with the name, so it is also the sort key. */
const getClientSearchText = memoiseByObject(({ name, company, email, phone }: ClientRecord) =>
  createSearchText([name, company, email, phone?.replace(/[^\d+]/g, '')]),
);

const selectClientsInNameOrder = createSelector(
  [(state: RootState) => selectRecords(state, 'client')],
  (clients) => sortByKey(clients, getClientSearchText),
);

/** Spares each keystroke a lookup of every client's memoised text. */
export const selectSearchableClients = createSelector([selectClientsInNameOrder], (clients) =>
  clients.map((client) => ({ client, searchText: getClientSearchText(client) })),
);

export function searchClients(
  items: ReturnType<typeof selectSearchableClients>,
  query: string,
): ClientRecord[] {
  return filterByQuery(items, query, (item) => item.searchText).map((item) => item.client);
}
