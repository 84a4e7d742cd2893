import type { QueryExecutor } from '../../database/database.js';
import type { DateOrder } from '../cells/parse-date.js';
import type { ClientUpdate, ImportRecord } from '../imports.schemas.js';
import type { FieldDefinition } from '../sheets/field-matcher.js';
import type { RowReader } from './row-reader.js';

export const NOTES_HEADERS = [
  'Notes',
  'Note',
  'Comments',
  'Comment',
  'Remarks',
  'Commentaires',
  'Commentaire',
  'Remarques',
  'Remarque',
  'Observations',
];

export interface ImportContext {
  database: QueryExecutor;
  orgId: string;
  timeZone: string;
  dateOrder: DateOrder | undefined;
}

export interface ImportResult {
  records: ImportRecord[];
  clientUpdates?: ClientUpdate[];
  ambiguousDate?: string;
}

/** Converts the rows of one record type. */
export interface Importer<Field extends string = string> {
  /** The names that make a workbook's sheet the default one. */
  sheetNames: string[];
  fields: Record<Field, FieldDefinition>;
  /** Each group needs a column for at least one of its fields. */
  requiredFields: { anyOf: Field[]; description: string }[];
  /** Returns the records to create. Errors stay on the row that has them. */
  readRecords(rows: RowReader<Field>[], context: ImportContext): Promise<ImportResult>;
}
