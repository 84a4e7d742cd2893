import { APPOINTMENT_KIND_STYLES } from '@/domain/appointments';
import { REQUEST_STYLE } from '@/domain/requests';

export const ENTRY_STYLES = {
  event: { label: 'Event', tone: 'info', icon: 'musical-notes-outline' },
  prospecting: APPOINTMENT_KIND_STYLES.prospecting,
  request: { ...REQUEST_STYLE, label: 'Request' },
  other: { ...APPOINTMENT_KIND_STYLES.other, label: 'Appointment' },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: 'close-circle-outline' },
} as const;

export type EntryCategory = keyof typeof ENTRY_STYLES;
