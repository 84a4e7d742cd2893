import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { selectOrganisation } from '@/domain/organisation-selectors';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { Invite } from '@/services/api/generated';
import { getLocalDate } from '@/utils/dates';
import { formatInviteCode } from '../utils/organisation-forms';

interface InviteCardProps {
  invite: Invite;
  onRevoke: () => void;
}

export function InviteCard({ invite, onRevoke }: InviteCardProps) {
  const { shareSheet } = useServices();
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const code = formatInviteCode(invite.code);
  const expiryDate = useFormatter().formatDayAndMonth(getLocalDate(new Date(invite.expiresAt)));

  function shareInvite() {
    const message = `Join ${organisationName} on Cuebook: create an account, choose “Join a team” and enter the code ${code}. It expires on ${expiryDate}.`;
    shareSheet.shareText(message).catch(showErrorToast);
  }

  return (
    <Card className="flex-row items-center gap-2 p-4">
      <View className="flex-1">
        <Text selectable variant="title">
          {code}
        </Text>
        <Text variant="caption" color="secondary">
          Expires {expiryDate}
        </Text>
      </View>
      <IconButton icon="share-outline" label={`Share ${code}`} tone="info" onPress={shareInvite} />
      <IconButton icon="trash-outline" label={`Revoke ${code}`} tone="danger" onPress={onRevoke} />
    </Card>
  );
}
