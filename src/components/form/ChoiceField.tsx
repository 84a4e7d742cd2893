import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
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
        {options.map((option) => {
          const isSelected = option.value === field.value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(option.value)}
              className={`min-h-11 justify-center rounded-full border px-4 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
            >
              <Text weight="medium" color={isSelected ? 'on-primary' : 'secondary'}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
