import { useState } from 'react';
import { NotificationPermissionNotice } from '@/components/records/NotificationPermissionNotice';
import { ListCard } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useSignedInSession } from '@/hooks/useSession';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import type { NotificationPreferences } from '@/services/api/generated';
import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '../constants/notification-categories';
import { useProfileUpdate } from '../hooks/useProfileUpdate';

export function NotificationSettingsScreen() {
  const { notificationPreferences } = useSignedInSession().user;
  const saveProfile = useProfileUpdate();
  // A switch shows its new value while the request runs, and moves back if it fails.
  const [pendingValues, setPendingValues] = useState<Partial<NotificationPreferences>>({});

  async function saveCategory(category: NotificationCategory, isEnabled: boolean) {
    setPendingValues((values) => ({ ...values, [category]: isEnabled }));
    await saveProfile({ notificationPreferences: { [category]: isEnabled } }).catch(showErrorToast);
    setPendingValues((values) => ({ ...values, [category]: undefined }));
  }

  return (
    <DetailLayout title="Notifications">
      <ScrollContent>
        <NotificationPermissionNotice />
        <Text color="secondary">
          Choose which of your team's changes alert you. They all still appear under the bell.
        </Text>
        <ListCard>
          {NOTIFICATION_CATEGORIES.map(({ category, label, description, icon, tone }) => (
            <SwitchRow
              key={category}
              label={label}
              description={description}
              leading={<IconTile icon={icon} tone={tone} />}
              value={pendingValues[category] ?? notificationPreferences[category]}
              isDisabled={pendingValues[category] !== undefined}
              onValueChange={(isEnabled) => void saveCategory(category, isEnabled)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </DetailLayout>
  );
}
