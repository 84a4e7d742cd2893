import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatAvailability, selectIsTeam, selectMembers } from '@/domain/staffing';
import { useDateAvailability } from '@/hooks/useDateAvailability';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import { formatDayHeading } from '../utils/entry-labels';

interface DayHeadingProps {
  date: string;
  today: string;
  onAdd?: () => void;
}

/** In a team, it also counts who is free, whatever the filters hide. */
export function DayHeading({ date, today, onAdd }: DayHeadingProps) {
  const formatter = useFormatter();
  const isTeam = useAppSelector(selectIsTeam);
  const members = useAppSelector(selectMembers);
  const { events } = useDateAvailability(date);
  return (
    <SectionHeader
      title={formatDayHeading(formatter, date, today)}
      caption={isTeam && events.length > 0 ? formatAvailability(members, events) : undefined}
      action={onAdd && { label: 'Add', onPress: onAdd }}
    />
  );
}
