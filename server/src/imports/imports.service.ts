import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { getSingleRow, InjectDatabase, type Database } from '../database/database.js';
import { organisations } from '../organisations/organisations.table.js';
import { createRowReaders, resolveColumnMapping } from './create-row-readers.js';
import { clientImporter } from './importers/client-importer.js';
import { equipmentImporter } from './importers/equipment-importer.js';
import { eventImporter } from './importers/event-importer.js';
import type { Importer } from './importers/importer.js';
import { musicImporter } from './importers/music-importer.js';
import type { ColumnMapping, ImportPreview, PreviewRequest } from './imports.schemas.js';
import { FieldMatcher } from './sheets/field-matcher.js';
import { readTable, type Table } from './sheets/read-table.js';

const MAX_SAMPLE_LENGTH = 80;

const IMPORTERS: Record<PreviewRequest['entityType'], Importer> = {
  client: clientImporter,
  event: eventImporter,
  equipmentItem: equipmentImporter,
  musicEntry: musicImporter,
};

/** Describes the columns that hold a value, and the fields to which the user can map them. */
function describeTable({ headers, rows, sheetNames, sheetName }: Table, { fields }: Importer) {
  return {
    sheetNames,
    sheetName,
    columns: headers.flatMap((header, index) => {
      const sample = rows.find(({ cells }) => (cells[index] ?? '') !== '')?.cells[index];
      return sample === undefined
        ? []
        : { header, sample: `${sample}`.slice(0, MAX_SAMPLE_LENGTH) };
    }),
    fields: Object.entries(fields).map(([name, { label, acceptsSeveralColumns = false }]) => ({
      name,
      label,
      acceptsSeveralColumns,
    })),
  };
}

function findMissingFields({ requiredFields }: Importer, columnMapping: ColumnMapping): string[] {
  const mappedFields = Object.values(columnMapping);
  return requiredFields
    .filter(({ anyOf }) => !anyOf.some((field) => mappedFields.includes(field)))
    .map(({ description }) => description);
}

@Injectable()
export class ImportsService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Converts a file to the records that the organisation lacks. It writes nothing. */
  async previewImport(
    orgId: string,
    file: Buffer,
    request: PreviewRequest,
  ): Promise<ImportPreview> {
    const importer = IMPORTERS[request.entityType];
    const matcher = new FieldMatcher(importer.fields);
    const sheetNames = request.sheetName ? [request.sheetName] : importer.sheetNames;
    const table = await readTable(file, matcher, sheetNames);
    const columnMapping = resolveColumnMapping(table, matcher, request.columnMapping);

    const missingFields = findMissingFields(importer, columnMapping);
    const headerErrors = missingFields.map((description) => ({
      row: table.firstRowNumber,
      column: null,
      cause: `Choose the column that holds the ${description}.`,
    }));
    const readableTable = missingFields.length > 0 ? { ...table, rows: [] } : table;
    const { rowReaders, rowErrors } = createRowReaders(readableTable, columnMapping, matcher);
    const { records, clientUpdates, ambiguousDate } = await importer.readRecords(rowReaders, {
      database: this.database,
      orgId,
      timeZone: await this.getTimeZone(orgId),
      dateOrder: request.dateOrder,
    });

    const cellErrors = rowReaders.flatMap((row) => row.errors);
    const validRowCount = rowReaders.filter((row) => row.isValid).length;
    return {
      ...describeTable(table, importer),
      columnMapping,
      missingFields,
      records,
      clientUpdates: clientUpdates ?? [],
      ambiguousDate: ambiguousDate ?? null,
      duplicateCount: validRowCount - new Set(records.map((record) => record.row)).size,
      validationErrors: [...headerErrors, ...rowErrors, ...cellErrors].sort(
        (left, right) => left.row - right.row,
      ),
    };
  }

  private async getTimeZone(orgId: string): Promise<string> {
    const rows = await this.database
      .select()
      .from(organisations)
      .where(eq(organisations.id, orgId));
    return getSingleRow(rows).timeZone;
  }
}
