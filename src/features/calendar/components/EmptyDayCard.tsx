import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { AddEntryButtons } from './AddEntryButtons';

export function EmptyDayCard({ date }: { date: string }) {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="checkmark-circle" color="success" />
        <Text variant="row" className="flex-1">
          Nothing planned
        </Text>
      </View>
      <AddEntryButtons date={date} />
    </Card>
  );
}
