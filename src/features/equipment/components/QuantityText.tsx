import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/utils/text';

export function QuantityText({ quantity }: { quantity: number }) {
  return (
    <Text variant="row" weight="bold">
      {`× ${formatNumber(quantity)}`}
    </Text>
  );
}
