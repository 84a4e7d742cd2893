import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { AmountText } from '@/components/records/AmountText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { selectHasEvents } from '@/domain/event-selectors';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ScrollContent } from '@/layouts/ScrollContent';
import { joinDetails } from '@/utils/text';
import { selectFinancePeriod, type MonthComparison } from '../utils/period-selectors';
import { PeriodSummary } from './PeriodSummary';
import { PeriodTiles } from './PeriodTiles';
import { RevenueChart } from './RevenueChart';

function MonthRow({ month, revenue, previousRevenue }: MonthComparison) {
  const { formatShortAmount } = useFormatter();
  const firstDay = dayjs(month);
  return (
    <ListRow
      title={firstDay.format('MMMM')}
      subtitle={joinDetails([
        `${revenue.eventCount} booked`,
        previousRevenue.cents > 0 &&
          `${formatShortAmount(previousRevenue.cents)} in ${firstDay.year() - 1}`,
      ])}
      trailing={
        <>
          <AmountText
            cents={revenue.cents}
            color={revenue.cents > 0 ? 'foreground' : 'secondary'}
          />
          <Icon name="chevron-forward" size={18} />
        </>
      }
      onPress={() => router.push(`/finance/${month}`)}
    />
  );
}

export function RevenueTab() {
  const [year, setYear] = useState(() => new Date().getFullYear());
  const period = useAppSelector((state) => selectFinancePeriod(state, `${year}`));
  const hasEvents = useAppSelector(selectHasEvents);

  if (!hasEvents) {
    return (
      <ScrollContent>
        <EmptyView
          icon="bar-chart"
          title="No revenue yet"
          message="The fees of your confirmed and completed events add up here, month by month."
        >
          <Button label="New event" icon="add" onPress={() => router.push('/events/new')} />
        </EmptyView>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <View className="-my-2 flex-row items-center justify-between">
        <IconButton icon="chevron-back" label="Previous year" onPress={() => setYear(year - 1)} />
        <Text role="heading" variant="title" aria-live="polite">
          {year}
        </Text>
        <IconButton icon="chevron-forward" label="Next year" onPress={() => setYear(year + 1)} />
      </View>
      <PeriodSummary period={period} year={year} />
      <RevenueChart year={year} months={period.months} />
      <PeriodTiles period={period} />
      <SectionHeader title="Months" />
      <ListCard>
        {period.months.map((comparison) => (
          <MonthRow key={comparison.month} {...comparison} />
        ))}
      </ListCard>
    </ScrollContent>
  );
}
