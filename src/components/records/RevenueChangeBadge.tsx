import { View } from 'react-native';
import { calculateChangePercent } from '@/domain/finance';
import { Badge } from '../ui/Badge';

interface RevenueChangeBadgeProps {
  cents: number;
  previousCents: number;
  /** Names the period that is compared with, such as `May`. */
  previousLabel: string;
}

/** Shows nothing if the previous period had no revenue. */
export function RevenueChangeBadge({
  cents,
  previousCents,
  previousLabel,
}: RevenueChangeBadgeProps) {
  const percent = calculateChangePercent(cents, previousCents);
  if (percent === null) return null;
  const isUp = percent > 0;
  return (
    <View className="flex-row">
      {percent === 0 ? (
        <Badge tone="neutral" label={`Same as ${previousLabel}`} />
      ) : (
        <Badge
          tone={isUp ? 'success' : 'neutral'}
          icon={isUp ? 'trending-up' : 'trending-down'}
          label={`${isUp ? '+' : '−'}${Math.abs(percent)}% on ${previousLabel}`}
        />
      )}
    </View>
  );
}
