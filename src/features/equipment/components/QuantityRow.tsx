import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { QuantityStepper } from './QuantityStepper';
import { RowWarning } from './RowWarning';

interface QuantityRowProps {
  name: string;
  subtitle: string;
  warning?: string;
  quantity: number;
  onChange: (quantity: number) => void;
}

/** The stepper is top-aligned, so that it stays under the finger when the text beside it wraps. */
export function QuantityRow({ name, subtitle, warning, quantity, onChange }: QuantityRowProps) {
  return (
    <View className="py-3">
      <View className="flex-row items-start gap-2">
        <View className="min-h-11 flex-1 justify-center">
          <Text variant="row">{name}</Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </View>
        <QuantityStepper name={name} quantity={quantity} onChange={onChange} />
      </View>
      <RowWarning text={warning} />
    </View>
  );
}
