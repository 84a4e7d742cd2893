import { getDateAvailability, type DateAvailability } from '@/domain/date-availability';
import { selectEventsByDate } from '@/domain/event-selectors';
import { selectMembers } from '@/domain/staffing';
import { useToday } from './useNow';
import { useAppSelector } from './useWorkspace';

export function useDateAvailability(date: string | null): DateAvailability {
  const eventsByDate = useAppSelector(selectEventsByDate);
  const members = useAppSelector(selectMembers);
  return getDateAvailability({ eventsByDate, members }, date, useToday());
}
