import { ActionSheet } from '@/components/sheets/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecords } from '@/hooks/useRecords';
import type { MembershipRecord } from '@/services/api/generated';
import { useMemberActions } from '../hooks/useMemberActions';

function compareMemberships(first: MembershipRecord, second: MembershipRecord): number {
  const roleOrder = Number(second.role === 'owner') - Number(first.role === 'owner');
  return roleOrder || first.displayName.localeCompare(second.displayName);
}

function MemberRow({ membership }: { membership: MembershipRecord }) {
  const { displayName, email, role } = membership;
  const menu = useDisclosure();
  const actions = useMemberActions(membership);
  return (
    <>
      <ListRow
        title={displayName}
        leading={<Avatar name={displayName} />}
        actions={
          role === 'owner' ? (
            <Badge label="Owner" tone="info" />
          ) : (
            <IconButton
              icon="ellipsis-horizontal"
              label={`Actions for ${displayName}`}
              color="secondary"
              onPress={menu.open}
            />
          )
        }
      >
        <Text variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </ListRow>
      {menu.isOpen && <ActionSheet title={displayName} actions={actions} onClose={menu.close} />}
    </>
  );
}

export function MemberSection() {
  const memberships = [...useRecords('membership')].sort(compareMemberships);
  return (
    <>
      <SectionHeader title={`Members · ${memberships.length}`} />
      <ListCard>
        {memberships.map((membership) => (
          <MemberRow key={membership.id} membership={membership} />
        ))}
      </ListCard>
    </>
  );
}
