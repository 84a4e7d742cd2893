import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useColors } from '@/theme/ThemeScope';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({
  label,
  accessibilityLabel,
  description,
  leading,
  value,
  onValueChange,
  isDisabled,
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel ?? label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-60"
    >
      {leading}
      <View className="flex-1">
        <Text variant="row">{label}</Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          disabled={isDisabled}
          trackColor={{ false: colors.secondary, true: colors.primary }}
          thumbColor={colors['on-primary']}
        />
      </View>
    </Pressable>
  );
}
