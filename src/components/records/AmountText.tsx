import { useFormatter } from '@/hooks/useFormatter';
import { Text, type TextProps } from '../ui/Text';

/** An amount in bold, in red when it is negative. It shrinks rather than being cut off. */
export function AmountText({ cents, ...props }: TextProps & { cents: number }) {
  const { formatShortAmount } = useFormatter();
  return (
    <Text
      weight="bold"
      color={cents < 0 ? 'danger' : 'foreground'}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
    >
      {formatShortAmount(cents)}
    </Text>
  );
}
