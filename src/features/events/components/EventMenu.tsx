import { router } from 'expo-router';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import type { EventRecord } from '@/services/api/generated';
import { useEventActions } from '../hooks/useEventActions';

interface EventMenuProps {
  event: EventRecord;
  onClose: () => void;
}

export function EventMenu({ event, onClose }: EventMenuProps) {
  const { changeStatus, deleteEvent } = useEventActions(event);
  const actions: SheetAction[] = [
    {
      label: 'Edit event',
      icon: 'create-outline',
      onPress: () => router.push(`/events/${event.id}/edit`),
    },
    {
      label: 'Duplicate event',
      icon: 'copy-outline',
      onPress: () => router.push(`/events/${event.id}/duplicate`),
    },
    {
      label: 'Packing list',
      icon: 'checkbox-outline',
      onPress: () => router.push(`/events/${event.id}/packing`),
    },
    {
      label: 'Event sheet',
      icon: 'print-outline',
      onPress: () => router.push(`/events/${event.id}/sheet`),
    },
    event.status === 'cancelled'
      ? {
          label: 'Reopen event',
          icon: 'refresh-outline',
          onPress: () => void changeStatus('inquiry'),
        }
      : {
          label: 'Cancel event',
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => void changeStatus('cancelled'),
        },
    {
      label: 'Delete event',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void deleteEvent(),
    },
  ];
  return <ActionSheet title={event.title} actions={actions} onClose={onClose} />;
}
