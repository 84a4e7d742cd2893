import dayjs from 'dayjs';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { AmountText } from '@/components/records/AmountText';
import { RevenueChangeBadge } from '@/components/records/RevenueChangeBadge';
import { BarChart, type ChartColumn } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import { getMonth } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { selectRevenueHistory } from '../utils/card-selectors';
import { CardSection, type CardProps } from './CardSection';

const CHART_HEIGHT = 64;

export function MonthRevenueCard({ title, today }: CardProps) {
  const currentMonth = getMonth(today);
  const history = useAppSelector((state) => selectRevenueHistory(state, currentMonth));
  const { formatMonth, formatShortAmount } = useFormatter();
  const [previous, current] = history.slice(-2);
  if (!previous || !current) return null;

  const columns = history.map(({ month, cents }): ChartColumn => ({
    key: month,
    label: dayjs(month).format('MMM').charAt(0),
    accessibilityLabel: `${formatMonth(month)}: ${formatShortAmount(cents)}`,
    bars: [{ value: cents, isMuted: month !== currentMonth }],
  }));

  return (
    <CardSection title={title} linkLabel="Details" href="/finance">
      <Pressable
        role="button"
        onPress={() => router.push(`/finance/${currentMonth}`)}
        className="active:opacity-60"
      >
        <Card className="flex-row flex-wrap items-end justify-between gap-3 p-4">
          <View className="max-w-full grow gap-0.5 self-center">
            <Text variant="caption" color="secondary">
              {joinDetails([dayjs(currentMonth).format('MMMM'), `${current.eventCount} booked`])}
            </Text>
            <AmountText cents={current.cents} variant="display" />
            <RevenueChangeBadge
              cents={current.cents}
              previousCents={previous.cents}
              previousLabel={dayjs(previous.month).format('MMM')}
            />
          </View>
          <View className="grow basis-[108px]">
            <BarChart columns={columns} height={CHART_HEIGHT} />
          </View>
        </Card>
      </Pressable>
    </CardSection>
  );
}
