import { Notice } from '@/components/ui/Notice';
import { describeBookings } from '@/domain/date-availability';
import { findOverlappingEvents, selectEventsByDate } from '@/domain/event-selectors';
import { formatAvailability, selectIsTeam, selectMembers } from '@/domain/staffing';
import type { EventSchedule } from '@/domain/time-range';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';

interface BookedDateNoticeProps {
  eventId: string;
  schedule: EventSchedule;
}

/** Lists the other events that start on this date or overlap this time. */
export function BookedDateNotice({ eventId, schedule }: BookedDateNoticeProps) {
  const eventsByDate = useAppSelector(selectEventsByDate);
  const isTeam = useAppSelector(selectIsTeam);
  const members = useAppSelector(selectMembers);
  const formatter = useFormatter();
  const sameDateEvents = eventsByDate.get(schedule.date) ?? [];
  const otherEvents = [
    ...new Set([...findOverlappingEvents(eventsByDate, schedule), ...sameDateEvents]),
  ].filter((event) => event.id !== eventId && event.status !== 'cancelled');
  if (otherEvents.length === 0) return null;

  const bookings = describeBookings(formatter, otherEvents);
  return (
    <Notice
      tone="warning"
      icon="calendar-outline"
      title="This date is already booked"
      message={isTeam ? `${bookings}\nTeam: ${formatAvailability(members, otherEvents)}` : bookings}
    />
  );
}
