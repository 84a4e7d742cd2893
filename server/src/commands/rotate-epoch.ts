import { sql } from 'drizzle-orm';
import { environmentSchema, parseEnvironment } from '../config/environment.js';
import { connectDatabase } from '../database/database.js';
import { organisations } from '../organisations/organisations.table.js';

const { DATABASE_URL } = parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }));

const database = connectDatabase(DATABASE_URL);
const { rowCount } = await database.update(organisations).set({ epoch: sql`gen_random_uuid()` });
await database.$client.end();
console.log(`Rotated the epoch of ${rowCount} organisations. Devices will pull all records again.`);
