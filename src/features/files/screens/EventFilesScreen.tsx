import { UploadCard } from '@/components/records/UploadCard';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { guessFileType } from '@/domain/files';
import { useCurrentEvent } from '@/hooks/useCurrentEvent';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useEventChildren } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import { ScrollContent } from '@/layouts/ScrollContent';
import { selectUploads } from '@/store/files-slice';
import { sortByKey } from '@/utils/collections';
import { formatCount } from '@/utils/text';
import { AttachmentCard } from '../components/AttachmentCard';
import { FileDetailsSheet } from '../components/FileDetailsSheet';
import { useFilePicking } from '../hooks/useFilePicking';

export function EventFilesScreen() {
  const event = useCurrentEvent();
  const { links } = useServices();
  const { uploadQueue } = useWorkspace();
  const attachments = useEventChildren('attachment', event.id);
  const uploads = useAppSelector(selectUploads).filter(
    ({ id, eventId }) => eventId === event.id && !attachments.some((file) => file.id === id),
  );
  const { nextFile, isCameraDenied, pickDocuments, pickPhoto, takePhoto, dismissFile } =
    useFilePicking();
  const sourceSheet = useDisclosure();
  const fileCount = attachments.length + uploads.length;

  return (
    <>
      <ScrollContent>
        {isCameraDenied && (
          <Notice
            tone="warning"
            icon="camera-outline"
            title="Cuebook can't use the camera"
            message="Allow the camera in your phone's settings, or choose a file instead."
            action={{ label: 'Open settings', onPress: () => void links.openSettings() }}
          />
        )}
        {fileCount === 0 ? (
          <EmptyView
            icon="document-text"
            title="Keep the paperwork here"
            message="Contracts, riders and floor plans stay with the event. On the day, they open without signal."
          >
            <Button label="Add a file" icon="add" onPress={sourceSheet.open} />
          </EmptyView>
        ) : (
          <SectionHeader
            title={formatCount(fileCount, 'file')}
            action={{ label: 'Add a file', onPress: sourceSheet.open }}
          />
        )}
        {uploads.map((upload) => (
          <UploadCard key={upload.id} upload={upload} />
        ))}
        {sortByKey(attachments, (attachment) => attachment.uploadedAt)
          .reverse()
          .map((attachment) => (
            <AttachmentCard key={attachment.id} attachment={attachment} />
          ))}
      </ScrollContent>
      {sourceSheet.isOpen && (
        <ActionSheet
          title="Add a file"
          onClose={sourceSheet.close}
          actions={[
            {
              label: 'Choose a file',
              description: 'Any document up to 25 MB',
              icon: 'folder-open-outline',
              onPress: pickDocuments,
            },
            {
              label: 'Take a photo',
              description: 'A signed page, or the room',
              icon: 'camera-outline',
              onPress: takePhoto,
            },
            {
              label: 'Choose a photo',
              description: 'From your photo library',
              icon: 'images-outline',
              onPress: pickPhoto,
            },
          ]}
        />
      )}
      {nextFile && (
        <FileDetailsSheet
          key={nextFile.uri}
          title="New file"
          submitLabel="Upload"
          initialDetails={{
            fileName: nextFile.name,
            type: guessFileType(nextFile.name),
            sharedWithClient: false,
          }}
          onSubmit={(details) => uploadQueue.enqueueUpload(event.id, nextFile, details)}
          onClose={() => dismissFile(nextFile)}
        />
      )}
    </>
  );
}
