import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/theme/ThemeScope';
import type { DateTimePickerProps } from '../date-time-picker';

function AndroidDialog({ mode, value, uses24HourClock, onChange, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_event, pickedValue) => {
        onChange(pickedValue);
        onClose();
      },
    }),
  );
  useEffect(() => {
    openDialog();
    // The dialog is a window of its own, and would outlive its form.
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosInlinePicker({ mode, value, onChange }: DateTimePickerProps) {
  const colors = useColors();
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
    />
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosInlinePicker;
