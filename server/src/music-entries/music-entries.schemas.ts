import { z } from 'zod';
import { idSchema, nameSchema, shortTextSchema } from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';
import { musicKindEnum, musicListEnum } from './music-entries.table.js';

/** Keeps an event's music within one 2 MB cache shard on the device. */
export const MAX_MUSIC_ENTRIES_PER_EVENT = 2_000;

const MAX_DURATION_SEC = 86_400;

export const musicEntryValuesSchema = z.strictObject({
  eventId: idSchema,
  list: z.enum(musicListEnum.enumValues, 'Choose Wanted or Avoid.'),
  kind: z.enum(musicKindEnum.enumValues, 'Choose a track or an artist.'),
  title: nameSchema.nullable().default(null),
  artist: shortTextSchema.default(''),
  catalogueId: nameSchema.nullable().default(null),
  durationSec: z.int().min(0).max(MAX_DURATION_SEC).nullable().default(null),
  played: z.boolean().default(false),
});

export type MusicEntryValues = z.output<typeof musicEntryValuesSchema>;

export const musicEntryRecordSchema = musicEntryValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'MusicEntryRecord' });
