import { randomUUID } from 'node:crypto';
import {
  CellError,
  createKeywordParser,
  createTextKey,
  foldCell,
  type Cell,
} from '../cells/cell.js';
import { parseWholeNumber } from '../cells/parse-whole-number.js';
import { playlistEntrySchema, type ImportRecord } from '../imports.schemas.js';
import { createRepeatDetector } from './duplicate-filters.js';
import type { Importer } from './importer.js';
import type { RowReader } from './row-reader.js';

type MusicField = 'title' | 'artist' | 'durationSec' | 'list';

const parseList = createKeywordParser(
  [
    ['wanted', ['wanted', 'play', 'must play', 'à jouer']],
    ['avoid', ['avoid', 'do not play', "don't play", 'à éviter']],
  ],
  "isn't a list. Write Wanted or Avoid.",
);

/** Parses `mm:ss`, `h:mm:ss`, or a number of seconds; of milliseconds if the header says so. */
function parseDurationSec(cell: Cell, header: string): number {
  const text = String(cell);
  if (/^\d+(:[0-5]\d){1,2}$/.test(text)) {
    return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
  }
  const duration = parseWholeNumber(cell);
  if (duration === undefined) throw new CellError("isn't a length. Write it like 3:35.");
  return foldCell(header).includes('(ms)') ? Math.round(duration / 1000) : duration;
}

/** Exportify separates artists with a comma, and escapes a comma inside a name as `\,`. */
function readArtist(row: RowReader<MusicField>): string {
  const artist = row.readText('artist');
  const header = row.getFilledCells('artist')[0]?.header ?? '';
  if (!foldCell(header).endsWith('(s)')) return artist;
  return artist.replace(/(?<!\\)[,;] ?/g, ', ').replaceAll('\\,', ',');
}

export const musicImporter: Importer<MusicField> = {
  sheetNames: ['Music', 'Playlist', 'Musique'],
  fields: {
    title: {
      label: 'Title',
      headers: [
        'Track name',
        'Track title',
        'Song title',
        'Song name',
        'Song',
        'Track',
        'Name',
        'Titre',
        'Titre du morceau',
        'Nom du titre',
        'Morceau',
        'Chanson',
        'Nom',
      ],
    },
    artist: {
      label: 'Artist',
      headers: ['Artist name', 'Artists', 'Band', 'Artiste', "Nom de l'artiste", 'Interprète'],
    },
    durationSec: { label: 'Length', headers: ['Track duration', 'Duration', 'Time', 'Durée'] },
    list: { label: 'List', headers: ['Liste'] },
  },
  requiredFields: [{ anyOf: ['title', 'artist'], description: 'title' }],

  // The app adds the event, and compares the entries with those that the event has on the device.
  async readRecords(rows) {
    const isRepeat = createRepeatDetector();
    const records = rows.flatMap((row): ImportRecord[] => {
      const title = row.readText('title');
      const artist = readArtist(row);
      if (!title && !artist) row.addError('title', 'The title and the artist are missing.');
      const values = row.validate(playlistEntrySchema, {
        kind: title ? 'track' : 'artist',
        title: title || null,
        artist,
        durationSec: row.readValue('durationSec', parseDurationSec),
        list: row.readValue('list', parseList),
      });
      if (!values || isRepeat([createTextKey(title, artist)])) return [];
      return [{ row: row.rowNumber, entityType: 'musicEntry', entityId: randomUUID(), values }];
    });
    return { records };
  },
};
