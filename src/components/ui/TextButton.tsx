import { Pressable } from 'react-native';
import { Text, type TextColor } from './Text';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  color?: TextColor;
}

/** An inline action. Its 44-point target overlaps the spacing around it. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = 'info',
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      className="-mx-2 -my-2.5 min-h-11 min-w-11 items-center justify-center px-2 active:opacity-60"
    >
      <Text weight="medium" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
