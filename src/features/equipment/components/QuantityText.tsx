import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/utils/text';

interface QuantityTextProps {
  quantity: number;
  /** Shown as a badge when above 0. */
  shortfall?: number;
}

export function QuantityText({ quantity, shortfall = 0 }: QuantityTextProps) {
  return (
    <View className="items-end gap-0.5">
      <Text variant="row" weight="bold">
        {`× ${formatNumber(quantity)}`}
      </Text>
      {shortfall > 0 && <Badge label={`${formatNumber(shortfall)} short`} tone="danger" />}
    </View>
  );
}
