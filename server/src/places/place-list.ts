import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { resolvePackagePath } from '../config/package-path.js';
import type { Coordinates } from './place-search.js';
import { listRegionWords, toSearchText } from './place-words.js';

const NEWLINE_BYTE = 0x0a;
/** Holds the whole list, so that it is not copied from smaller chunks. */
const UNZIP_CHUNK_BYTES = 16 * 1024 * 1024;

/** One JSON `PlaceRow` per line, by descending population. `npm run generate:places` writes it. */
export const PLACE_LIST_PATH = resolvePackagePath('data', 'places.ndjson.gz');

export type PlaceRow = [
  id: number,
  name: string,
  /** What follows the name in an address: `France`, or `IL, United States`. */
  region: string,
  lat: number,
  lng: number,
  /** The name's words, from `createNameSearchText`. */
  searchText: string,
  /** The keys of names in other languages, matched only in full: `cologne` for `Köln`. */
  alternateNameKeys: string[],
];

interface Region {
  name: string;
  searchText: string;
}

export interface ListedPlace extends Coordinates {
  id: number;
  name: string;
  region: Region;
  searchText: string;
  alternateNameKeys: string[];
  /** The byte offset of the place's line. It is lower for a more populous place. */
  offset: number;
}

/** Parses a line when a search first needs it, because parsing all of them takes seconds. */
export class PlaceList {
  private bytes = Buffer.alloc(0);
  private readonly placesByOffset = new Map<number, ListedPlace>();
  private readonly regionsByName = new Map<string, Region>();

  async load(): Promise<void> {
    this.bytes = gunzipSync(await readFile(PLACE_LIST_PATH), { chunkSize: UNZIP_CHUNK_BYTES });
  }

  /** Scans the whole list for the lines that contain `text`. */
  findPlacesContaining(text: string): ListedPlace[] {
    const places: ListedPlace[] = [];
    let matchOffset = this.bytes.indexOf(text);
    while (matchOffset !== -1) {
      const lineStart = this.bytes.lastIndexOf(NEWLINE_BYTE, matchOffset) + 1;
      const lineEnd = this.bytes.indexOf(NEWLINE_BYTE, matchOffset);
      places.push(this.placesByOffset.get(lineStart) ?? this.parseLine(lineStart, lineEnd));
      matchOffset = this.bytes.indexOf(text, lineEnd);
    }
    return places;
  }

  private parseLine(offset: number, endOffset: number): ListedPlace {
    const row: PlaceRow = JSON.parse(this.bytes.toString('utf8', offset, endOffset));
    const [id, name, regionName, lat, lng, searchText, alternateNameKeys] = row;
    const region = this.getRegion(regionName);
    const place = { id, name, region, lat, lng, searchText, alternateNameKeys, offset };
    this.placesByOffset.set(offset, place);
    return place;
  }

  private getRegion(name: string): Region {
    let region = this.regionsByName.get(name);
    if (!region) {
      region = { name, searchText: toSearchText(listRegionWords(name)) };
      this.regionsByName.set(name, region);
    }
    return region;
  }
}
