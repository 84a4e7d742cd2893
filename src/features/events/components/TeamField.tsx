import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Chip } from '@/components/ui/Chip';
import { selectIsTeam, selectMembers } from '@/domain/staffing';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EventForm } from '../hooks/useEventForm';
import { useFormSchedule } from '../hooks/useFormSchedule';
import { DoubleBookingNotices } from './DoubleBookingNotices';

interface TeamFieldProps {
  form: EventForm;
  eventId: string;
}

export function TeamField({ form, eventId }: TeamFieldProps) {
  const isTeam = useAppSelector(selectIsTeam);
  const members = useAppSelector(selectMembers);
  const schedule = useFormSchedule(form);
  const status = useWatch({ control: form.control, name: 'status' });
  const {
    field: { value: assignedUserIds, onChange },
  } = useController({ control: form.control, name: 'assignedUserIds' });
  if (!isTeam) return null;

  function toggleMember(toggledUserId: string) {
    const userIds = members.map((member) => member.userId);
    onChange(
      userIds.filter((userId) => assignedUserIds.includes(userId) !== (userId === toggledUserId)),
    );
  }

  return (
    <>
      <FieldFrame label="Who works it">
        <View className="flex-row flex-wrap gap-2">
          {members.map(({ userId, displayName }) => (
            <Chip
              key={userId}
              role="checkbox"
              label={displayName}
              icon="add"
              isSelected={assignedUserIds.includes(userId)}
              onPress={() => toggleMember(userId)}
            />
          ))}
        </View>
      </FieldFrame>
      {schedule.date !== '' && (
        <DoubleBookingNotices event={{ ...schedule, id: eventId, status, assignedUserIds }} />
      )}
    </>
  );
}
