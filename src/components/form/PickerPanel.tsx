import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { DateTimePickerProps } from '@/services/device/date-time-picker';

type PickerProps = DateTimePickerProps & { title: string };

/** The dialog is a window of its own, which would cover the lock screen and any screen opened later. */
function PickerDialog({ title: _title, ...props }: PickerProps) {
  const { appLifecycle, DateTimePicker } = useServices();
  const isFocused = useIsFocused();
  const { onClose } = props;

  useEffect(
    () =>
      appLifecycle.subscribe((isInForeground) => {
        if (!isInForeground) onClose();
      }),
    [appLifecycle, onClose],
  );

  return isFocused ? <DateTimePicker {...props} /> : null;
}

function PickerSheet({ title, value, onChange, ...props }: PickerProps) {
  const { DateTimePicker } = useServices();
  const [draftValue, setDraftValue] = useState(value);

  function confirmValue() {
    onChange(draftValue);
    props.onClose();
  }

  return (
    <Sheet title={title} onClose={props.onClose} hasDraggableContent>
      <DateTimePicker {...props} value={draftValue} onChange={setDraftValue} />
      <Button label="Done" onPress={confirmValue} />
    </Sheet>
  );
}

/** The native picker: a dialog on Android, and in a sheet elsewhere. */
export function PickerPanel(props: Omit<PickerProps, 'uses24HourClock'>) {
  const { uses24HourClock } = useFormatter().region;
  const Picker = Platform.OS === 'android' ? PickerDialog : PickerSheet;
  return <Picker {...props} uses24HourClock={uses24HourClock} />;
}
