import { File, UploadType } from 'expo-file-system';
import type { FileTransfer } from '../file-transfer';
import { allocateTemporaryFile } from './temporary-files';

export const nativeFileTransfer: FileTransfer = {
  upload: ({ url, headers, signal, fileUri, fields, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  async download({ url, headers, signal }) {
    const file = await File.downloadFileAsync(url, allocateTemporaryFile(), { headers, signal });
    return file.uri;
  },
};
