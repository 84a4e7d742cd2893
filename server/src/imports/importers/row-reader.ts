import type { z } from 'zod';
import { CellError, type Cell } from '../cells/cell.js';
import type { ValidationError } from '../imports.schemas.js';
import type { SheetRow } from '../sheets/sheet.js';

const MAX_QUOTED_LENGTH = 40;
const MAX_PARSED_LENGTH = 500;
const PLACEHOLDER_PATTERN = /^[-–—]$/;

export interface Column {
  index: number;
  header: string;
}

export interface FilledCell {
  header: string;
  cell: Cell;
}

function quoteCell(cell: Cell): string {
  const text = String(cell);
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}

/** Reads one row's cells by field, and collects the row's errors. */
export class RowReader<Field extends string = string> {
  readonly errors: ValidationError[] = [];

  constructor(
    private readonly row: SheetRow,
    /** The columns of each field, best first. */
    private readonly columnsByField: ReadonlyMap<string, Column[]>,
  ) {}

  get rowNumber(): number {
    return this.row.number;
  }

  get isValid(): boolean {
    return this.errors.length === 0;
  }

  hasColumn(field: Field): boolean {
    return this.columnsByField.has(field);
  }

  getFilledCells(field: Field): FilledCell[] {
    return (this.columnsByField.get(field) ?? [])
      .map(({ index, header }) => ({ header, cell: this.row.cells[index] ?? '' }))
      .filter(({ cell }) => cell !== '');
  }

  /** Returns the field's first filled cell, or an empty string. */
  readText(field: Field): string {
    return String(this.getFilledCells(field)[0]?.cell ?? '');
  }

  /** Returns the field's cells, one per line. Each line after the first starts with its header. */
  readNotes(field: Field): string {
    const firstHeader = this.columnsByField.get(field)?.[0]?.header;
    return this.getFilledCells(field)
      .map(({ header, cell }) => (header === firstHeader ? cell : `${header}: ${cell}`))
      .join('\n');
  }

  /** Parses the field's first filled cell. Returns undefined if it is empty or invalid. */
  readValue<Value>(field: Field, parse: (cell: Cell, header: string) => Value): Value | undefined {
    const [filledCell] = this.getFilledCells(field);
    if (!filledCell || PLACEHOLDER_PATTERN.test(String(filledCell.cell))) return undefined;
    const { cell, header } = filledCell;
    try {
      if (String(cell).length > MAX_PARSED_LENGTH) throw new CellError('is too long.');
      return parse(cell, header);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.addError(field, `${quoteCell(cell)} ${error.message}`);
      return undefined;
    }
  }

  /** Keeps only the first error of each column. */
  addError(field: Field, cause: string): void {
    const [column] = [...this.getFilledCells(field), ...(this.columnsByField.get(field) ?? [])];
    const header = column?.header ?? null;
    if (header !== null && this.errors.some((error) => error.column === header)) return;
    this.errors.push({ row: this.rowNumber, column: header, cause });
  }

  /** Checks `values`, whose keys are field names. Returns undefined if the row has any error. */
  validate<Values>(schema: z.ZodType<Values>, values: object): Values | undefined {
    const result = schema.safeParse(values);
    for (const issue of result.error?.issues ?? []) {
      this.addError(issue.path[0] as Field, issue.message);
    }
    return this.isValid ? result.data : undefined;
  }
}
