import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { FormFieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues> extends FormFieldProps<Values, string> {
  options: readonly { value: string; label: string }[];
}

/** One of a few options, all in view. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
