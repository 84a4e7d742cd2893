import { Pressable } from 'react-native';
import { TONE_FILL_CLASSES, type ColorName, type Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Gives the button a tinted circle. */
  tone?: Tone;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  color = 'foreground',
  isDisabled,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${tone ? TONE_FILL_CLASSES[tone] : ''} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={tone ? 21 : 24} color={tone ?? color} />
    </Pressable>
  );
}
