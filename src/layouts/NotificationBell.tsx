import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useWorkspace';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell() {
  const unreadCount = useAppSelector((state) => state.activityFeed.unreadCount);
  const countLabel = unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : `${unreadCount}`;
  return (
    <Pressable
      role="button"
      aria-label={unreadCount > 0 ? `Notifications, ${countLabel} unread` : 'Notifications'}
      onPress={() => router.push('/notifications')}
      className="h-11 w-11 items-center justify-center rounded-full bg-white/15 active:opacity-60"
    >
      <Icon name="notifications-outline" size={23} color="on-primary" />
      {unreadCount > 0 && (
        <View className="absolute -right-1 -top-0.5 h-5 min-w-5 items-center justify-center rounded-full bg-alert px-1">
          <Text variant="badge" color="on-primary" allowFontScaling={false}>
            {countLabel}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
