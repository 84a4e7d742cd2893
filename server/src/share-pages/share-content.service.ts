import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { attachments } from '../attachments/attachments.table.js';
import { getSingleRow, InjectDatabase, type Database } from '../database/database.js';
import { events } from '../events/events.table.js';
import { createNotFoundError } from '../http/api-error.js';
import { musicEntries } from '../music-entries/music-entries.table.js';
import { runSteps } from '../run-steps/run-steps.table.js';

export type ShareContent = Awaited<ReturnType<ShareContentService['loadContent']>>;

function isSharedFileOf(eventId: string) {
  return and(eq(attachments.eventId, eventId), eq(attachments.sharedWithClient, true));
}

/** The columns selected here are the allow-list of what a client can see. */
@Injectable()
export class ShareContentService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async loadContent(eventId: string) {
    const [event, steps, music, files] = await Promise.all([
      this.getEventSummary(eventId),
      this.listRunSteps(eventId),
      this.listMusicEntries(eventId),
      this.listSharedFiles(eventId),
    ]);
    return { event, steps, music, files };
  }

  async getSharedFile(eventId: string, attachmentId: string) {
    const [file] = await this.database
      .select({ storageKey: attachments.storageKey, fileName: attachments.fileName })
      .from(attachments)
      .where(and(eq(attachments.id, attachmentId), isSharedFileOf(eventId)));
    if (!file) throw createNotFoundError('attachmentId', attachmentId);
    return file;
  }

  private async getEventSummary(eventId: string) {
    const { title, date, startTime, endTime, venueName, venueAddress, musicNote } = events;
    const isCancelled = sql<boolean>`${events.status} = 'cancelled'`;
    const rows = await this.database
      .select({ title, date, startTime, endTime, venueName, venueAddress, musicNote, isCancelled })
      .from(events)
      .where(eq(events.id, eventId));
    return getSingleRow(rows);
  }

  private listRunSteps(eventId: string) {
    return this.database
      .select({ time: runSteps.time, label: runSteps.label, note: runSteps.note })
      .from(runSteps)
      .where(eq(runSteps.eventId, eventId))
      .orderBy(runSteps.position, runSteps.id);
  }

  private listMusicEntries(eventId: string) {
    const { list, kind, title, artist, durationSec } = musicEntries;
    return this.database
      .select({ list, kind, title, artist, durationSec })
      .from(musicEntries)
      .where(eq(musicEntries.eventId, eventId))
      .orderBy(kind, sql`lower(coalesce(${title}, ${artist}))`);
  }

  private listSharedFiles(eventId: string) {
    const { id, fileName, type, sizeBytes } = attachments;
    return this.database
      .select({ id, fileName, type, sizeBytes })
      .from(attachments)
      .where(isSharedFileOf(eventId))
      .orderBy(type, attachments.uploadedAt);
  }
}
