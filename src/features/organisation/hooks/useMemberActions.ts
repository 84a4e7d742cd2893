import type { SheetAction } from '@/components/sheets/ActionSheet';
import { showErrorToast } from '@/components/ui/error-toast';
import { useConfirm } from '@/hooks/useConfirm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { removeMember, transferOwnership, type MembershipRecord } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

export function useMemberActions({ userId, displayName }: MembershipRecord): SheetAction[] {
  const workspace = useWorkspace();
  const confirmAction = useConfirm();
  const request = { client: workspace.client, path: { userId } };

  async function confirmTransfer() {
    const isConfirmed = await confirmAction({
      title: `Make ${displayName} the Owner?`,
      message: 'You become a member. Only the new Owner can manage the team or give the role back.',
      confirmLabel: 'Make Owner',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await transferOwnership({ ...request, body: { role: 'owner' } });
    navigateBack();
    showToast(`${displayName} is now the Owner`);
    await workspace.sync();
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message:
        "They lose access at once, along with any changes that their phone hasn't sent. The records they added stay.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(request);
    showToast(`${displayName} was removed`);
    await workspace.sync();
  }

  return [
    {
      label: 'Transfer ownership',
      icon: 'shield-checkmark-outline',
      onPress: () => void confirmTransfer().catch(showErrorToast),
    },
    {
      label: 'Remove from team',
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => void confirmRemoval().catch(showErrorToast),
    },
  ];
}
