import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: { size: 'text-display', weight: 'bold' },
  title: { size: 'text-title', weight: 'bold' },
  heading: { size: 'text-heading', weight: 'bold' },
  row: { size: 'text-row', weight: 'medium' },
  body: { size: 'text-body', weight: 'regular' },
  caption: { size: 'text-caption', weight: 'regular' },
  badge: { size: 'text-badge', weight: 'bold' },
} as const;

const WEIGHT_CLASSES = { regular: 'font-regular', medium: 'font-medium', bold: 'font-bold' };

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  'on-primary': 'text-on-primary',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  accent: 'text-accent',
  neutral: 'text-neutral',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

/** Size, weight and colour are props; `className` is for layout. */
export function Text({
  variant = 'body',
  weight,
  color = 'foreground',
  className = '',
  ...props
}: TextProps) {
  const { size, weight: defaultWeight } = VARIANT_CLASSES[variant];
  return (
    <NativeText
      className={`min-w-0 ${size} ${WEIGHT_CLASSES[weight ?? defaultWeight]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}
