import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { inject } from 'vitest';
import { createTemporaryDatabase } from '../dev/temporary-database.js';
import { activities } from '../src/activities/activities.table.js';
import { resolvePackagePath } from '../src/config/package-path.js';
import { connectDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { packingChecks } from '../src/event-equipment/event-equipment.table.js';

const ID = '00000000-0000-4000-8000-000000000001';

const FIRST_RELEASE_ROWS = `
  insert into organisations (id, name, currency, time_zone)
  values ('${ID}', 'Northlight Sound', 'EUR', 'Europe/Paris');
  insert into clients (id, org_id, updated_at, name, notes)
  values ('${ID}', '${ID}', now(), 'Léa Martin', '');
  insert into events (
    id, org_id, updated_at, client_id, title, venue_name, venue_address, date, status, fee,
    deposit_amount, deposit_paid, balance_received_amount, assigned_user_ids, internal_notes,
    music_note, created_by)
  values (
    '${ID}', '${ID}', now(), '${ID}', 'Martin wedding', '', '', '2027-06-12', 'confirmed', 1200,
    300, true, 0, '{}', '', '', '${ID}');
  insert into equipment_items (id, org_id, updated_at, name, category, quantity_owned, notes)
  values ('${ID}', '${ID}', now(), 'Subwoofer', '', 2, '');
  insert into packing_checks (id, org_id, updated_at, event_id, item_id, stage)
  values ('${ID}', '${ID}', now(), '${ID}', '${ID}', 'loaded');
  insert into activities (org_id, action, entity_type, entity_id, entity_label)
  values ('${ID}', 'create', 'event', '${ID}', 'Martin wedding')`;

async function applyFirstMigration(database) {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'cuebook-migrations-'));
  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(resolvePackagePath('migrations'), migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, 'meta', '_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );
  await migrate(database, { migrationsFolder });
}

it('keeps the rows of a database of the first release', async () => {
  const { url, drop } = await createTemporaryDatabase(inject('databaseTemplate').serverUrl);
  const database = connectDatabase(url);
  onTestFinished(() => database.$client.end().then(drop));
  await applyFirstMigration(database);
  await database.$client.query(FIRST_RELEASE_ROWS);

  await migrateDatabase(url);

  expect(await database.select().from(packingChecks)).toMatchObject([
    { eventId: ID, itemId: ID, stage: 'loaded', quantity: null },
  ]);
  expect(await database.select().from(activities)).toMatchObject([
    { entityLabel: 'Martin wedding', recordCount: 1 },
  ]);
});
