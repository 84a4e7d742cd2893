import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { nativeClipboard } from '@/services/device/native/clipboard';
import { AxiosFileTransfer } from './axios-file-transfer';
import { BlobFileStore } from './blob-file-store';
import { FakeFilePicker } from './fake-file-services';

const blobs = createStore('files', 'blobs');

const fileStore = new BlobFileStore({
  keys: () => keys<string>(blobs),
  get: (uri) => get<Blob>(uri, blobs),
  set: (uri, blob) => set(uri, blob, blobs),
  delete: (uri) => del(uri, blobs),
});

/** The browser's file chooser stands for the document picker and the camera. */
class BrowserFilePicker extends FakeFilePicker {
  override async pickDocuments({ allowsMultiple = false } = {}) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
    for (const { name, file } of assets ?? []) {
      if (file) await this.stageFile(name, await file.arrayBuffer());
    }
    return super.pickDocuments();
  }
}

/** A download stands for opening or sharing a file. */
async function saveToDownloads(uri: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fileStore.readBlob(uri));
  link.download = fileName;
  link.click();
}

export const browserFileServices = {
  clipboard: nativeClipboard,
  filePicker: new BrowserFilePicker(fileStore),
  fileStore,
  fileTransfer: new AxiosFileTransfer(fileStore),
  fileViewer: { openFile: saveToDownloads },
  shareSheet: { shareText: nativeClipboard.copyText, shareFile: saveToDownloads },
};
