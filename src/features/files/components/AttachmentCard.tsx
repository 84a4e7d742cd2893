import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { FileRow, type FileStatus } from '@/components/records/FileRow';
import { UnsyncedIcon } from '@/components/records/UnsyncedBadge';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConfirm } from '@/hooks/useConfirm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFileOpener } from '@/hooks/useFileOpener';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import type { AttachmentRecord } from '@/services/api/generated';
import { selectIsOffline } from '@/store/sync-selectors';
import { draftDelete, draftUpdate } from '@/sync/mutation-drafts';
import { showToast } from '@/utils/toast';
import { FileDetailsSheet } from './FileDetailsSheet';

const DOWNLOADED_STATUS: FileStatus = { label: 'Opens offline', tone: 'success' };
const UNAVAILABLE_STATUS: FileStatus = { label: 'Needs signal', tone: 'warning' };

export function AttachmentCard({ attachment }: { attachment: AttachmentRecord }) {
  const { id, fileName } = attachment;
  const { attachmentCache, outbox } = useWorkspace();
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();
  const menu = useDisclosure();
  /** The attachment as it was when the editor opened. */
  const [editedAttachment, setEditedAttachment] = useState<AttachmentRecord>();
  const opener = useFileOpener(fileName, () => attachmentCache.getFileUri(id));
  const availability = useAppSelector((state) => {
    if (state.files.downloadedIds.includes(id)) return DOWNLOADED_STATUS;
    return selectIsOffline(state) ? UNAVAILABLE_STATUS : undefined;
  });

  async function deleteAttachment() {
    const isConfirmed = await confirmAction({
      title: `Delete ${fileName}?`,
      message: 'It is deleted for your whole team, and from the share page.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveMutations([draftDelete('attachment', id)]))) {
      showToast('File deleted');
    }
  }

  return (
    <>
      <ListCard>
        <FileRow
          file={attachment}
          status={availability}
          onPress={opener.openFile}
          trailing={
            opener.isLoading ? (
              <ActivityIndicator aria-label="Downloading" />
            ) : (
              <UnsyncedIcon recordId={id} />
            )
          }
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              color="secondary"
              label={`Actions for ${fileName}`}
              onPress={menu.open}
            />
          }
        />
        <SwitchRow
          label="Shared with client"
          accessibilityLabel={`${fileName}: shared with client`}
          value={attachment.sharedWithClient}
          onValueChange={(sharedWithClient) =>
            void saveMutations([draftUpdate('attachment', attachment, { sharedWithClient })])
          }
        />
      </ListCard>
      {menu.isOpen && (
        <ActionSheet
          title={fileName}
          onClose={menu.close}
          actions={[
            { label: 'Open', icon: 'open-outline', onPress: opener.openFile },
            { label: 'Send a copy', icon: 'share-outline', onPress: opener.shareFile },
            {
              label: 'Rename or change type',
              icon: 'create-outline',
              onPress: () => setEditedAttachment(attachment),
            },
            {
              label: 'Delete file',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => void deleteAttachment(),
            },
          ]}
        />
      )}
      {editedAttachment && (
        <FileDetailsSheet
          title="Edit file"
          submitLabel="Save file"
          initialDetails={editedAttachment}
          onSubmit={(details) =>
            outbox.enqueueMutations([draftUpdate('attachment', editedAttachment, details)])
          }
          onClose={() => setEditedAttachment(undefined)}
        />
      )}
    </>
  );
}
