import { useRef, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { useWorkspace } from '@/hooks/useWorkspace';
import { isConnectionError } from '@/services/api/api-errors';
import { createFileUploadOptions } from '@/services/api/file-upload';
import {
  previewImport,
  type ImportPreview,
  type PreviewImportData,
} from '@/services/api/generated';
import type { PickedFile } from '@/services/device/file-picker';
import { getErrorMessage } from '@/services/error-message';
import { selectPendingEntries } from '@/store/sync-selectors';
import type { ColumnMapping } from '../utils/column-mapping';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

type PreviewBody = PreviewImportData['body'];

type PreviewOptions = Pick<PreviewBody, 'columnMapping' | 'dateOrder' | 'sheetName'>;

export type DateOrder = NonNullable<PreviewBody['dateOrder']>;

export interface LoadedFile {
  file: PickedFile;
  options: PreviewOptions;
  preview: ImportPreview;
}

interface Failure {
  message: string;
  retry?: () => void;
}

export type FileImport = ReturnType<typeof useFileImport>;

function describeProgress(uploadedPercentage: number): string {
  return uploadedPercentage < 100
    ? `Sending your file… ${uploadedPercentage}%`
    : 'Checking every row…';
}

/** Picks a file and previews it on the server, again after each correction. */
export function useFileImport(entityType: PreviewBody['entityType']) {
  const { filePicker, fileTransfer } = useServices();
  const workspace = useWorkspace();
  const latestRequestIdRef = useRef(0);
  const [loadedFile, setLoadedFile] = useState<LoadedFile>();
  const [failure, setFailure] = useState<Failure>();
  const [isLoading, setIsLoading] = useState(false);
  const [uploadedPercentage, setUploadedPercentage] = useState(0);

  async function requestPreview(
    file: PickedFile,
    options: PreviewOptions,
    onProgress: (progress: number) => void,
  ): Promise<LoadedFile | Failure> {
    const retryPreview = () => void loadPreview(file, options);
    if (file.sizeBytes > MAX_FILE_BYTES) {
      return { message: `${file.name} is larger than 10 MB. Split it into smaller files.` };
    }
    // The server finds duplicates only among the records that it has received.
    await workspace.sync();
    if (selectPendingEntries(workspace.store.getState()).length > 0) {
      return {
        message: 'Your earlier changes need to sync first. Check your connection.',
        retry: retryPreview,
      };
    }
    try {
      const { data: preview } = await previewImport({
        client: workspace.client,
        body: { entityType, ...options },
        ...createFileUploadOptions({ fileTransfer, fileUri: file.uri, onProgress }),
      });
      return { file, options, preview };
    } catch (error) {
      return {
        message: getErrorMessage(error),
        retry: isConnectionError(error) ? retryPreview : undefined,
      };
    }
  }

  async function loadPreview(file: PickedFile, options: PreviewOptions): Promise<void> {
    const requestId = ++latestRequestIdRef.current;
    const isLatestRequest = () => requestId === latestRequestIdRef.current;
    setIsLoading(true);
    setUploadedPercentage(0);
    setFailure(undefined);
    const result = await requestPreview(file, options, (progress) => {
      if (isLatestRequest()) setUploadedPercentage(Math.floor(progress * 100));
    });
    if (!isLatestRequest()) return;
    if ('preview' in result) setLoadedFile(result);
    else setFailure(result);
    setIsLoading(false);
  }

  function reloadPreview(options: PreviewOptions): void {
    if (loadedFile) void loadPreview(loadedFile.file, options);
  }

  function chooseFile(): void {
    filePicker.pickDocuments().then(
      ([file]) => file && loadPreview(file, {}),
      () => setFailure({ message: "Cuebook couldn't open that file. Choose it again." }),
    );
  }

  return {
    loadedFile,
    failure,
    isLoading,
    /** Undefined unless a preview is loading. */
    progressText: isLoading ? describeProgress(uploadedPercentage) : undefined,
    chooseFile,
    clearFile: () => setLoadedFile(undefined),
    selectSheet: (sheetName: string) => reloadPreview({ sheetName }),
    selectDateOrder: (dateOrder: DateOrder) => reloadPreview({ ...loadedFile?.options, dateOrder }),
    changeColumnMapping: (columnMapping: ColumnMapping) =>
      reloadPreview({ ...loadedFile?.options, columnMapping: JSON.stringify(columnMapping) }),
  };
}
