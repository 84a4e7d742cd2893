import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { FormFieldProps } from './field-props';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, boolean>) {
  const { field } = useController({ control, name });
  return (
    <View className="rounded-control border border-border bg-surface px-3.5">
      <SwitchRow
        label={label}
        description={hint}
        value={field.value}
        onValueChange={field.onChange}
      />
    </View>
  );
}
