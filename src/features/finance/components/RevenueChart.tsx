import dayjs from 'dayjs';
import { View } from 'react-native';
import { BarChart, findLargestValue, type ChartColumn } from '@/components/ui/BarChart';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateAxisMaxCents } from '../utils/chart-axis';
import type { MonthComparison } from '../utils/period-selectors';

const CHART_HEIGHT = 140;
const AXIS_FRACTIONS = [1, 0.5, 0];
/** The line height of the `badge` text variant. */
const AXIS_LABEL_HEIGHT = 16;

function LegendItem({ label, className }: { label: number; className: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2.5 w-2.5 rounded-sm ${className}`} />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

export function RevenueChart({ year, months }: { year: number; months: MonthComparison[] }) {
  const { formatMonth, formatShortAmount } = useFormatter();
  const columns = months.map(({ month, revenue, previousRevenue }): ChartColumn => ({
    key: month,
    label: dayjs(month).format('MMM').charAt(0),
    accessibilityLabel: `${formatMonth(month)}: ${formatShortAmount(revenue.cents)}, against ${formatShortAmount(previousRevenue.cents)} in ${year - 1}`,
    bars: [
      { value: previousRevenue.cents, isMuted: true },
      { value: revenue.cents, isMuted: false },
    ],
  }));
  const axisMaxCents = calculateAxisMaxCents(findLargestValue(columns));

  return (
    <Card className="gap-5 p-4">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text role="heading" variant="row" className="grow">
          By month
        </Text>
        <LegendItem label={year - 1} className="bg-chart-muted" />
        <LegendItem label={year} className="bg-chart" />
      </View>
      <View className="flex-row gap-1.5">
        <View
          aria-hidden
          className="items-end justify-between"
          style={{ height: CHART_HEIGHT + AXIS_LABEL_HEIGHT, marginTop: -AXIS_LABEL_HEIGHT / 2 }}
        >
          {AXIS_FRACTIONS.map((fraction) => (
            <Text
              key={fraction}
              variant="badge"
              weight="regular"
              color="secondary"
              allowFontScaling={false}
            >
              {formatShortAmount(axisMaxCents * fraction)}
            </Text>
          ))}
        </View>
        <View className="flex-1">
          <View className="absolute inset-x-0 justify-between" style={{ height: CHART_HEIGHT }}>
            {AXIS_FRACTIONS.map((fraction) => (
              <Divider key={fraction} />
            ))}
          </View>
          <BarChart columns={columns} height={CHART_HEIGHT} maxValue={axisMaxCents} />
        </View>
      </View>
    </Card>
  );
}
