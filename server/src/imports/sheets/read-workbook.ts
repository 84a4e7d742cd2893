import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import { DateTime } from 'luxon';
import type { Sheet } from 'read-excel-file/universal';
import { ApiError } from '../../http/api-error.js';
import type { Cell } from '../cells/cell.js';
import { createFileTooLargeError, createUnsupportedFormatError } from '../import-errors.js';
import { MAX_UNPACKED_WORKBOOK_BYTES } from '../import-limits.js';
import { createSheetRows, type SheetRow } from './sheet.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
const WORKER_HEAP_MB = 256;
const WORKER_TIMEOUT_MS = 30_000;
/** A cell with only a time reads as a date on the workbook's epoch: 1899-12-30 or 1904-01-01. */
const LAST_EPOCH_YEAR = 1904;

export function isWorkbook(file: Buffer): boolean {
  return file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
}

function createWorkbookTooLargeError(details: string): ApiError {
  return createFileTooLargeError(
    'This workbook is too large to read. Copy the rows that you need into a new one.',
    details,
  );
}

/** Sums the sizes that the archive declares. The reader never unpacks an entry past its size. */
function assertUnpackedSizeWithinLimit(file: Buffer): void {
  let unpackedBytes = 0;
  unzipSync(file, {
    filter: ({ originalSize }) => {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes <= MAX_UNPACKED_WORKBOOK_BYTES) return;
  throw createWorkbookTooLargeError(
    `file unpacks to ${unpackedBytes} bytes; the limit is ${MAX_UNPACKED_WORKBOOK_BYTES}`,
  );
}

/**
 * The reader allocates every cell up to the furthest one, so a small file can exhaust the heap.
 * A worker confines that failure to one request, and keeps the event loop free.
 */
async function parseInWorker(file: Buffer): Promise<Sheet[]> {
  const worker = new Worker(new URL('workbook.worker.js', import.meta.url), {
    workerData: file,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [sheets] = await once(worker, 'message', { signal });
    return sheets;
  } finally {
    await worker.terminate();
  }
}

function convertToRefusal(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR'
    ? createWorkbookTooLargeError(`file exceeded the parser's memory or time limit: ${code}`)
    : createUnsupportedFormatError(`file is not a valid workbook: ${String(error)}`);
}

function formatDateCell(date: Date): string {
  // Serial numbers are floating-point, so 20:30 can read as 20:29:59.999.
  const dateTime = DateTime.fromSeconds(Math.round(date.getTime() / 1000), { zone: 'utc' });
  const [day = '', time = ''] = dateTime.toISO({ precision: 'second' })?.split(/[TZ]/) ?? [];
  const shortTime = time.startsWith('00') ? time : time.replace(/:00$/, '');
  if (dateTime.year <= LAST_EPOCH_YEAR) return shortTime;
  return time === '00:00:00' ? day : `${day} ${shortTime}`;
}

function convertCell(value: unknown): Cell {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'boolean') return String(value);
  return typeof value === 'number' || typeof value === 'string' ? value : '';
}

/** Returns the sheets that have content. Dates and times become text in ISO order. */
export async function readWorkbook(file: Buffer): Promise<{ name: string; rows: SheetRow[] }[]> {
  try {
    assertUnpackedSizeWithinLimit(file);
    const sheets = await parseInWorker(file);
    return sheets
      .map(({ sheet, data }) => ({
        name: sheet,
        rows: createSheetRows(data.map((values) => values.map(convertCell))),
      }))
      .filter(({ rows }) => rows.length > 0);
  } catch (error) {
    throw convertToRefusal(error);
  }
}
