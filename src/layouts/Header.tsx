import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/fonts';

type HeaderProps = PropsWithChildren<{
  title: string;
  isBlue?: boolean;
  leading: ReactNode;
  trailing?: ReactNode;
}>;

/** `children` go under the title row. */
export function Header({ title, isBlue = false, leading, trailing, children }: HeaderProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      className={isBlue ? 'bg-primary' : 'border-b border-border bg-surface'}
      style={{ paddingTop: insets.top }}
    >
      {isBlue && isFocused && <StatusBar style="light" />}
      <View className="min-h-14 flex-row items-center gap-2 px-3">
        <View className="min-w-11">{leading}</View>
        <Text
          role="heading"
          variant="heading"
          color={isBlue ? 'on-primary' : 'foreground'}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          className="flex-1 py-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-11 flex-row justify-end">{trailing}</View>
      </View>
      {children}
    </View>
  );
}
