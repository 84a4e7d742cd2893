import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { Header } from '@/layouts/Header';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { ThemeScope } from '@/theme/ThemeScope';
import { getLocalTime } from '@/utils/dates';
import { navigateBack } from '@/utils/navigation';
import { LiveBoard } from '../components/LiveBoard';

export function LiveModeScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useRecord('event', eventId);
  const { screenWakeLock } = useServices();
  const { formatTime } = useFormatter();
  const insets = useSafeAreaInsets();
  const now = useNow();

  useEffect(() => {
    screenWakeLock.acquire();
    return () => screenWakeLock.release();
  }, [screenWakeLock]);

  if (!event) return <MissingRecordLayout recordName="event" />;

  return (
    <ThemeScope scheme="dark">
      {/* Sheets render in their provider, so this one keeps them inside the dark scope. */}
      <BottomSheetModalProvider>
        <StatusBar style="light" />
        <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
          <Header
            title={event.title}
            leading={<IconButton icon="close" label="Leave live mode" onPress={navigateBack} />}
            trailing={
              <Text variant="row" weight="bold" color="secondary" className="pr-1">
                {formatTime(getLocalTime(now))}
              </Text>
            }
          />
          <LiveBoard event={event} now={now} />
        </View>
      </BottomSheetModalProvider>
    </ThemeScope>
  );
}
