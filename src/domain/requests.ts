import { createSelector } from '@reduxjs/toolkit';
import type { RequestRecord } from '@/services/api/generated';
import { selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import type { Tone } from '@/theme/colors';
import { sortByKey } from '@/utils/collections';

export type RequestStatus = RequestRecord['status'];

export const REQUEST_STATUSES: RequestStatus[] = ['new', 'in_progress', 'converted', 'declined'];

export const REQUEST_STATUS_STYLES: Record<RequestStatus, { label: string; tone: Tone }> = {
  new: { label: 'New', tone: 'warning' },
  in_progress: { label: 'In progress', tone: 'info' },
  converted: { label: 'Converted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
};

export const REQUEST_STYLE = { tone: 'warning', icon: 'mail-outline' } as const;

/** An open request still needs an answer. */
export function isRequestOpen({ status }: RequestRecord): boolean {
  return status === 'new' || status === 'in_progress';
}

export function getRequestTitle({ eventType, contactName }: RequestRecord): string {
  return eventType || contactName;
}

export const selectRequestsNewestFirst = createSelector(
  [(state: RootState) => selectRecords(state, 'request')],
  (requests) => sortByKey(requests, (request) => request.receivedAt).reverse(),
);

export const selectNewRequests = createSelector([selectRequestsNewestFirst], (requests) =>
  requests.filter((request) => request.status === 'new'),
);
