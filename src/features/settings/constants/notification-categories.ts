import type { IconName } from '@/components/ui/Icon';
import type { NotificationPreferences } from '@/services/api/generated';
import type { Tone } from '@/theme/colors';

export type NotificationCategory = keyof NotificationPreferences;

interface CategoryOption {
  category: NotificationCategory;
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const NOTIFICATION_CATEGORIES: CategoryOption[] = [
  {
    category: 'events',
    label: 'Events',
    description: 'Booked, changed or deleted',
    icon: 'musical-notes-outline',
    tone: 'info',
  },
  {
    category: 'clients',
    label: 'Clients',
    description: 'Added, changed or deleted',
    icon: 'people-outline',
    tone: 'success',
  },
  {
    category: 'requests',
    label: 'Requests',
    description: 'Received, changed or deleted',
    icon: 'mail-outline',
    tone: 'warning',
  },
  {
    category: 'files',
    label: 'Files',
    description: 'Added to an event',
    icon: 'document-text-outline',
    tone: 'accent',
  },
];

/** Returns `All on`, `Off`, or the enabled categories, as in `Events, Files`. */
export function describeNotificationPreferences(preferences: NotificationPreferences): string {
  const enabledOptions = NOTIFICATION_CATEGORIES.filter(({ category }) => preferences[category]);
  if (enabledOptions.length === NOTIFICATION_CATEGORIES.length) return 'All on';
  return enabledOptions.map(({ label }) => label).join(', ') || 'Off';
}
