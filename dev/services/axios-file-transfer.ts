import { create as createAxiosInstance, type AxiosAdapter, type AxiosInstance } from 'axios';
import type { FileTransfer, TransferRequest, UploadRequest } from '@/services/device/file-transfer';
import type { BlobFileStore } from './blob-file-store';

/** Transfers blobs over HTTP, or through `adapter`, whose route then receives a `FormData`. */
export class AxiosFileTransfer implements FileTransfer {
  private readonly axios: AxiosInstance;

  constructor(
    private readonly fileStore: BlobFileStore,
    adapter?: AxiosAdapter,
  ) {
    this.axios = createAxiosInstance({ adapter, transformResponse: [] });
  }

  async upload({ url, headers, signal, fileUri, fields, onProgress }: UploadRequest) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await this.fileStore.readBlob(fileUri));
    const { status, data } = await this.axios.post<string>(url, form, {
      headers,
      signal,
      validateStatus: () => true,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return { status, body: data };
  }

  async download({ url, headers, signal }: TransferRequest): Promise<string> {
    const { data } = await this.axios.get<Blob>(url, { headers, signal, responseType: 'blob' });
    return this.fileStore.writeTemporaryFile(data);
  }
}
