import type { ImportRecord, ImportValidationError } from '@/services/api/generated';

/** A track or an artist from a file or from pasted text. `list` is set only if the source names it. */
export type PlaylistEntry = Extract<ImportRecord, { entityType: 'musicEntry' }>['values'];

export interface Playlist {
  entries: PlaylistEntry[];
  validationErrors: ImportValidationError[];
}
