import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/theme/ThemeScope';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'bg-primary', color: 'on-primary' },
  secondary: { fill: 'bg-primary-tint', color: 'info' },
  danger: { fill: 'bg-danger-fill', color: 'danger' },
  plain: { fill: '', color: 'info' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const { fill, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70 ${fill} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant="row"
        weight={variant === 'plain' ? 'medium' : 'bold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
