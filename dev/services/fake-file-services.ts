import type { AxiosAdapter } from 'axios';
import type { Clipboard } from '@/services/device/clipboard';
import type { FilePicker, PickedFile } from '@/services/device/file-picker';
import type { FileViewer } from '@/services/device/file-viewer';
import type { ShareSheet } from '@/services/device/share-sheet';
import { AxiosFileTransfer } from './axios-file-transfer';
import { BlobFileStore } from './blob-file-store';

interface NamedFile {
  uri: string;
  fileName: string;
}

export class FakeFilePicker implements FilePicker {
  isCameraDenied = false;
  private readonly stagedFiles: PickedFile[] = [];

  constructor(private readonly fileStore: BlobFileStore) {}

  /** Prepares a file that the user picks or photographs next. */
  async stageFile(name: string, content: BlobPart): Promise<PickedFile> {
    const uri = await this.fileStore.writeTemporaryFile(content);
    const file = { uri, name, sizeBytes: (await this.fileStore.readBlob(uri)).size };
    this.stagedFiles.push(file);
    return file;
  }

  async pickDocuments(_options?: { allowsMultiple?: boolean }): Promise<PickedFile[]> {
    return this.stagedFiles.splice(0);
  }

  async pickPhoto(): ReturnType<FilePicker['pickPhoto']> {
    const [photo] = await this.pickDocuments();
    return photo ?? 'cancelled';
  }

  async takePhoto(): ReturnType<FilePicker['takePhoto']> {
    return this.isCameraDenied ? 'denied' : this.pickPhoto();
  }
}

class FakeClipboard implements Clipboard {
  text = '';

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}

class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: NamedFile[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(uri: string, fileName: string): Promise<void> {
    this.sharedFiles.push({ uri, fileName });
  }
}

class FakeFileViewer implements FileViewer {
  readonly openedFiles: NamedFile[] = [];

  async openFile(uri: string, fileName: string): Promise<void> {
    this.openedFiles.push({ uri, fileName });
  }
}

export function createFakeFileServices(adapter?: AxiosAdapter) {
  const fileStore = new BlobFileStore();
  return {
    clipboard: new FakeClipboard(),
    filePicker: new FakeFilePicker(fileStore),
    fileStore,
    fileTransfer: new AxiosFileTransfer(fileStore, adapter),
    fileViewer: new FakeFileViewer(),
    shareSheet: new FakeShareSheet(),
  };
}
