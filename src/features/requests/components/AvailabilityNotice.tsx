import { Notice } from '@/components/ui/Notice';
import { EVENT_STATUS_STYLES } from '@/domain/event-status';
import { useDateAvailability } from '@/hooks/useDateAvailability';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/utils/text';

/** Says whether `date` is free, and names the events on it. */
export function AvailabilityNotice({ date }: { date: string }) {
  const { label, tone, events } = useDateAvailability(date);
  const { formatTimeRange } = useFormatter();
  const lines = events.map(({ title, startTime, endTime, status }) =>
    joinDetails([title, formatTimeRange(startTime, endTime), EVENT_STATUS_STYLES[status].label]),
  );
  return (
    <Notice
      tone={tone}
      icon={tone === 'success' ? 'checkmark-circle-outline' : 'alert-circle-outline'}
      title={label}
      message={lines.join('\n')}
    />
  );
}
