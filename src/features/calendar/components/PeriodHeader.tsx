import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Direction } from '../hooks/useCalendarNavigation';

interface PeriodHeaderProps {
  title: string;
  unit: 'month' | 'week';
  onMove: (direction: Direction) => void;
  onSelectToday: () => void;
}

export function PeriodHeader({ title, unit, onMove, onSelectToday }: PeriodHeaderProps) {
  return (
    <View className="flex-row items-center gap-2 pl-4 pr-1">
      <Text role="heading" aria-live="polite" variant="heading" className="flex-1">
        {title}
      </Text>
      <TextButton label="Today" onPress={onSelectToday} />
      <View className="flex-row">
        <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onMove(-1)} />
        <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onMove(1)} />
      </View>
    </View>
  );
}
