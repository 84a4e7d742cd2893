import { createValidationError } from '../http/validation.js';
import { foldCell } from './cells/cell.js';
import type { ColumnMapping, ValidationError } from './imports.schemas.js';
import { RowReader, type Column } from './importers/row-reader.js';
import type { FieldMatcher } from './sheets/field-matcher.js';
import type { Table } from './sheets/read-table.js';
import { getFilledCells, type SheetRow } from './sheets/sheet.js';

const TOTAL_LABEL_PATTERN = /^(grand |sub-?|sous-)?tota(l|ls|ux)( general| \d{4})? ?:?$/;
const SUM_PATTERN = /^[\p{Sc}\d\s.,]+$/u;

/** Returns the field of each header: the requested one, or a guess if none was requested. */
export function resolveColumnMapping(
  { headers }: Table,
  matcher: FieldMatcher,
  requestedMapping: ColumnMapping | undefined,
): ColumnMapping {
  const fieldsByHeader = requestedMapping
    ? new Map(Object.entries(requestedMapping))
    : matcher.guessFields(headers);
  for (const [header, field] of fieldsByHeader) {
    if (field === null || (headers.includes(header) && matcher.hasField(field))) continue;
    const message = `The column "${header}" can't be imported as ${field}.`;
    throw createValidationError([{ path: ['columnMapping'], message }]);
  }
  return Object.fromEntries(headers.map((header) => [header, fieldsByHeader.get(header) ?? null]));
}

function groupColumnsByField(headers: string[], mapping: ColumnMapping, matcher: FieldMatcher) {
  const columnsByField = new Map<string, Column[]>();
  for (const [index, header] of headers.entries()) {
    const field = mapping[header];
    if (field) columnsByField.set(field, [...(columnsByField.get(field) ?? []), { index, header }]);
  }
  for (const [field, columns] of columnsByField) {
    const getRank = ({ header }: Column) => matcher.getHeaderRank(field, header);
    columns.sort((left, right) => getRank(left) - getRank(right));
  }
  return columnsByField;
}

function isTotalRow(row: SheetRow): boolean {
  const texts = getFilledCells(row).map(foldCell);
  const labels = texts.filter((text) => !SUM_PATTERN.test(text));
  return labels.length === 1 && TOTAL_LABEL_PATTERN.test(labels.join());
}

function findRowError(row: SheetRow, columnCount: number): string | undefined {
  if (row.cells.slice(columnCount).some((cell) => cell !== '')) {
    return 'This row has more cells than the header. Put quotation marks around any value with a comma in it.';
  }
  return isTotalRow(row) ? 'This row looks like a total.' : undefined;
}

/** Returns a reader for each row that can hold a record, and an error for each other row. */
export function createRowReaders(table: Table, mapping: ColumnMapping, matcher: FieldMatcher) {
  const columnsByField = groupColumnsByField(table.headers, mapping, matcher);
  const rowReaders: RowReader[] = [];
  const rowErrors: ValidationError[] = [];
  for (const row of table.rows) {
    const cause = findRowError(row, table.headers.length);
    if (cause) rowErrors.push({ row: row.number, column: null, cause });
    else rowReaders.push(new RowReader(row, columnsByField));
  }
  return { rowReaders, rowErrors };
}
