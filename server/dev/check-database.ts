import { requireDatabaseUrl } from './database-url.js';

await requireDatabaseUrl();
