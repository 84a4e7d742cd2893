import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** For use on a blue card. */
  isOnPrimary?: boolean;
}

export function ProgressBar({ label, fraction, isOnPrimary = false }: ProgressBarProps) {
  const percentage = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`h-1.5 overflow-hidden rounded-full ${isOnPrimary ? 'bg-white/30' : 'bg-border'}`}
    >
      <View
        className={`h-full rounded-full ${isOnPrimary ? 'bg-on-primary' : 'bg-primary'}`}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
