import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';
import { getLocalTime } from '@/utils/dates';
import type { FormFieldProps } from './field-props';
import { PickerPanel } from './PickerPanel';
import { SelectField } from './SelectField';

/** A date without a clock change in any time zone, so that every time exists on it. */
const REFERENCE_DATE = '2027-01-01';

interface TimeFieldProps<Values extends FieldValues> extends FormFieldProps<Values, string> {
  /** Where the picker starts while the field is empty. */
  suggestedTime?: string;
  isOptional?: boolean;
  badge?: ReactNode;
}

/** The value is `HH:mm`, or empty. */
export function TimeField<Values extends FieldValues>(props: TimeFieldProps<Values>) {
  const { control, name, label, hint, suggestedTime = '19:00', isOptional, badge = null } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { formatTime } = useFormatter();
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        ref={ref}
        label={label}
        hint={hint}
        errorMessage={error?.message}
        valueText={value ? formatTime(value) : undefined}
        placeholder="Set a time"
        trailing={badge}
        onPress={picker.open}
        onClear={isOptional ? () => onChange('') : undefined}
      />
      {picker.isOpen && (
        <PickerPanel
          title={label}
          mode="time"
          value={dayjs(`${REFERENCE_DATE}T${value || suggestedTime}`).toDate()}
          onChange={(time) => onChange(getLocalTime(time))}
          onClose={picker.close}
        />
      )}
    </>
  );
}
