import { getRefusal, isConnectionError, isTimeoutError } from './api/api-errors';

/** The phone's storage refused a write. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super('Writing to the key-value store failed', { cause });
  }
}

/** Words any failure for the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageError) {
    return "Cuebook couldn't save on this phone. Free up some storage and try again.";
  }
  if (isTimeoutError(error)) return 'The server is taking too long to answer.';
  if (isConnectionError(error)) return "Can't reach Cuebook. Check your connection.";
  return getRefusal(error)?.message ?? 'Something went wrong. Please try again.';
}
