import { useMemo, useState } from 'react';
import { isAssignedTo, selectIsTeam } from '@/domain/staffing';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useWorkspace';
import { getMonth } from '@/utils/dates';
import { filterByQuery } from '@/utils/search';
import {
  countEventsByStatus,
  createEventListRows,
  selectSearchableEvents,
  type StatusFilter,
} from '../utils/event-list';

export function useEventList() {
  const allItems = useAppSelector(selectSearchableEvents);
  const currentMonth = getMonth(useToday());
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const [isMineOnly, setIsMineOnly] = useState(false);
  const requiredUserId = useAppSelector((state) =>
    isMineOnly && selectIsTeam(state) ? state.identity.userId : undefined,
  );

  const { rows, counts } = useMemo(() => {
    const ownItems = requiredUserId
      ? allItems.filter(({ event }) => isAssignedTo(event, requiredUserId))
      : allItems;
    const matches = filterByQuery(ownItems, query, (item) => item.searchText);
    const items =
      statusFilter === 'all'
        ? matches
        : matches.filter(({ event }) => event.status === statusFilter);
    return { rows: createEventListRows(items, currentMonth), counts: countEventsByStatus(matches) };
  }, [allItems, requiredUserId, query, statusFilter, currentMonth]);

  return {
    rows,
    counts,
    hasEvents: allItems.length > 0,
    query,
    setQuery,
    statusFilter,
    setStatusFilter,
    isMineOnly,
    setIsMineOnly,
  };
}
