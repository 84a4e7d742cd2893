import { requireDatabaseUrl } from '../../dev/database-url.js';
import { createTemporaryDatabase } from '../../dev/temporary-database.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const serverUrl = await requireDatabaseUrl();
  const template = await createTemporaryDatabase(serverUrl);
  await migrateDatabase(template.url);
  project.provide('databaseTemplate', { serverUrl, name: template.name });
  return template.drop;
}
