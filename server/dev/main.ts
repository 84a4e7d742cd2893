import { createApplication } from '../src/create-application.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { BundledPlaceSearch } from '../src/places/bundled-place-search.js';
import { consoleMailer } from './console-mailer.js';
import { requireDatabaseUrl } from './database-url.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/demo-logins.js';
import { seedDemoOrganisation } from './demo/seed-demo-organisation.js';
import { createDevelopmentConfig } from './development-config.js';

const databaseUrl = await requireDatabaseUrl();
const config = createDevelopmentConfig(databaseUrl);

await migrateDatabase(databaseUrl);
const application = await createApplication({
  config,
  mailer: consoleMailer,
  placeSearch: new BundledPlaceSearch(),
});
// The browser preview runs on another origin. A phone needs no CORS.
application.enableCors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 600 });
application.enableShutdownHooks();
await application.init();
await seedDemoOrganisation(application);
await application.listen(config.port);

console.log(`Cuebook server: ${config.publicUrl}`);
for (const { email, role } of DEMO_LOGINS) {
  console.log(`Test login (${role}): ${email} / ${DEMO_PASSWORD}`);
}
