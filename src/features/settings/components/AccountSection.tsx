import { router } from 'expo-router';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSignedInSession } from '@/hooks/useSession';
import { describeNotificationPreferences } from '../constants/notification-categories';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSheet } from './ProfileSheet';

export function AccountSection() {
  const { user } = useSignedInSession();
  const profileSheet = useDisclosure();
  const passwordSheet = useDisclosure();

  return (
    <>
      <ListCard>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar name={user.displayName} />}
          actions={
            <TextButton
              label="Edit"
              accessibilityLabel="Edit profile"
              onPress={profileSheet.open}
            />
          }
        />
        <ListRow
          title="Change password"
          leading={<IconTile icon="key-outline" />}
          onPress={passwordSheet.open}
        />
        <ListRow
          title="Notifications"
          subtitle={describeNotificationPreferences(user.notificationPreferences)}
          leading={<IconTile icon="notifications-outline" tone="warning" />}
          onPress={() => router.navigate('/settings/notifications')}
        />
        <ListRow
          title="Calendar feed"
          subtitle="See your bookings in another calendar"
          leading={<IconTile icon="calendar-outline" tone="accent" />}
          onPress={() => router.navigate('/settings/calendar-feed')}
        />
      </ListCard>
      {profileSheet.isOpen && <ProfileSheet onClose={profileSheet.close} />}
      {passwordSheet.isOpen && <PasswordSheet onClose={passwordSheet.close} />}
    </>
  );
}
