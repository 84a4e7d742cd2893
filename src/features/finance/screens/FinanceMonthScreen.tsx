import dayjs from 'dayjs';
import { useLocalSearchParams } from 'expo-router';
import { AmountText } from '@/components/records/AmountText';
import { EventRow } from '@/components/records/EventRow';
import { MarginRow } from '@/components/records/MarginRow';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { isBooked, isQuoted } from '@/domain/finance';
import { convertToCents } from '@/domain/money';
import { calculateRemainingCents } from '@/domain/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { NotFoundScreen } from '@/layouts/NotFoundScreen';
import { ScrollContent } from '@/layouts/ScrollContent';
import type { EventRecord } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { PeriodSummary } from '../components/PeriodSummary';
import { PeriodTiles } from '../components/PeriodTiles';
import { selectFinancePeriod } from '../utils/period-selectors';

const MONTH_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;

function FeeRow({ event }: { event: EventRecord }) {
  const client = useRecord('client', event.clientId);
  const { formatShortAmount } = useFormatter();
  const remainingCents = calculateRemainingCents(event);
  const paymentState = remainingCents > 0 ? `${formatShortAmount(remainingCents)} owed` : 'Paid';
  return (
    <EventRow
      event={event}
      subtitle={joinDetails([client?.name, isBooked(event) && paymentState])}
      trailing={<AmountText cents={convertToCents(event.fee)} />}
    />
  );
}

function MonthDetails({ month }: { month: string }) {
  const period = useAppSelector((state) => selectFinancePeriod(state, month));
  const { formatMonth } = useFormatter();
  const bookedEvents = period.events.filter(isBooked);
  const quotedEvents = period.events.filter(isQuoted);

  return (
    <DetailLayout title={formatMonth(month)}>
      <ScrollContent>
        <PeriodSummary period={period} year={dayjs(month).year()} />
        <SectionHeader title="Booked" />
        <ListCard>
          {bookedEvents.map((event) => (
            <FeeRow key={event.id} event={event} />
          ))}
          {bookedEvents.length === 0 && (
            <ListRow title="Nothing booked" subtitle="Confirmed and completed events count here." />
          )}
        </ListCard>
        {quotedEvents.length > 0 && (
          <>
            <SectionHeader title="Open quotes" />
            <ListCard>
              {quotedEvents.map((event) => (
                <FeeRow key={event.id} event={event} />
              ))}
            </ListCard>
          </>
        )}
        {period.margins.length > 0 && (
          <>
            <SectionHeader title="Sub-rental margin" />
            <ListCard>
              {period.margins.map((margin) => (
                <MarginRow key={margin.event.id} margin={margin} />
              ))}
            </ListCard>
          </>
        )}
        <SectionHeader title="Totals" />
        <PeriodTiles period={period} />
      </ScrollContent>
    </DetailLayout>
  );
}

export function FinanceMonthScreen() {
  const { month } = useLocalSearchParams<{ month: string }>();
  return MONTH_PATTERN.test(month) ? <MonthDetails month={month} /> : <NotFoundScreen />;
}
