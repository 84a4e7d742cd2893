import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useConfirm } from '@/hooks/useConfirm';
import { useFileOpener } from '@/hooks/useFileOpener';
import { useRecord } from '@/hooks/useRecords';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import type { Upload } from '@/store/files-slice';
import { selectIsOffline } from '@/store/sync-selectors';
import { FileRow, type FileStatus } from './FileRow';

function describeStatus({ status, progress = 0 }: Upload, isOffline: boolean): FileStatus {
  const statuses: Record<Upload['status'], FileStatus> = {
    queued: { label: isOffline ? 'Waiting for signal' : 'Waiting to upload', tone: 'warning' },
    uploading: { label: `Uploading ${Math.round(progress * 100)}%`, tone: 'info' },
    uploaded: { label: 'Uploaded', tone: 'success' },
    failed: { label: 'Not uploaded', tone: 'danger' },
    cancelled: { label: 'Upload cancelled', tone: 'neutral' },
  };
  return statuses[status];
}

export function UploadCard({ upload }: { upload: Upload }) {
  const { uploadQueue } = useWorkspace();
  const confirmAction = useConfirm();
  const isOffline = useAppSelector(selectIsOffline);
  const hasEvent = useRecord('event', upload.eventId) !== undefined;
  const { openFile, shareFile } = useFileOpener(upload.fileName, () =>
    uploadQueue.getFileUri(upload.id),
  );
  const { fileName, status, progress = 0, errorMessage } = upload;
  const isStopped = status === 'failed' || status === 'cancelled';
  const retryUpload = () => void uploadQueue.retryUpload(upload).catch(showErrorToast);

  async function removeUpload() {
    const isConfirmed = await confirmAction({
      title: `Remove ${fileName}?`,
      message: "It hasn't been uploaded, and Cuebook keeps no copy.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await uploadQueue.removeUpload(upload).catch(showErrorToast);
  }

  return (
    <Card className="px-4">
      <FileRow
        file={upload}
        status={describeStatus(upload, isOffline)}
        onPress={openFile}
        trailing={null}
        actions={
          (status === 'queued' || status === 'uploading') && (
            <IconButton
              icon="close"
              tone="neutral"
              label={`Cancel the upload of ${fileName}`}
              onPress={() => void uploadQueue.cancelUpload(upload).catch(showErrorToast)}
            />
          )
        }
      />
      {status === 'uploading' && (
        <View className="pb-4">
          <ProgressBar label={`Uploading ${fileName}`} fraction={progress} />
        </View>
      )}
      {status === 'queued' && errorMessage !== undefined && !isOffline && (
        <View className="pb-4">
          <Notice
            tone="warning"
            icon="sync-outline"
            title="Trying again soon"
            message={errorMessage}
            action={{ label: 'Retry now', onPress: retryUpload }}
          />
        </View>
      )}
      {isStopped && (
        <View className="gap-3 pb-4">
          {errorMessage !== undefined && (
            <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />
          )}
          <View className="flex-row flex-wrap gap-3">
            <Button
              label={hasEvent ? 'Retry' : 'Send a copy'}
              variant="secondary"
              className="grow"
              onPress={hasEvent ? retryUpload : shareFile}
            />
            <Button
              label="Remove"
              variant="danger"
              className="grow"
              onPress={() => void removeUpload()}
            />
          </View>
        </View>
      )}
    </Card>
  );
}
