import { readFileSync } from 'node:fs';
import { resolvePackagePath } from '../config/package-path.js';
import { catalogueTrackSchema, type CatalogueTrack } from './music-catalogue.schemas.js';

/** Reads the bundled tracks in file order. Throws if a row is malformed. */
export function readCatalogue(): CatalogueTrack[] {
  const content = readFileSync(resolvePackagePath('data', 'music-catalogue.tsv'), 'utf8');
  const rows = content.trimEnd().split('\n').slice(1);
  return rows.map((row) => {
    const [id, title, artist, durationSec] = row.split('\t');
    return catalogueTrackSchema.parse({ id, title, artist, durationSec: Number(durationSec) });
  });
}
