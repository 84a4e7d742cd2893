import type { EventMargin } from '@/domain/finance';
import { useFormatter } from '@/hooks/useFormatter';
import { formatCount, joinDetails } from '@/utils/text';
import { AmountText } from './AmountText';
import { EventRow } from './EventRow';

/** Opens the event's Equipment tab. */
export function MarginRow({
  margin: { event, marginCents, subRentalCount },
}: {
  margin: EventMargin;
}) {
  const { formatShortDate } = useFormatter();
  return (
    <EventRow
      event={event}
      subtitle={joinDetails([
        formatShortDate(event.date),
        formatCount(subRentalCount, 'sub-rental'),
      ])}
      trailing={<AmountText cents={marginCents} />}
      href={`/events/${event.id}/equipment`}
    />
  );
}
