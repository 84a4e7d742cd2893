import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { clients } from '../../clients/clients.table.js';
import { events } from '../../events/events.table.js';
import { createTextKey, type Cell } from '../cells/cell.js';
import { findDecimalSeparators } from '../cells/parse-amount.js';
import { inferDateOrder, isAmbiguousDate } from '../cells/parse-date.js';
import type { ImportRecord } from '../imports.schemas.js';
import { ClientDirectory } from './client-directory.js';
import { createRepeatDetector, createStoredKeyMatcher } from './duplicate-filters.js';
import { EVENT_FIELDS, type EventField } from './event-fields.js';
import type { ImportContext, Importer } from './importer.js';
import { iterateInBatches } from './iterate-in-batches.js';
import { AMOUNT_FIELDS } from './read-event-payment.js';
import { readEvent } from './read-event.js';
import type { RowReader } from './row-reader.js';

function collectCells(rows: RowReader<EventField>[], fields: EventField[]): Cell[] {
  return rows
    .flatMap((row) => fields.flatMap((field) => row.getFilledCells(field)))
    .map(({ cell }) => cell);
}

async function findStoredEventKeys({ database, orgId }: ImportContext): Promise<string[]> {
  const storedEvents = await database
    .select({ date: events.date, title: events.title, clientName: clients.name })
    .from(events)
    .innerJoin(clients, eq(clients.id, events.clientId))
    .where(eq(events.orgId, orgId));
  return storedEvents.map(({ date, title, clientName }) => createTextKey(date, title, clientName));
}

export const eventImporter: Importer<EventField> = {
  sheetNames: ['Events', 'Bookings', 'Gigs', 'Événements', 'Prestations'],
  fields: EVENT_FIELDS,
  requiredFields: [
    { anyOf: ['date'], description: 'date' },
    { anyOf: ['name', 'firstName', 'lastName', 'company'], description: 'client' },
  ],

  async readRecords(rows, context) {
    const dateCells = collectCells(rows, ['date']);
    const inferredDateOrder = inferDateOrder(dateCells);
    const settings = {
      timeZone: context.timeZone,
      today: DateTime.now().setZone(context.timeZone).toFormat('yyyy-MM-dd'),
      dateOrder: context.dateOrder ?? inferredDateOrder,
      decimalSeparators: findDecimalSeparators(collectCells(rows, AMOUNT_FIELDS)),
    };
    const directory = await ClientDirectory.load(context);
    const isStored = createStoredKeyMatcher(await findStoredEventKeys(context));
    const isRepeat = createRepeatDetector();
    const records: ImportRecord[] = [];

    for await (const row of iterateInBatches(rows)) {
      const eventRow = readEvent(row, settings);
      if (!eventRow || isRepeat(eventRow)) continue;
      const { event, client } = eventRow;
      if (isStored(createTextKey(event.date, event.title, client.name))) continue;

      const [match, ...otherMatches] = directory.findMatches(client);
      if (otherMatches.length > 0) {
        row.addError(
          'name',
          `Several clients are called ${client.name}. Add this one's e-mail or phone to the row.`,
        );
        continue;
      }
      const entry = match ?? directory.addClient(client);
      if (match) {
        directory.fillMissingDetails(match, client);
      } else {
        records.push({
          row: row.rowNumber,
          entityType: 'client',
          entityId: entry.id,
          values: client,
        });
      }

      const values = { ...event, clientId: entry.id };
      records.push({ row: row.rowNumber, entityType: 'event', entityId: randomUUID(), values });
    }

    return {
      records,
      clientUpdates: directory.listUpdates(),
      ambiguousDate: inferredDateOrder ? undefined : dateCells.find(isAmbiguousDate)?.toString(),
    };
  },
};
