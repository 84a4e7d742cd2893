import { useState } from 'react';
import { Platform } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { DateTimePickerProps } from '@/services/device/date-time-picker';

type PickerPanelProps = Omit<DateTimePickerProps, 'uses24HourClock'> & { title: string };

/** The native picker: a dialog of its own on Android, and in a sheet elsewhere. */
export function PickerPanel({ title, value, onChange, onClose, mode }: PickerPanelProps) {
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = useFormatter().region;
  const [draftValue, setDraftValue] = useState(value);
  const pickerProps = { mode, uses24HourClock, onClose };

  if (Platform.OS === 'android')
    return <DateTimePicker {...pickerProps} value={value} onChange={onChange} />;

  function confirmValue() {
    onChange(draftValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} hasDraggableContent>
      <DateTimePicker {...pickerProps} value={draftValue} onChange={setDraftValue} />
      <Button label="Done" onPress={confirmValue} />
    </Sheet>
  );
}
