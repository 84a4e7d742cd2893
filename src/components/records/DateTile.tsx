import dayjs from 'dayjs';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TONE_FILL_CLASSES, type Tone } from '@/theme/colors';

interface DateTileProps {
  date: string;
  tone?: Tone;
}

export function DateTile({ date, tone = 'info' }: DateTileProps) {
  const day = dayjs(date);
  return (
    <View
      className={`h-[50px] w-[46px] items-center justify-center rounded-control ${TONE_FILL_CLASSES[tone]}`}
    >
      <Text variant="badge" weight="medium" color={tone} allowFontScaling={false}>
        {day.format('ddd')}
      </Text>
      <Text variant="heading" color={tone} allowFontScaling={false}>
        {day.date()}
      </Text>
    </View>
  );
}
