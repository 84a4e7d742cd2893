import { environmentSchema, parseEnvironment } from '../config/environment.js';
import { migrateDatabase } from '../database/migrate-database.js';

const { DATABASE_URL } = parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }));

await migrateDatabase(DATABASE_URL);
console.log('The database schema is up to date.');
