import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/utils/navigation';
import { FirstSyncGate } from './FirstSyncGate';
import { Header } from './Header';
import { SyncBanner } from './SyncBanner';

type DetailLayoutProps = PropsWithChildren<{
  title: string;
  /** A button at the right of the header. */
  action?: ReactNode;
  /** Shown in the header, under the title. */
  tabs?: ReactNode;
}>;

export function DetailLayout({ title, action, tabs, children }: DetailLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <Header
        title={title}
        leading={<IconButton icon="arrow-back" label="Back" onPress={navigateBack} />}
        trailing={action}
      >
        {tabs ? <View className="pb-2">{tabs}</View> : null}
      </Header>
      <SyncBanner />
      <FirstSyncGate>{children}</FirstSyncGate>
    </View>
  );
}
