import { useWatch } from 'react-hook-form';
import type { EventSchedule } from '@/domain/time-range';
import type { EventForm } from './useEventForm';

/** The date and times that the form holds now. `date` is empty until one is chosen. */
export function useFormSchedule({ control }: EventForm): EventSchedule {
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  return { date, startTime: startTime || null, endTime: endTime || null };
}
