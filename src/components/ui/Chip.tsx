import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  /** Replaced by a tick while the chip is selected. */
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ role, label, icon, isSelected, onPress }: ChipProps) {
  const color = isSelected ? 'on-primary' : 'secondary';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      {icon && <Icon name={isSelected ? 'checkmark' : icon} size={16} color={color} />}
      <Text weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
