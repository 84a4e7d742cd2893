import { isAxiosError } from 'axios';
import { getRefusal } from '@/services/api/api-errors';
import { getErrorMessage } from '@/services/error-message';
import type { Upload } from '@/store/files-slice';

/** A 401 keeps the file queued for the next sign-in. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** An upload stays queued unless sending it again would get the same refusal. */
export function classifyUploadFailure(error: unknown): Pick<Upload, 'status' | 'errorMessage'> {
  // A reverse proxy may answer 413 itself, without an error body.
  if (isAxiosError(error) && error.response?.status === 413) {
    return { status: 'failed', errorMessage: 'The server refused this file as too large.' };
  }
  const statusCode = getRefusal(error)?.statusCode;
  const isPermanent =
    statusCode !== undefined && statusCode < 500 && !TRANSIENT_CLIENT_STATUSES.includes(statusCode);
  return { status: isPermanent ? 'failed' : 'queued', errorMessage: getErrorMessage(error) };
}

/** Replaces a corrupt entry, so that its file is listed under "Not saved". */
export function createUnreadableUpload(id: string): Upload {
  return {
    id,
    eventId: '',
    fileName: 'Unnamed file',
    type: 'other',
    sharedWithClient: false,
    sizeBytes: 0,
    queuedAt: '',
    status: 'failed',
    errorMessage: "This phone lost the file's name and event. Add it again.",
  };
}
