import { router } from 'expo-router';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import type { RequestRecord } from '@/services/api/generated';

interface RequestMenuProps {
  request: RequestRecord;
  onClose: () => void;
}

export function RequestMenu({ request: { id, contactName, eventId }, onClose }: RequestMenuProps) {
  const deleteRecord = useDeleteRecord();
  const actions: SheetAction[] = [
    {
      label: 'Edit request',
      icon: 'create-outline',
      onPress: () => router.push(`/requests/${id}/edit`),
    },
    {
      label: 'Delete request',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        void deleteRecord({
          entityType: 'request',
          recordId: id,
          title: `Delete the request from ${contactName}?`,
          message: `It is deleted for your whole team.${eventId ? ' Its event stays.' : ''}`,
          successMessage: 'Request deleted',
        }),
    },
  ];
  return <ActionSheet title={contactName} actions={actions} onClose={onClose} />;
}
