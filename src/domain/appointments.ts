import type { AppointmentRecord } from '@/services/api/generated';
import { addDays } from '@/utils/dates';
import { endsOnNextDay } from './time-range';

export interface AppointmentSchedule {
  date: string;
  startTime: string;
  endTime: string;
}

type AppointmentTimes = Pick<AppointmentRecord, 'start' | 'end'>;

export const APPOINTMENT_KIND_STYLES = {
  prospecting: { label: 'Prospecting', tone: 'accent', icon: 'cafe-outline' },
  other: { label: 'Other', tone: 'neutral', icon: 'time-outline' },
} as const;

export function getAppointmentDate({ start }: AppointmentTimes): string {
  return start.slice(0, 10);
}

export function getAppointmentSchedule(times: AppointmentTimes): AppointmentSchedule {
  return {
    date: getAppointmentDate(times),
    startTime: times.start.slice(11),
    endTime: times.end.slice(11),
  };
}

export function getAppointmentTimes(schedule: AppointmentSchedule): AppointmentTimes {
  const { date, startTime, endTime } = schedule;
  const endDate = endsOnNextDay(schedule) ? addDays(date, 1) : date;
  return { start: `${date}T${startTime}`, end: `${endDate}T${endTime}` };
}
