import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { InjectDatabase, type Database, type QueryExecutor } from '../database/database.js';
import { createWorkbook, type SheetContent } from './create-workbook.js';
import { EXPORT_SHEETS, type ExportSheet } from './export-sheets.js';

function findSheetRows(executor: QueryExecutor, orgId: string, sheet: ExportSheet) {
  const query = executor.select(sheet.columns).from(sheet.table).$dynamic();
  for (const [column, joinedColumn] of sheet.joins ?? []) {
    const joinedValue = column.dataType === 'array' ? sql`any(${column})` : column;
    void query.leftJoin(joinedColumn.table, eq(joinedColumn, joinedValue));
  }
  return query.where(eq(sheet.table.orgId, orgId)).orderBy(...sheet.orderBy);
}

@Injectable()
export class ExportsService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Reads all sheets in one snapshot, so that they agree with each other. */
  async exportWorkbook(orgId: string): Promise<Buffer> {
    const sheets: SheetContent[] = [];
    await this.database.transaction(
      async (transaction) => {
        for (const sheet of EXPORT_SHEETS) {
          sheets.push({ ...sheet, rows: await findSheetRows(transaction, orgId, sheet) });
        }
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    return createWorkbook(sheets);
  }
}
