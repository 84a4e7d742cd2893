import dayjs from 'dayjs';
import { useController, type FieldValues } from 'react-hook-form';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';
import { getLocalDate } from '@/utils/dates';
import type { FormFieldProps } from './field-props';
import { PickerPanel } from './PickerPanel';
import { SelectField } from './SelectField';

interface DateFieldProps<Values extends FieldValues> extends FormFieldProps<Values, string> {
  isOptional?: boolean;
}

/** The value is `YYYY-MM-DD`, or empty. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
}: DateFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { formatFullDate } = useFormatter();
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        ref={ref}
        label={label}
        hint={hint}
        errorMessage={error?.message}
        icon="calendar-outline"
        valueText={value ? formatFullDate(value) : undefined}
        placeholder="Choose a date"
        trailing={null}
        onPress={picker.open}
        onClear={isOptional ? () => onChange('') : undefined}
      />
      {picker.isOpen && (
        <PickerPanel
          title={label}
          mode="date"
          value={dayjs(value || undefined).toDate()}
          onChange={(date) => onChange(getLocalDate(date))}
          onClose={picker.close}
        />
      )}
    </>
  );
}
