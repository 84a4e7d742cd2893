import dayjs from 'dayjs';
import type { FieldValues } from 'react-hook-form';
import { useFormatter } from '@/hooks/useFormatter';
import { getLocalDate } from '@/utils/dates';
import { PickerField, type OptionalFieldProps } from './PickerField';
import { PickerPanel } from './PickerPanel';

/** The value is `YYYY-MM-DD`, or empty. */
export function DateField<Values extends FieldValues>(props: OptionalFieldProps<Values>) {
  const { formatFullDate } = useFormatter();
  return (
    <PickerField
      {...props}
      icon="calendar-outline"
      placeholder="Choose a date"
      trailing={null}
      formatValue={formatFullDate}
      renderPicker={({ value, onChange, onClose }) => (
        <PickerPanel
          title={props.label}
          mode="date"
          value={dayjs(value || undefined).toDate()}
          onChange={(date) => onChange(getLocalDate(date))}
          onClose={onClose}
        />
      )}
    />
  );
}
