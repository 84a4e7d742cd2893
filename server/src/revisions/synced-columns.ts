import { uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';
import { idSchema, timestampSchema } from '../http/field-schemas.js';
import { organisationIdColumn } from '../organisations/organisations.table.js';

/** The columns that the sync module fills in every writable entity's table. */
export const createSyncedColumns = () => ({
  id: uuid().primaryKey(),
  orgId: organisationIdColumn(),
  updatedAt: timestampColumn().notNull(),
});

/** The same fields, for the entity's record schema. */
export const syncedFieldSchemas = { id: idSchema, orgId: idSchema, updatedAt: timestampSchema };
