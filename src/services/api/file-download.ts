import { AxiosError, type AxiosAdapter } from 'axios';
import type { FileTransfer } from '../device/file-transfer';
import type { ApiClient } from './api-client';

/** Downloads `path` with the client's token, and returns the URI of a temporary file. */
export async function downloadFile(
  client: ApiClient,
  fileTransfer: FileTransfer,
  path: string,
): Promise<string> {
  const adapter: AxiosAdapter = async (config) => {
    try {
      const fileUri = await fileTransfer.download({
        url: String(config.url),
        headers: { Authorization: String(config.headers.Authorization) },
        signal: client.getConfig().signal as AbortSignal | undefined,
      });
      return { status: 200, statusText: '', headers: {}, data: fileUri, config };
    } catch (error) {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    }
  };
  const { data } = await client.get<{ 200: string }, unknown, true>({
    url: path,
    security: [{ scheme: 'bearer', type: 'http' }],
    adapter,
  });
  return data;
}
