import { useMemo } from 'react';
import { isAssignedTo } from '@/domain/staffing';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { CalendarRecords } from '../utils/calendar-entries';

export interface CalendarFilters {
  isCancelledShown: boolean;
  /** Applies to events only: appointments and requests belong to the whole team. */
  isMineOnly: boolean;
}

export function useCalendarRecords(filters: CalendarFilters): CalendarRecords {
  const { isCancelledShown, isMineOnly } = filters;
  const userId = useAppSelector((state) => state.identity.userId);
  const allEvents = useRecords('event');
  const appointments = useRecords('appointment');
  const requests = useRecords('request');

  return useMemo(() => {
    const events = allEvents
      .filter((event) => isCancelledShown || event.status !== 'cancelled')
      .filter((event) => !isMineOnly || isAssignedTo(event, userId));
    return { events, appointments, requests };
  }, [allEvents, appointments, requests, isCancelledShown, isMineOnly, userId]);
}
