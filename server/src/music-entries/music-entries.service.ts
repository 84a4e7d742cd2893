import { Injectable } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import { ApiError } from '../http/api-error.js';
import type { RecordWrite, WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import {
  MAX_MUSIC_ENTRIES_PER_EVENT,
  musicEntryValuesSchema,
  type MusicEntryValues,
} from './music-entries.schemas.js';
import { createMatchKey, musicEntries } from './music-entries.table.js';

const LIST_NAMES = { wanted: 'Wanted', avoid: 'Avoid' };

function assertNamesMatchKind({ kind, title, artist }: MusicEntryValues): void {
  const isValid = kind === 'track' ? title !== null : title === null && artist !== '';
  if (isValid) return;
  throw new ApiError({
    statusCode: 400,
    code: 'INVALID_INPUT',
    message: kind === 'track' ? "Enter the track's title." : "Enter only the artist's name.",
    details: 'kind track requires title; kind artist requires artist and a null title',
  });
}

@Injectable()
export class MusicEntriesService implements WritableEntity<MusicEntryValues> {
  readonly entityType = 'musicEntry';
  readonly table = musicEntries;
  readonly valuesSchema = musicEntryValuesSchema;
  readonly references = [{ field: 'eventId', entityType: 'event', onDelete: 'cascade' }] as const;

  getLabel(entry: MusicEntryValues): string {
    return entry.title ?? entry.artist;
  }

  async validateWrite(context: WriteContext, write: RecordWrite<MusicEntryValues>): Promise<void> {
    assertNamesMatchKind(write.values);
    await this.assertNotDuplicate(context, write);
    if (!write.storedValues) await this.assertBelowEntryLimit(context, write.values.eventId);
  }

  private async assertNotDuplicate(
    { transaction }: WriteContext,
    { id, values }: RecordWrite<MusicEntryValues>,
  ): Promise<void> {
    const [duplicate] = await transaction
      .select({ id: musicEntries.id, list: musicEntries.list })
      .from(musicEntries)
      .where(
        and(
          eq(musicEntries.eventId, values.eventId),
          eq(musicEntries.kind, values.kind),
          eq(createMatchKey(musicEntries.artist), createMatchKey(values.artist)),
          eq(createMatchKey(musicEntries.title), createMatchKey(values.title)),
          ne(musicEntries.id, id),
        ),
      );
    if (!duplicate) return;
    throw new ApiError({
      statusCode: 409,
      code: 'DUPLICATE_MUSIC_ENTRY',
      message: `${this.getLabel(values)} is already on the ${LIST_NAMES[duplicate.list]} list.`,
      details: `kind, artist and title match musicEntry ${duplicate.id}`,
    });
  }

  private async assertBelowEntryLimit({ transaction }: WriteContext, eventId: string) {
    const entryCount = await transaction.$count(musicEntries, eq(musicEntries.eventId, eventId));
    if (entryCount < MAX_MUSIC_ENTRIES_PER_EVENT) return;
    throw new ApiError({
      statusCode: 409,
      code: 'TOO_MANY_MUSIC_ENTRIES',
      message: `An event can have up to ${MAX_MUSIC_ENTRIES_PER_EVENT.toLocaleString('en')} tracks and artists.`,
      details: `eventId ${eventId} already has ${entryCount} musicEntry records`,
    });
  }
}
