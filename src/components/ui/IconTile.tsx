import { View } from 'react-native';
import { TONE_FILL_CLASSES, type Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'info' }: IconTileProps) {
  return (
    <View
      className={`h-11 w-11 items-center justify-center rounded-control ${TONE_FILL_CLASSES[tone]}`}
    >
      <Icon name={icon} size={22} color={tone} />
    </View>
  );
}
