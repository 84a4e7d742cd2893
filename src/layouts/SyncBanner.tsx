import { router, usePathname } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import { selectIsOffline, selectNotSavedCount } from '@/store/sync-selectors';
import { TONE_FILL_CLASSES, type Tone } from '@/theme/colors';
import { formatCount } from '@/utils/text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

function Banner({ tone, icon, message, action }: BannerProps) {
  return (
    <Pressable
      role={action ? 'button' : 'status'}
      onPress={action?.onPress}
      className={`flex-row items-center gap-2 px-4 py-2 ${action ? 'min-h-11 active:opacity-70' : ''} ${TONE_FILL_CLASSES[tone]}`}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="caption" color={tone} className="flex-1">
        {message}
      </Text>
      {action && (
        <Text variant="caption" weight="bold" color={tone}>
          {action.label}
        </Text>
      )}
    </Pressable>
  );
}

/** Says why changes are not reaching the server, and is empty while they are. */
export function SyncBanner() {
  const workspace = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const failure = useAppSelector((state) => state.syncStatus.failure);
  const refusedCount = useAppSelector(selectNotSavedCount);
  const isOnNotSavedScreen = usePathname() === '/not-saved';

  return (
    <View>
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="You're offline. Changes will sync later."
        />
      )}
      {!isOffline && failure && (
        <Banner
          tone="warning"
          icon="sync-outline"
          message={failure.message}
          action={{ label: 'Retry', onPress: () => void workspace.sync() }}
        />
      )}
      {refusedCount > 0 && !isOnNotSavedScreen && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`${formatCount(refusedCount, 'change')} not saved`}
          action={{ label: 'Review', onPress: () => router.push('/not-saved') }}
        />
      )}
    </View>
  );
}
