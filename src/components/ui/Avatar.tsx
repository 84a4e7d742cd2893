import { View } from 'react-native';
import { TONE_FILL_CLASSES, type Tone } from '@/theme/colors';
import { getInitials } from '@/utils/text';
import { Text } from './Text';

const TONES: Tone[] = ['accent', 'info', 'success', 'warning'];

const SIZES = {
  small: { box: 'h-7 w-7', variant: 'badge' },
  medium: { box: 'h-11 w-11', variant: 'row' },
  large: { box: 'h-[72px] w-[72px]', variant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

function chooseTone(name: string): Tone {
  const characterSum = name.split('').reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[characterSum % TONES.length] ?? 'neutral';
}

export function Avatar({ name, size = 'medium' }: AvatarProps) {
  const tone = chooseTone(name);
  const { box, variant } = SIZES[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${box} ${TONE_FILL_CLASSES[tone]}`}
    >
      <Text variant={variant} weight="bold" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
