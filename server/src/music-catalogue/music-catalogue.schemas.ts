import { z } from 'zod';
import { shortTextSchema } from '../http/field-schemas.js';

export const musicSearchQuerySchema = z.object({ q: shortTextSchema });

export type MusicSearchQuery = z.output<typeof musicSearchQuerySchema>;

export const catalogueTrackSchema = z
  .object({ id: z.string(), title: z.string(), artist: z.string(), durationSec: z.int() })
  .meta({ id: 'CatalogueTrack' });

export type CatalogueTrack = z.output<typeof catalogueTrackSchema>;
