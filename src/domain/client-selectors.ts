import { createSelector } from '@reduxjs/toolkit';
import type { ClientRecord } from '@/services/api/generated';
import { selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { memoiseByObject, sortByKey } from '@/utils/collections';
import { createSearchText } from '@/utils/search';

/** Starts with the name, so it is also the sort key. */
export const getClientSearchText = memoiseByObject(
  ({ name, company, email, phone }: ClientRecord) =>
    createSearchText([name, company, email, phone?.replace(/[^\d+]/g, '')]),
);

export const selectClientsInNameOrder = createSelector(
  [(state: RootState) => selectRecords(state, 'client')],
  (clients) => sortByKey(clients, getClientSearchText),
);
