import { ApiError } from '../http/api-error.js';
import { MAX_ROW_COUNT } from './import-limits.js';

export function createUnreadableFileError(message: string, details: string): ApiError {
  return new ApiError({ statusCode: 400, code: 'UNREADABLE_FILE', message, details });
}

export function createFileTooLargeError(message: string, details: string): ApiError {
  return new ApiError({ statusCode: 413, code: 'TOO_LARGE', message, details });
}

export function createTooManyRowsError(): ApiError {
  return createFileTooLargeError(
    `This file has more than ${MAX_ROW_COUNT.toLocaleString('en')} rows. Split it into smaller files.`,
    `file exceeds ${MAX_ROW_COUNT} rows`,
  );
}

export function createUnsupportedFormatError(details: string): ApiError {
  return createUnreadableFileError(
    "Cuebook can't read this file. Save it as CSV or Excel (.xlsx), without a password, and try again.",
    details,
  );
}
