import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { resolvePackagePath } from '../config/package-path.js';
import { connectDatabase } from './database.js';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = connectDatabase(databaseUrl);
  try {
    await migrate(database, { migrationsFolder: resolvePackagePath('migrations') });
  } finally {
    await database.$client.end();
  }
}
