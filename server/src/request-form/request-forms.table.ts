import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { organisationIdColumn } from '../organisations/organisations.table.js';

/** At most one row per organisation, created when the form is first turned on. */
export const requestForms = pgTable('request_forms', {
  id: uuid().primaryKey().defaultRandom(),
  orgId: organisationIdColumn().unique(),
  /** Not hashed: the link is meant to be published, and members copy it at any time. */
  token: text().notNull().unique(),
  active: boolean().notNull(),
});
