import type { Cell } from '../cells/cell.js';

export interface SheetRow {
  /** The 1-based number that a spreadsheet application shows. */
  number: number;
  cells: Cell[];
}

/** Numbers the rows, then removes the empty ones. */
export function createSheetRows(cellRows: Cell[][]): SheetRow[] {
  return cellRows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter((row) => getFilledCells(row).length > 0);
}

export function getFilledCells({ cells }: SheetRow): Cell[] {
  return cells.filter((cell) => cell !== '');
}
