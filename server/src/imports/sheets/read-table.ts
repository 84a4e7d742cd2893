import { createTextKey } from '../cells/cell.js';
import {
  createFileTooLargeError,
  createTooManyRowsError,
  createUnreadableFileError,
} from '../import-errors.js';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../import-limits.js';
import { MAX_HEADER_LENGTH, type FieldMatcher } from './field-matcher.js';
import { findHeader, selectBestCandidate, type HeaderMatch } from './find-header.js';
import { readCsv } from './read-csv.js';
import { isWorkbook, readWorkbook } from './read-workbook.js';
import { getFilledCells, type SheetRow } from './sheet.js';

export interface Table {
  /** Empty for a CSV file. */
  sheetNames: string[];
  sheetName: string | null;
  /** The number of the header's row, or of the first row if the file has no header. */
  firstRowNumber: number;
  /** One unique name per column. */
  headers: string[];
  rows: SheetRow[];
}

async function readSheet(file: Buffer, matcher: FieldMatcher, preferredSheetNames: string[]) {
  if (!isWorkbook(file)) return { sheetNames: [], sheetName: null, rows: readCsv(file, matcher) };

  const sheets = await readWorkbook(file);
  const preferredSheet = preferredSheetNames
    .flatMap((name) => sheets.filter((sheet) => createTextKey(sheet.name) === createTextKey(name)))
    .at(0);
  const sheet = preferredSheet ?? selectBestCandidate(sheets, matcher);
  return {
    sheetNames: sheets.map(({ name }) => name),
    sheetName: sheet?.name ?? null,
    rows: sheet?.rows ?? [],
  };
}

/** A row that names no field and holds a number, a date or an e-mail address is data. */
function isDataRow({ row, matchCount }: HeaderMatch): boolean {
  return matchCount === 0 && row.cells.some((cell) => /^\+?\d|@/.test(String(cell)));
}

function createUniqueHeaders(names: string[]): string[] {
  const headers = new Set<string>();
  for (const [index, name] of names.entries()) {
    let header = name.slice(0, MAX_HEADER_LENGTH).replace(/\s+/g, ' ') || `Column ${index + 1}`;
    while (headers.has(header)) header += ` (${index + 1})`;
    headers.add(header);
  }
  return [...headers];
}

function createEmptyFileError() {
  return createUnreadableFileError('This file has no rows to import.', 'file has no data rows');
}

/** Reads the header and the data rows of a CSV file or of one sheet of a workbook. */
export async function readTable(
  file: Buffer,
  matcher: FieldMatcher,
  preferredSheetNames: string[],
): Promise<Table> {
  const { rows, ...sheet } = await readSheet(file, matcher, preferredSheetNames);
  const header = findHeader(rows, matcher);
  if (!header) throw createEmptyFileError();
  if (header.row.cells.length > MAX_COLUMN_COUNT) {
    throw createFileTooLargeError(
      `This file has more than ${MAX_COLUMN_COUNT} columns. Remove those that you don't need.`,
      `file exceeds ${MAX_COLUMN_COUNT} columns`,
    );
  }

  const hasHeader = !isDataRow(header);
  const headerText = getFilledCells(header.row).join();
  const dataRows = hasHeader
    ? rows.filter(
        (row) => row.number > header.row.number && getFilledCells(row).join() !== headerText,
      )
    : rows;
  if (dataRows.length > MAX_ROW_COUNT) throw createTooManyRowsError();
  // In a workbook with several sheets, the user can still choose another one.
  if (dataRows.length === 0 && sheet.sheetNames.length <= 1) throw createEmptyFileError();

  return {
    ...sheet,
    firstRowNumber: header.row.number,
    headers: createUniqueHeaders(header.row.cells.map((cell) => (hasHeader ? String(cell) : ''))),
    rows: dataRows,
  };
}
