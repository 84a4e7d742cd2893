import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { Input } from '@/components/ui/Input';
import type { DateTimePickerProps } from '@/services/device/date-time-picker';

const MODES = {
  date: { format: 'YYYY-MM-DD', pattern: /^\d{4}-\d\d-\d\d$/, datePrefix: '' },
  time: { format: 'HH:mm', pattern: /^\d\d:\d\d$/, datePrefix: '2027-01-01T' },
};

/** Stands in for the native picker with a text input. */
export function FakeDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const { format, pattern, datePrefix } = MODES[mode];

  function pickText(text: string) {
    if (!pattern.test(text)) return;
    onChange(dayjs(datePrefix + text).toDate());
    // Android's dialog closes itself.
    if (Platform.OS === 'android') onClose();
  }

  return (
    <Input
      aria-label="Picker value"
      defaultValue={dayjs(value).format(format)}
      onChangeText={pickText}
    />
  );
}
