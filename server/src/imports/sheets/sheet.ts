import type { Cell } from '../cells/cell.js';

export interface SheetRow {
  /** The 1-based number that a spreadsheet application shows. */
  number: number;
  cells: Cell[];
}

const DIVIDER_PATTERN = /^[-=_*`]+$/;

/** Numbers the rows, then removes those that are empty or only a divider such as `-----`. */
export function createSheetRows(cellRows: Cell[][]): SheetRow[] {
  return cellRows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter((row) => getFilledCells(row).some((cell) => !DIVIDER_PATTERN.test(String(cell))));
}

export function getFilledCells({ cells }: SheetRow): Cell[] {
  return cells.filter((cell) => cell !== '');
}
