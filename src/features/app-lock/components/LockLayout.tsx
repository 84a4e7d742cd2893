import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAndroidBackHandler } from '@/hooks/useAndroidBackHandler';
import { FormScrollView } from '@/layouts/FormScrollView';

type LockLayoutProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** A full-screen overlay. Neither Back nor the keyboard reaches the screen beneath it. */
export function LockLayout({ icon, title, message, children }: LockLayoutProps) {
  const insets = useSafeAreaInsets();
  useAndroidBackHandler(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View aria-modal className="absolute inset-0 bg-surface">
      <StatusBar style="light" />
      <FormScrollView>
        <View
          className="grow items-center justify-center bg-primary px-8 pb-14"
          style={{ paddingTop: insets.top + 32 }}
        >
          <View className="mb-5 h-[132px] w-[132px] items-center justify-center rounded-full bg-white/10">
            <View className="h-[92px] w-[92px] items-center justify-center rounded-full bg-white/15">
              <Icon name={icon} size={44} color="on-primary" />
            </View>
          </View>
          <Text role="heading" variant="title" color="on-primary" className="text-center">
            {title}
          </Text>
          <Text color="on-primary" className="mt-1 text-center">
            {message}
          </Text>
        </View>
        <View
          className="-mt-6 gap-3 rounded-t-3xl bg-surface px-6 pt-6"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {children}
        </View>
      </FormScrollView>
    </View>
  );
}
