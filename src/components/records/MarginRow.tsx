import type { EventMargin } from '@/domain/finance';
import { useFormatter } from '@/hooks/useFormatter';
import { AmountText } from './AmountText';
import { EventRow } from './EventRow';

/** Opens the event's Equipment tab. */
export function MarginRow({ margin: { event, marginCents } }: { margin: EventMargin }) {
  const { formatShortDate } = useFormatter();
  return (
    <EventRow
      event={event}
      subtitle={formatShortDate(event.date)}
      trailing={<AmountText cents={marginCents} />}
      href={`/events/${event.id}/equipment`}
    />
  );
}
