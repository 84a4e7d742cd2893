import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { QuantityStepper } from './QuantityStepper';

export interface QuantityRowProps {
  name: string;
  subtitle: string;
  /** Shown in red. */
  warning?: string;
  quantity: number;
  onChange: (quantity: number) => void;
}

export function QuantityRow({ name, subtitle, warning, quantity, onChange }: QuantityRowProps) {
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      actions={<QuantityStepper name={name} quantity={quantity} onChange={onChange} />}
    >
      <RowWarning text={warning} />
    </ListRow>
  );
}

export function RowWarning({ text }: { text?: string }) {
  return text ? (
    <Text variant="caption" weight="medium" color="danger">
      {text}
    </Text>
  ) : null;
}
