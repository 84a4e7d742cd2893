import { useMemo } from 'react';
import { useRecords } from '@/hooks/useRecords';
import type { CalendarRecords } from '../utils/calendar-entries';

export interface CalendarFilters {
  isCancelledShown: boolean;
}

export function useCalendarRecords({ isCancelledShown }: CalendarFilters): CalendarRecords {
  const allEvents = useRecords('event');
  const appointments = useRecords('appointment');
  const requests = useRecords('request');

  return useMemo(() => {
    const events = allEvents.filter((event) => isCancelledShown || event.status !== 'cancelled');
    return { events, appointments, requests };
  }, [allEvents, appointments, requests, isCancelledShown]);
}
