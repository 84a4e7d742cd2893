import { View } from 'react-native';
import { AmountText } from '@/components/records/AmountText';
import { RevenueChangeBadge } from '@/components/records/RevenueChangeBadge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { formatCount } from '@/utils/text';
import type { FinancePeriod } from '../utils/period-selectors';

interface PeriodSummaryProps {
  period: FinancePeriod;
  /** Names the same period of the year before. */
  previousLabel: string;
}

/** Booked revenue, against the year before and against the open quotes. */
export function PeriodSummary({ period, previousLabel }: PeriodSummaryProps) {
  const { revenue, previousRevenueCents, openQuotes } = period;
  const { formatShortAmount } = useFormatter();
  const possibleCents = revenue.cents + openQuotes.cents;
  return (
    <View className="gap-2.5 rounded-card bg-primary p-4">
      <View>
        <Text variant="caption" color="on-primary">
          Booked revenue
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AmountText cents={revenue.cents} variant="display" color="on-primary" />
          <RevenueChangeBadge
            cents={revenue.cents}
            previousCents={previousRevenueCents}
            previousLabel={previousLabel}
          />
        </View>
      </View>
      <ProgressBar
        isOnPrimary
        label="Booked share of bookings and open quotes"
        fraction={possibleCents === 0 ? 0 : revenue.cents / possibleCents}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="on-primary">
          {formatCount(revenue.eventCount, 'event')} booked
        </Text>
        <Text variant="caption" color="on-primary">
          {formatShortAmount(openQuotes.cents)} in{' '}
          {formatCount(openQuotes.eventCount, 'open quote')}
        </Text>
      </View>
    </View>
  );
}
