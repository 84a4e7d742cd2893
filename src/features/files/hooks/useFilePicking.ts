import { useState } from 'react';
import { formatFileSize, MAX_FILE_BYTES } from '@/domain/files';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/device/file-picker';
import { showToast } from '@/utils/toast';

/** Collects picked files, which the screen then asks about one at a time. */
export function useFilePicking() {
  const { dialogs, filePicker } = useServices();
  const { decimalSeparator } = useFormatter().region;
  const [pickedFiles, setPickedFiles] = useState<PickedFile[]>([]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function acceptFiles(files: PickedFile[]) {
    const oversizedFiles = files.filter((file) => file.sizeBytes > MAX_FILE_BYTES);
    if (oversizedFiles.length > 0) {
      const sentences = oversizedFiles.map(
        ({ name, sizeBytes }) => `${name} is ${formatFileSize(sizeBytes, decimalSeparator)}.`,
      );
      await dialogs.show({
        title: 'Too large to add',
        message: `${sentences.join(' ')} A file can be 25 MB at most.`,
        actions: [],
        cancelLabel: 'OK',
      });
    }
    setPickedFiles(files.filter((file) => !oversizedFiles.includes(file)));
  }

  async function acceptPhoto(photo: PickedFile | 'cancelled' | 'denied') {
    setIsCameraDenied(photo === 'denied');
    if (typeof photo !== 'string') await acceptFiles([photo]);
  }

  return {
    nextFile: pickedFiles.at(0),
    isCameraDenied,
    pickDocuments: () =>
      void filePicker
        .pickDocuments({ allowsMultiple: true })
        .then(acceptFiles, () => showToast("That file couldn't be read.", 'error')),
    pickPhoto: () =>
      void filePicker
        .pickPhoto()
        .then(acceptPhoto, () => showToast("That photo couldn't be read.", 'error')),
    takePhoto: () =>
      void filePicker
        .takePhoto()
        .then(acceptPhoto, () => showToast("The camera couldn't be opened.", 'error')),
    dismissFile: (dismissedFile: PickedFile) =>
      setPickedFiles((files) => files.filter((file) => file !== dismissedFile)),
  };
}
