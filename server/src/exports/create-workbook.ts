import type { PgColumn } from 'drizzle-orm/pg-core';
import { DateTime } from 'luxon';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';

const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 50;
const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#2563EB',
} as const;

type Row = Record<string, unknown>;

export interface SheetContent {
  name: string;
  columns: Record<string, PgColumn>;
  rows: Row[];
}

/** A workbook's dates have no time zone, and the writer reads their fields in UTC. */
function createDateCell(isoText: string, format: string): Cell {
  return { value: DateTime.fromISO(isoText, { zone: 'utc' }).toJSDate(), format };
}

/** Text is written as a string cell, so a leading `=` never starts a formula. */
function createCell(column: PgColumn, value: unknown): Cell {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return value;
  if (typeof value !== 'string' || value === '') return null;

  const sqlType = column.getSQLType();
  if (sqlType.startsWith('numeric')) return { value: Number(value), format: '#,##0.00' };
  if (sqlType === 'date') return createDateCell(value, 'yyyy-mm-dd');
  if (sqlType.startsWith('timestamp')) return createDateCell(value, 'yyyy-mm-dd hh:mm');
  return value;
}

function calculateColumnWidth(header: string, rows: Row[]): number {
  const textLength = rows.reduce(
    (maxLength, { [header]: value }) =>
      Math.max(maxLength, typeof value === 'string' ? value.length : 0),
    header.length,
  );
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, textLength + 2));
}

export function createWorkbook(sheets: SheetContent[]): Promise<Buffer> {
  return writeXlsxFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: Object.keys(columns).map((header) => ({
        width: calculateColumnWidth(header, rows),
      })),
      data: [
        Object.keys(columns).map((header) => ({ value: header, ...HEADER_STYLE })),
        ...rows.map((row) =>
          Object.entries(columns).map(([header, column]) => createCell(column, row[header])),
        ),
      ],
    })),
  ).toBuffer();
}
