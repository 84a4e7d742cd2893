import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { appointments } from '../appointments/appointments.table.js';
import { attachments } from '../attachments/attachments.table.js';
import { clients } from '../clients/clients.table.js';
import {
  assignments,
  packingChecks,
  subRentals,
} from '../event-equipment/event-equipment.table.js';
import { events } from '../events/events.table.js';
import { equipmentItems, packItems, packs } from '../inventory/inventory.table.js';
import { memberships } from '../memberships/memberships.table.js';
import { musicEntries } from '../music-entries/music-entries.table.js';
import { requests } from '../requests/requests.table.js';
import { runSteps } from '../run-steps/run-steps.table.js';
import { users } from '../users/users.table.js';

export interface ExportSheet {
  name: string;
  table: PgTable & { orgId: PgColumn };
  /** Each pair is a column that holds an id or ids, and the column of a table to left-join. */
  joins?: [PgColumn, PgColumn][];
  /** The column of each header. */
  columns: Record<string, PgColumn>;
  orderBy: PgColumn[];
}

const EVENT_COLUMNS = { 'Event date': events.date, Event: events.title };
const EVENT_ORDER = [events.date, events.startTime, events.id];

/** The headers of Clients, Events and Equipment are those that the import recognises. */
export const EXPORT_SHEETS: ExportSheet[] = [
  {
    name: 'Clients',
    table: clients,
    columns: {
      Name: clients.name,
      Company: clients.company,
      Phone: clients.phone,
      'E-mail': clients.email,
      Notes: clients.notes,
    },
    orderBy: [clients.name],
  },
  {
    name: 'Events',
    table: events,
    joins: [[events.clientId, clients.id]],
    columns: {
      Date: events.date,
      Title: events.title,
      Client: clients.name,
      Status: events.status,
      'Start time': events.startTime,
      'End time': events.endTime,
      Venue: events.venueName,
      'Venue address': events.venueAddress,
      Fee: events.fee,
      Deposit: events.depositAmount,
      'Deposit paid': events.depositPaid,
      'Balance received': events.balanceReceivedAmount,
      'Internal notes': events.internalNotes,
      'Music note': events.musicNote,
      'Client company': clients.company,
      'Client phone': clients.phone,
      'Client e-mail': clients.email,
      Latitude: events.venueLat,
      Longitude: events.venueLng,
    },
    orderBy: EVENT_ORDER,
  },
  {
    name: 'Equipment',
    table: equipmentItems,
    columns: {
      Name: equipmentItems.name,
      Category: equipmentItems.category,
      'Quantity owned': equipmentItems.quantityOwned,
      'Serial number': equipmentItems.serial,
      Notes: equipmentItems.notes,
    },
    orderBy: [equipmentItems.category, equipmentItems.name],
  },
  {
    name: 'Packs',
    table: packs,
    joins: [
      [packs.id, packItems.packId],
      [packItems.itemId, equipmentItems.id],
    ],
    columns: { Pack: packs.name, Item: equipmentItems.name, Quantity: packItems.quantity },
    orderBy: [packs.name, packs.id, equipmentItems.name],
  },
  {
    name: 'Staffing',
    table: events,
    joins: [[events.assignedUserIds, users.id]],
    columns: { ...EVENT_COLUMNS, 'Worked by': users.displayName },
    orderBy: [...EVENT_ORDER, users.displayName],
  },
  {
    name: 'Running orders',
    table: runSteps,
    joins: [[runSteps.eventId, events.id]],
    columns: { ...EVENT_COLUMNS, Time: runSteps.time, Step: runSteps.label, Note: runSteps.note },
    orderBy: [...EVENT_ORDER, runSteps.position, runSteps.id],
  },
  {
    name: 'Music',
    table: musicEntries,
    joins: [[musicEntries.eventId, events.id]],
    columns: {
      ...EVENT_COLUMNS,
      List: musicEntries.list,
      Title: musicEntries.title,
      Artist: musicEntries.artist,
      'Length (seconds)': musicEntries.durationSec,
      Played: musicEntries.played,
    },
    orderBy: [...EVENT_ORDER, musicEntries.list, musicEntries.title, musicEntries.artist],
  },
  {
    name: 'Assigned equipment',
    table: assignments,
    joins: [
      [assignments.eventId, events.id],
      [assignments.itemId, equipmentItems.id],
      [assignments.packId, packs.id],
    ],
    columns: {
      ...EVENT_COLUMNS,
      Item: equipmentItems.name,
      Pack: packs.name,
      Quantity: assignments.quantity,
    },
    orderBy: [...EVENT_ORDER, packs.name, equipmentItems.name],
  },
  {
    name: 'Sub-rentals',
    table: subRentals,
    joins: [
      [subRentals.eventId, events.id],
      [subRentals.itemId, equipmentItems.id],
    ],
    columns: {
      ...EVENT_COLUMNS,
      Supplier: subRentals.supplier,
      Description: subRentals.description,
      Quantity: subRentals.quantity,
      'Supplier cost (each)': subRentals.supplierCost,
      'Client price': subRentals.clientPrice,
      'Covers item': equipmentItems.name,
    },
    orderBy: [...EVENT_ORDER, subRentals.description],
  },
  {
    name: 'Packing',
    table: packingChecks,
    joins: [
      [packingChecks.eventId, events.id],
      [packingChecks.itemId, equipmentItems.id],
      [packingChecks.subRentalId, subRentals.id],
    ],
    columns: {
      ...EVENT_COLUMNS,
      Item: equipmentItems.name,
      'Sub-rental': subRentals.description,
      Stage: packingChecks.stage,
      Quantity: packingChecks.quantity,
    },
    orderBy: [...EVENT_ORDER, packingChecks.stage, equipmentItems.name],
  },
  {
    name: 'Files',
    table: attachments,
    joins: [[attachments.eventId, events.id]],
    columns: {
      ...EVENT_COLUMNS,
      'File name': attachments.fileName,
      Type: attachments.type,
      'Size (bytes)': attachments.sizeBytes,
      'Shared with client': attachments.sharedWithClient,
    },
    orderBy: [...EVENT_ORDER, attachments.fileName],
  },
  {
    name: 'Appointments',
    table: appointments,
    joins: [[appointments.clientId, clients.id]],
    columns: {
      Start: appointments.start,
      End: appointments.end,
      Title: appointments.title,
      Type: appointments.kind,
      Client: clients.name,
      Contact: appointments.contactName,
      Location: appointments.location,
      Notes: appointments.notes,
    },
    orderBy: [appointments.start],
  },
  {
    name: 'Requests',
    table: requests,
    joins: [[requests.eventId, events.id]],
    columns: {
      'Received (UTC)': requests.receivedAt,
      Contact: requests.contactName,
      Phone: requests.phone,
      'E-mail': requests.email,
      'Wished date': requests.wishedDate,
      'Event type': requests.eventType,
      Message: requests.message,
      Status: requests.status,
      Event: events.title,
    },
    orderBy: [requests.receivedAt],
  },
  {
    name: 'Team',
    table: memberships,
    joins: [[memberships.userId, users.id]],
    columns: { Name: users.displayName, 'E-mail': users.email, Role: memberships.role },
    orderBy: [memberships.joinedAt],
  },
];
