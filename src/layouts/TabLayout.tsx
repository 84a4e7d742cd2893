import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { FirstSyncGate } from './FirstSyncGate';
import { Header } from './Header';
import { NotificationBell } from './NotificationBell';
import { SyncBanner } from './SyncBanner';

export function TabLayout({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="flex-1 bg-background">
      <Header
        isBlue
        title={title}
        leading={
          <IconButton
            icon="menu-outline"
            label="Menu"
            color="on-primary"
            onPress={() => router.push('/menu')}
          />
        }
        trailing={<NotificationBell />}
      />
      <SyncBanner />
      <FirstSyncGate>{children}</FirstSyncGate>
    </View>
  );
}
