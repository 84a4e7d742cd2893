import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';
import { FormScrollView } from './FormScrollView';

type AuthLayoutProps = PropsWithChildren<{ title: string; description?: string }>;

export function AuthLayout({ title, description, children }: AuthLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-surface">
      <FormScrollView>
        <View
          className="grow gap-3.5 overflow-hidden px-6"
          style={{ paddingTop: insets.top + 64, paddingBottom: insets.bottom + 88 }}
        >
          <View className="absolute -right-[150px] -top-[160px] h-[280px] w-[280px] rounded-full bg-primary" />
          <View className="absolute -right-10 top-[110px] h-24 w-24 rounded-full bg-primary-tint" />
          <View className="absolute -bottom-[110px] -left-[70px] h-[180px] w-[180px] rounded-full bg-primary-tint" />
          <View className="mb-6 items-center">
            <Logo />
            <Text variant="display" className="mt-3">
              Cuebook
            </Text>
            <Text color="secondary" className="text-center">
              Your DJ business, in one place
            </Text>
          </View>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {description ? (
            <Text color="secondary" className="-mt-2">
              {description}
            </Text>
          ) : null}
          {children}
        </View>
      </FormScrollView>
    </View>
  );
}

/** The line under a form that leads to another one. */
export function AuthFooter({ text, ...buttonProps }: TextButtonProps & { text: string }) {
  return (
    <View className="mt-1 flex-row flex-wrap items-center justify-center gap-1.5">
      <Text color="secondary">{text}</Text>
      <TextButton {...buttonProps} />
    </View>
  );
}
