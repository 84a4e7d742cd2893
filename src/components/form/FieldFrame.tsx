import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';

type FieldFrameProps = PropsWithChildren<{
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shown beside the label. */
  action?: TextButtonProps;
}>;

export function FieldFrame({ label, hint, errorMessage, action, children }: FieldFrameProps) {
  return (
    <View className="gap-1">
      <View className="min-h-6 flex-row items-center justify-between gap-3">
        <Text aria-hidden weight="medium" className="shrink">
          {label}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
