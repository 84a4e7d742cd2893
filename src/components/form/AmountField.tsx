import type { FieldValues } from 'react-hook-form';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { TextField, type TextFieldProps } from './TextField';

/** Pair it with `createAmountField` in the schema and `formatAmountInput` for the initial value. */
export function AmountField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { currencySymbol, region } = useFormatter();
  return (
    <TextField
      keyboardType="decimal-pad"
      placeholder={`0${region.decimalSeparator}00`}
      leading={
        <Text aria-hidden color="secondary">
          {currencySymbol}
        </Text>
      }
      {...props}
    />
  );
}
