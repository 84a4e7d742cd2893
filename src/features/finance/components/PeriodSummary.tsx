import dayjs from 'dayjs';
import { View } from 'react-native';
import { AmountText } from '@/components/records/AmountText';
import { RevenueChangeBadge } from '@/components/records/RevenueChangeBadge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { getMonth } from '@/utils/dates';
import { formatCount } from '@/utils/text';
import { compareWithPreviousYear, type FinancePeriod } from '../utils/period-selectors';

interface PeriodSummaryProps {
  period: FinancePeriod;
  year: number;
}

/** Booked revenue, against the year before and against the open quotes. */
export function PeriodSummary({ period, year }: PeriodSummaryProps) {
  const { months, revenue, openQuotes } = period;
  const { lastMonth, ...comparison } = compareWithPreviousYear(months, getMonth(useToday()));
  const cutOffLabel = lastMonth ? ` to end ${dayjs(lastMonth).format('MMM')}` : '';
  const { formatShortAmount } = useFormatter();
  const possibleCents = revenue.cents + openQuotes.cents;
  return (
    <View className="gap-2.5 rounded-card bg-primary p-4">
      <View>
        <Text variant="caption" color="on-primary">
          Booked revenue
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AmountText cents={revenue.cents} variant="display" color="on-primary" />
          <RevenueChangeBadge {...comparison} previousLabel={`${year - 1}${cutOffLabel}`} />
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
          {openQuotes.eventCount === 0
            ? 'No open quotes'
            : `${formatShortAmount(openQuotes.cents)} in ${formatCount(openQuotes.eventCount, 'open quote')}`}
        </Text>
      </View>
    </View>
  );
}
