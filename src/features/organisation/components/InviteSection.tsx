import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useInvites } from '../hooks/useInvites';
import { InviteCard } from './InviteCard';

export function InviteSection() {
  const { invites, loadError, loadInvites, isCreating, addInvite, confirmRevocation } =
    useInvites();
  return (
    <>
      <SectionHeader title="Invites" />
      <Text color="secondary">
        Each code lets one DJ, technician or assistant join, within 7 days. Members can see and
        change every record.
      </Text>
      <ErrorNotice error={loadError} onRetry={loadInvites} />
      {!invites && !loadError && <Skeleton rowCount={1} />}
      {invites && (
        <Button
          label="Invite someone"
          icon="person-add-outline"
          isLoading={isCreating}
          onPress={addInvite}
        />
      )}
      {invites?.map((invite) => (
        <InviteCard
          key={invite.id}
          invite={invite}
          onRevoke={() => void confirmRevocation(invite)}
        />
      ))}
    </>
  );
}
