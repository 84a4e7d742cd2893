import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import { resolvePackagePath } from '../config/package-path.js';

/** One JSON `PlaceRow` per line, by descending population. `npm run generate:places` writes it. */
export const PLACE_LIST_PATH = resolvePackagePath('data', 'places.ndjson.gz');

export type PlaceRow = [
  id: number,
  name: string,
  /** What follows the name in an address: `France`, or `IL, United States`. */
  region: string,
  lat: number,
  lng: number,
  /** Another spelling, matched like the name: `Koeln` for `Köln`. */
  asciiName: string,
  /** Names in other languages, matched only in full: `Cologne` for `Köln`. */
  alternateNames: string[],
];

export async function* readPlaceRows(): AsyncGenerator<PlaceRow> {
  const input = createReadStream(PLACE_LIST_PATH).pipe(createGunzip());
  for await (const line of createInterface({ input })) {
    const row: PlaceRow = JSON.parse(line);
    yield row;
  }
}
