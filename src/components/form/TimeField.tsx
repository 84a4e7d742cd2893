import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormatter } from '@/hooks/useFormatter';
import { getLocalTime } from '@/utils/dates';
import { PickerField, type OptionalFieldProps } from './PickerField';
import { PickerPanel } from './PickerPanel';

/** A date without a clock change in any time zone, so that every time exists on it. */
const REFERENCE_DATE = '2027-01-01';

interface TimeFieldProps<Values extends FieldValues> extends OptionalFieldProps<Values> {
  /** Where the picker starts while the field is empty. */
  suggestedTime?: string;
  badge?: ReactNode;
}

/** The value is `HH:mm`, or empty. */
export function TimeField<Values extends FieldValues>(props: TimeFieldProps<Values>) {
  const { suggestedTime = '19:00', badge = null, ...fieldProps } = props;
  const { formatTime } = useFormatter();
  return (
    <PickerField
      {...fieldProps}
      placeholder="Set a time"
      trailing={badge}
      formatValue={formatTime}
      renderPicker={({ value, onChange, onClose }) => (
        <PickerPanel
          title={props.label}
          mode="time"
          value={dayjs(`${REFERENCE_DATE}T${value || suggestedTime}`).toDate()}
          onChange={(time) => onChange(getLocalTime(time))}
          onClose={onClose}
        />
      )}
    />
  );
}
