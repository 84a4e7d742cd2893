import { AppointmentRow } from '@/components/records/AppointmentRow';
import { EventRow } from '@/components/records/EventRow';
import { RequestRow } from '@/components/records/RequestRow';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/utils/text';
import { ENTRY_STYLES } from '../constants/entry-styles';
import type { CalendarEntry } from '../utils/calendar-entries';

function EntryRow({ entry }: { entry: CalendarEntry }) {
  const { formatTimeRange } = useFormatter();
  if (entry.type === 'appointment') return <AppointmentRow appointment={entry.record} />;
  if (entry.type === 'request') return <RequestRow request={entry.record} detail="Request" />;

  const { icon, tone } = ENTRY_STYLES[entry.category];
  const timeText = formatTimeRange(entry.startTime, entry.endTime);
  return (
    <EventRow
      event={entry.record}
      subtitle={joinDetails([timeText, entry.record.venueName])}
      leading={<IconTile icon={icon} tone={tone} />}
    />
  );
}

export function EntryList({ entries }: { entries: CalendarEntry[] }) {
  return (
    <ListCard>
      {entries.map((entry) => (
        <EntryRow key={entry.record.id} entry={entry} />
      ))}
    </ListCard>
  );
}
