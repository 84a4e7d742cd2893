import { Notice } from '@/components/ui/Notice';
import { describeBookings } from '@/domain/date-availability';
import { useDateAvailability } from '@/hooks/useDateAvailability';
import { useFormatter } from '@/hooks/useFormatter';

/** Says whether `date` is free, and names the events on it. */
export function AvailabilityNotice({ date }: { date: string }) {
  const { label, tone, events } = useDateAvailability(date);
  const formatter = useFormatter();
  return (
    <Notice
      tone={tone}
      icon={tone === 'success' ? 'checkmark-circle-outline' : 'calendar-outline'}
      title={label}
      message={describeBookings(formatter, events)}
    />
  );
}
