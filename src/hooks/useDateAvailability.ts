import { getDateAvailability, type DateAvailability } from '@/domain/date-availability';
import { selectEventsByDate } from '@/domain/event-selectors';
import { useToday } from './useNow';
import { useAppSelector } from './useWorkspace';

export function useDateAvailability(date: string | null): DateAvailability {
  return getDateAvailability(useAppSelector(selectEventsByDate), date, useToday());
}
