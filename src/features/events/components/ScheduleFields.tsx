import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { TimeField } from '@/components/form/TimeField';
import { ClashNotices } from '@/components/records/ClashNotices';
import { Badge } from '@/components/ui/Badge';
import { endsOnNextDay } from '@/domain/time-range';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { EventForm } from '../hooks/useEventForm';
import { useFormSchedule } from '../hooks/useFormSchedule';
import { BookedDateNotice } from './BookedDateNotice';

interface ScheduleFieldsProps {
  form: EventForm;
  eventId: string;
}

export function ScheduleFields({ form, eventId }: ScheduleFieldsProps) {
  const { control } = form;
  const schedule = useFormSchedule(form);
  const status = useWatch({ control, name: 'status' });
  const isNarrowScreen = useIsNarrowScreen();
  const isOvernight = endsOnNextDay(schedule);

  return (
    <>
      <DateField control={control} name="date" label="Date" />
      <FieldRow>
        <TimeField control={control} name="startTime" label="Starts" isOptional />
        <TimeField
          control={control}
          name="endTime"
          label="Ends"
          suggestedTime="01:00"
          isOptional
          hint={isOvernight && isNarrowScreen ? 'Next day' : undefined}
          badge={isOvernight && !isNarrowScreen && <Badge label="Next day" tone="info" />}
        />
      </FieldRow>
      {schedule.date !== '' && <BookedDateNotice eventId={eventId} schedule={schedule} />}
      {schedule.date !== '' && <ClashNotices event={{ ...schedule, id: eventId, status }} />}
    </>
  );
}
