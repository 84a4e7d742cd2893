import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { FormFieldProps } from '@/components/form/field-props';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_QUANTITY } from '@/domain/quantity-field';

/** The value is the typed text. */
export function QuantityField<Values extends FieldValues>(props: FormFieldProps<Values, string>) {
  const { field } = useController({ control: props.control, name: props.name });
  const quantity = Math.trunc(Number(field.value)) || 0;
  const setQuantity = (value: number) =>
    field.onChange(String(Math.min(MAX_QUANTITY, Math.max(1, value))));

  return (
    <TextField
      {...props}
      keyboardType="number-pad"
      selectTextOnFocus
      trailing={
        <View className="flex-row">
          <IconButton
            icon="remove"
            label="One fewer"
            color="info"
            isDisabled={quantity <= 1}
            onPress={() => setQuantity(quantity - 1)}
          />
          <IconButton
            icon="add"
            label="One more"
            color="info"
            onPress={() => setQuantity(quantity + 1)}
          />
        </View>
      }
    />
  );
}
