/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  uses24HourClock: boolean;
  onChange: (value: Date) => void;
  /** Called when the picker closes itself, as Android's dialog does. */
  onClose: () => void;
}
