import { router } from 'expo-router';
import type { CalendarEntry } from './calendar-entries';

export function openEntry({ type, record }: CalendarEntry): void {
  router.push(`/${type}s/${record.id}`);
}

export function openNewEvent(date: string): void {
  router.push({ pathname: '/events/new', params: { date } });
}

export function openNewAppointment(date: string): void {
  router.push({ pathname: '/appointments/new', params: { date } });
}
