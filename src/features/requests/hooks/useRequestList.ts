import { useMemo, useState } from 'react';
import type { PillOption } from '@/components/ui/Pills';
import {
  REQUEST_STATUS_STYLES,
  REQUEST_STATUSES,
  selectRequestsNewestFirst,
  type RequestStatus,
} from '@/domain/requests';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { RequestRecord } from '@/services/api/generated';
import { groupByKey, memoiseByObject } from '@/utils/collections';
import { createSearchText, filterByQuery } from '@/utils/search';

type StatusFilter = RequestStatus | 'all';

/** A status stands for its section's heading. */
export type RequestListRow = RequestStatus | RequestRecord;

const getRequestSearchText = memoiseByObject(
  ({ contactName, eventType, email, phone }: RequestRecord) =>
    createSearchText([contactName, eventType, email, phone?.replace(/[^\d+]/g, '')]),
);

export function useRequestList() {
  const requests = useAppSelector(selectRequestsNewestFirst);
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');

  const { rows, filters } = useMemo(() => {
    const matches = filterByQuery(requests, query, getRequestSearchText);
    const matchesByStatus = groupByKey(matches, (request) => request.status);
    const visibleStatuses = statusFilter === 'all' ? REQUEST_STATUSES : [statusFilter];
    const rows = visibleStatuses.flatMap((status): RequestListRow[] => {
      const section = matchesByStatus.get(status);
      return section ? [status, ...section] : [];
    });
    const filters: PillOption<StatusFilter>[] = [
      { value: 'all', label: 'All', count: matches.length },
      ...REQUEST_STATUSES.map((status) => ({
        value: status,
        label: REQUEST_STATUS_STYLES[status].label,
        count: matchesByStatus.get(status)?.length ?? 0,
      })),
    ];
    return { rows, filters };
  }, [requests, query, statusFilter]);

  const hasRequests = requests.length > 0;
  return { rows, filters, hasRequests, query, setQuery, statusFilter, setStatusFilter };
}
