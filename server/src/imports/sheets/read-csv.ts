import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import {
  createTooManyRowsError,
  createUnreadableFileError,
  createUnsupportedFormatError,
} from '../import-errors.js';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../import-limits.js';
import { HEADER_SEARCH_ROW_COUNT, selectBestCandidate } from './find-header.js';
import type { FieldMatcher } from './field-matcher.js';
import { createSheetRows, type SheetRow } from './sheet.js';

/** On a tie the first wins, so the commas of a single-column file stay in their cell. */
const DELIMITERS = ['\t', ';', ','];
/** Leaves room for a title, and for an empty row after every data row. */
const MAX_PARSED_ROW_COUNT = 2 * (MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT);
const TRAILING_EMPTY_ROWS_PATTERN = /(?<![\s,;])[\s,;]+$/;
/** The apostrophe with which an exporter keeps a cell such as `+44 20` from being a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;
const DELIMITER_SAMPLE_LENGTH = 100_000;
const PARSER_OPTIONS: Options = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  ignore_last_delimiters: MAX_COLUMN_COUNT + 1,
};

function decodeText(file: Buffer): string {
  // A byte order mark, which UTF-16 files have, overrides the second argument.
  return legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252')
    .normalize()
    .replaceAll('\u00a0', ' ')
    .replace(/\r\n?/g, '\n')
    .replace(TRAILING_EMPTY_ROWS_PATTERN, '');
}

function parseCells(text: string, options: Options): string[][] {
  try {
    const cellRows: string[][] = parse(text, { ...PARSER_OPTIONS, ...options });
    return cellRows.map((cells) =>
      cells.map((cell) => cell.trim().replace(FORMULA_ESCAPE_PATTERN, '')),
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createUnreadableFileError(
      `Row ${Number(error.records) + 1} has a quotation mark that is never closed. Correct it and try again.`,
      `file is not valid CSV: ${error.code}`,
    );
  }
}

/** Returns the delimiter under which the first rows contain the best header. */
function detectDelimiter(text: string, matcher: FieldMatcher): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const sampleOptions = { to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: createSheetRows(parseCells(sample, { ...sampleOptions, delimiter })),
  }));
  return selectBestCandidate(candidates, matcher)?.delimiter;
}

export function readCsv(file: Buffer, matcher: FieldMatcher): SheetRow[] {
  const text = decodeText(file);
  if (text.startsWith('%PDF') || text.includes('\0\0') || /^.?\0/s.test(text)) {
    throw createUnsupportedFormatError('file is neither text nor a workbook');
  }
  const delimiter = detectDelimiter(text, matcher);
  const cellRows = parseCells(text, { delimiter, to: MAX_PARSED_ROW_COUNT + 1 });
  if (cellRows.length > MAX_PARSED_ROW_COUNT) throw createTooManyRowsError();
  return createSheetRows(cellRows);
}
