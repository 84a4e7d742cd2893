import { Notice } from '@/components/ui/Notice';
import { findOverlappingEvents, selectEventsByDate } from '@/domain/event-selectors';
import { findAssignedMembers, isAssignedTo, selectIsTeam, selectMembers } from '@/domain/staffing';
import type { EventSchedule } from '@/domain/time-range';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

interface DoubleBookingNoticesProps {
  event: EventSchedule & Pick<EventRecord, 'id' | 'status' | 'assignedUserIds'>;
}

/** One warning for each of the event's people who also works an overlapping event. */
export function DoubleBookingNotices({ event }: DoubleBookingNoticesProps) {
  const isTeam = useAppSelector(selectIsTeam);
  const members = useAppSelector(selectMembers);
  const eventsByDate = useAppSelector(selectEventsByDate);
  const { formatTimeRange } = useFormatter();
  if (!isTeam || event.status === 'cancelled') return null;

  const otherEvents = findOverlappingEvents(eventsByDate, event).filter(
    ({ id }) => id !== event.id,
  );
  return findAssignedMembers(members, event).map(({ userId, displayName }) => {
    const lines = otherEvents
      .filter((otherEvent) => isAssignedTo(otherEvent, userId))
      .map(({ title, startTime, endTime }) =>
        joinDetails([title, formatTimeRange(startTime, endTime)]),
      );
    if (lines.length === 0) return null;
    return (
      <Notice
        key={userId}
        tone="warning"
        icon="people-outline"
        title={`${displayName} is double-booked`}
        message={lines.join('\n')}
      />
    );
  });
}
