import type { z } from 'zod';
import type { ClientValues } from '../../clients/clients.schemas.js';
import { eventValuesSchema, type EventStatus } from '../../events/events.schemas.js';
import { createKeywordParser, type Cell } from '../cells/cell.js';
import { findTrailingTime, parseDate, type DateOrder } from '../cells/parse-date.js';
import { parseTime, parseTimeRange } from '../cells/parse-time.js';
import type { EventField } from './event-fields.js';
import { readClient } from './read-client.js';
import { readEventPayment } from './read-event-payment.js';
import type { RowReader } from './row-reader.js';

const eventWithoutClientSchema = eventValuesSchema.omit({ clientId: true });

export interface EventRow {
  event: z.output<typeof eventWithoutClientSchema>;
  client: ClientValues;
}

/** What is decided once for the whole file. */
export interface EventFileSettings {
  timeZone: string;
  /** `YYYY-MM-DD` in the organisation's time zone. */
  today: string;
  dateOrder: DateOrder | undefined;
  decimalSeparators: Set<string>;
}

const parseStatus = createKeywordParser<EventStatus | 'paid'>(
  [
    ['inquiry', ['inquiry', 'enquiry', 'lead', 'new', 'prospect', 'demande', 'nouveau']],
    ['quoted', ['quoted', 'quote', 'quote sent', 'pending', 'tentative', 'provisional', 'option']],
    ['quoted', ['devis', 'devis envoyé', 'en attente']],
    [
      'confirmed',
      ['confirmed', 'booked', 'signed', 'confirmé', 'confirmée', 'réservé', 'réservée'],
    ],
    ['confirmed', ['signé', 'signée', 'validé', 'validée']],
    ['completed', ['completed', 'complete', 'done', 'played', 'finished', 'terminé', 'terminée']],
    ['completed', ['réalisé', 'réalisée', 'effectué', 'effectuée', 'fait', 'passé']],
    ['cancelled', ['cancelled', 'canceled', 'lost', 'declined', 'annulé', 'annulée', 'refusé']],
    ['paid', ['paid', 'payé', 'payée', 'réglé', 'réglée', 'soldé']],
  ],
  "isn't a status. Write inquiry, quoted, confirmed, completed or cancelled.",
);

function parseCoordinate(cell: Cell): number {
  return Number(String(cell).replace(',', '.'));
}

function readTimes(row: RowReader<EventField>) {
  const range =
    row.readValue('startTime', parseTimeRange) ??
    row.readValue('date', (cell) => {
      const timeText = findTrailingTime(cell);
      // Programs append 00:00 to a date that has no time.
      return timeText && !/^0?0:00/.test(timeText) ? parseTimeRange(timeText) : undefined;
    });
  return {
    startTime: range?.startTime,
    endTime: row.readValue('endTime', parseTime) ?? range?.endTime,
  };
}

export function readEvent(
  row: RowReader<EventField>,
  { timeZone, today, dateOrder, decimalSeparators }: EventFileSettings,
): EventRow | undefined {
  const client = readClient(row, timeZone);
  const date = row.readValue('date', (cell) => parseDate(cell, dateOrder));
  if (!date) row.addError('date', 'The date is missing.');
  const times = readTimes(row);

  // A row without a status is a booking: played if its date has passed, and otherwise to come.
  const bookingStatus = date && date < today ? 'completed' : 'confirmed';
  const fileStatus = row.readValue('status', parseStatus) ?? bookingStatus;
  const status = fileStatus === 'paid' ? bookingStatus : fileStatus;
  const isPaidByDefault = status === 'completed' || fileStatus === 'paid';
  const payment = readEventPayment(row, decimalSeparators, isPaidByDefault);
  if (!client) return undefined;

  const event = row.validate(eventWithoutClientSchema, {
    title: row.readText('title') || client.name,
    date,
    ...times,
    status,
    ...payment,
    venueName: row.readText('venueName'),
    venueAddress: row
      .getFilledCells('venueAddress')
      .map(({ cell }) => cell)
      .join(', '),
    venueLat: row.readValue('venueLat', parseCoordinate),
    venueLng: row.readValue('venueLng', parseCoordinate),
    internalNotes: row.readNotes('internalNotes'),
    musicNote: row.readNotes('musicNote'),
  });
  return event && { event, client };
}
