import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { findAssignedMembers, selectIsTeam, selectMembers } from '@/domain/staffing';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';

const MAX_AVATAR_COUNT = 3;

export function AssignedAvatars({ event }: { event: EventRecord }) {
  const isTeam = useAppSelector(selectIsTeam);
  const members = findAssignedMembers(useAppSelector(selectMembers), event);
  if (!isTeam || members.length === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`Worked by ${members.map((member) => member.displayName).join(', ')}`}
      className="flex-row items-center gap-0.5"
    >
      {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
        <Avatar key={member.id} name={member.displayName} size="small" />
      ))}
      {members.length > MAX_AVATAR_COUNT && (
        <Text variant="badge" color="secondary">
          +{members.length - MAX_AVATAR_COUNT}
        </Text>
      )}
    </View>
  );
}
