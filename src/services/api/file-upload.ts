import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FileTransfer } from '../device/file-transfer';

/** An upload has no total time limit. It times out when no byte has left for this long. */
export const UPLOAD_STALL_TIMEOUT_MS = 60_000;
const STALL_CHECK_INTERVAL_MS = 1000;

interface FileUpload {
  fileTransfer: FileTransfer;
  fileUri: string;
  /** Receives a number from 0 to 1. */
  onProgress?: (progress: number) => void;
}

async function transferFile(
  { fileTransfer, fileUri, onProgress }: FileUpload,
  config: InternalAxiosRequestConfig<string>,
) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  // iOS continues an upload while the app is suspended, and fires overdue timers on resume.
  // Counting intervals leaves the suspended time out of `stalledMs`.
  let stalledMs = 0;
  const stallTimer = setInterval(() => {
    stalledMs += STALL_CHECK_INTERVAL_MS;
    if (stalledMs > UPLOAD_STALL_TIMEOUT_MS) abortTransfer();
  }, STALL_CHECK_INTERVAL_MS);
  config.signal?.addEventListener?.('abort', abortTransfer);
  try {
    return await fileTransfer.upload({
      url: String(config.url),
      headers: { Authorization: String(config.headers.Authorization) },
      fields: JSON.parse(config.data ?? '{}') as Record<string, string>,
      fileUri,
      signal: controller.signal,
      onProgress(progress) {
        stalledMs = 0;
        onProgress?.(progress);
      },
    });
  } catch (error) {
    const code = controller.signal.aborted ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
    throw AxiosError.from(error, code, config);
  } finally {
    clearInterval(stallTimer);
    config.signal?.removeEventListener?.('abort', abortTransfer);
  }
}

/**
 * Returns options that make a generated multipart call stream its `file` part from disk. The
 * call's `body` holds the other parts, as strings. Failures look like those of any other call.
 */
export function createFileUploadOptions(upload: FileUpload) {
  const adapter: AxiosAdapter = async (config) => {
    const { status, body } = await transferFile(upload, config);
    const response = { status, statusText: '', headers: {}, data: body, config };
    if (config.validateStatus?.(status)) return response;
    const message = `Upload failed with status ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };
  return { adapter, bodySerializer: (body: unknown) => JSON.stringify(body) };
}
