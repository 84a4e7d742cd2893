import { Pressable } from 'react-native';
import { SHADOWS } from '@/theme/shadows';
import { Icon } from './Icon';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={SHADOWS.raised}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
    >
      <Icon name="add" size={28} color="on-primary" />
    </Pressable>
  );
}
