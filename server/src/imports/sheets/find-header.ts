import { MAX_COLUMN_COUNT } from '../import-limits.js';
import type { FieldMatcher } from './field-matcher.js';
import { getFilledCells, type SheetRow } from './sheet.js';

export const HEADER_SEARCH_ROW_COUNT = 30;

export interface HeaderMatch {
  row: SheetRow;
  /** The number of cells that name a field. */
  matchCount: number;
}

function countFilledCells(row: SheetRow): number {
  return getFilledCells(row).length;
}

/** Finds the first of the rows that name the most fields. A narrow row, like a title, is not one. */
export function findHeader(rows: SheetRow[], matcher: FieldMatcher): HeaderMatch | undefined {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const widths = firstRows.map(countFilledCells).sort((left, right) => left - right);
  const medianWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  return firstRows
    .filter((row) => countFilledCells(row) > medianWidth / 2)
    .map((row) => {
      const headers = row.cells.slice(0, MAX_COLUMN_COUNT).map(String);
      return { row, matchCount: matcher.guessFields(headers).size };
    })
    .sort((left, right) => right.matchCount - left.matchCount)
    .at(0);
}

/** Selects the sheet or delimiter whose header names the most fields, and then is the widest. */
export function selectBestCandidate<Candidate extends { rows: SheetRow[] }>(
  candidates: Candidate[],
  matcher: FieldMatcher,
): Candidate | undefined {
  return candidates
    .map((candidate) => {
      const header = findHeader(candidate.rows, matcher);
      const width = header ? countFilledCells(header.row) : 0;
      return { candidate, matchCount: header?.matchCount ?? 0, width };
    })
    .sort((left, right) => right.matchCount - left.matchCount || right.width - left.width)
    .at(0)?.candidate;
}
