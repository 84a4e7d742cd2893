import { router } from 'expo-router';
import { DeletionSheet } from '@/components/sheets/DeletionSheet';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { selectIsOwner, selectOrganisation } from '@/domain/organisation-selectors';
import { useConfirm } from '@/hooks/useConfirm';
import { useDeletions } from '@/hooks/useDeletions';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';

export function DeletionSection() {
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const isOwner = useAppSelector(selectIsOwner);
  const hasColleagues = useRecords('membership').length > 1;
  const confirmAction = useConfirm();
  const { deleteOwnAccount, deleteOwnOrganisation } = useDeletions();
  const accountSheet = useDisclosure();
  const organisationSheet = useDisclosure();
  const organisationWarning = `${organisationName} is deleted with all its events, clients, equipment and files.`;

  async function startAccountDeletion() {
    if (!isOwner || !hasColleagues) return accountSheet.open();
    const isConfirmed = await confirmAction({
      title: 'Choose a new Owner first',
      message: `${organisationName} has other members. Transfer ownership to one of them, then delete your account.`,
      confirmLabel: 'Open Team',
    });
    if (isConfirmed) router.navigate('/settings/team');
  }

  return (
    <>
      <ListCard>
        {isOwner && (
          <ListRow
            title="Delete organisation"
            titleColor="danger"
            leading={<IconTile icon="trash-outline" tone="danger" />}
            onPress={organisationSheet.open}
          />
        )}
        <ListRow
          title="Delete account"
          titleColor="danger"
          leading={<IconTile icon="person-remove-outline" tone="danger" />}
          onPress={() => void startAccountDeletion()}
        />
      </ListCard>
      {organisationSheet.isOpen && (
        <DeletionSheet
          title="Delete the organisation?"
          message={`${organisationWarning} Share pages stop working. Everyone is signed out and keeps their account.`}
          onDelete={deleteOwnOrganisation}
          onClose={organisationSheet.close}
        />
      )}
      {accountSheet.isOpen && (
        <DeletionSheet
          title="Delete your account?"
          message={
            isOwner
              ? `You are its only member, so ${organisationWarning}`
              : `You leave ${organisationName}. The records that you added stay with the team.`
          }
          onDelete={deleteOwnAccount}
          onClose={accountSheet.close}
        />
      )}
    </>
  );
}
