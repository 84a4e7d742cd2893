import type { PlaceRow } from './place-list.js';
import type { Coordinates } from './place-search.js';
import {
  abbreviateWord,
  addWordVariants,
  getNameKey,
  listRegionWords,
  splitPlaceWords,
} from './place-words.js';
import type { Place } from './places.schemas.js';

const MAX_RESULT_COUNT = 8;
const MIN_PREFIX_LENGTH = 2;
const MAX_PREFIX_LENGTH = 3;
const KEY_SEPARATOR = '|';
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Region {
  name: string;
  searchText: string;
}

interface IndexedPlace extends Coordinates {
  id: number;
  name: string;
  populationRank: number;
  region: Region;
  /** The name's key, a separator, then its other spellings: ` st etienne | saint`. */
  searchText: string;
}

/** Precedes each word with a space, so that a word prefix is a substring with a leading space. */
function toSearchText(words: string[]): string {
  return [''].concat(words).join(' ');
}

/** The haversine of the central angle, which increases with the great-circle distance. */
function calculateHaversine(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return latSine ** 2 + latCosines * lngSine ** 2;
}

/** Keeps a short sorted list, since a prefix such as `sa` matches over 20,000 places. */
function selectNearest(places: IndexedPlace[], origin: Coordinates): IndexedPlace[] {
  const nearest: { place: IndexedPlace; distance: number }[] = [];
  for (const place of places) {
    const distance = calculateHaversine(origin, place);
    if (distance >= (nearest[MAX_RESULT_COUNT - 1]?.distance ?? Infinity)) continue;
    nearest.push({ place, distance });
    nearest.sort((first, second) => first.distance - second.distance).splice(MAX_RESULT_COUNT);
  }
  return nearest.map(({ place }) => place);
}

function appendToGroup(groups: Map<string, IndexedPlace[]>, key: string, place: IndexedPlace) {
  const group = groups.get(key);
  if (!group) groups.set(key, [place]);
  else if (group.at(-1) !== place) group.push(place);
}

/** An in-memory word-prefix index. Rows must be added by descending population. */
export class PlaceIndex {
  private placeCount = 0;
  private readonly regionsByName = new Map<string, Region>();
  private readonly placesByPrefix = new Map<string, IndexedPlace[]>();
  private readonly placesByAlternateName = new Map<string, IndexedPlace[]>();

  addRow([id, name, regionName, lat, lng, asciiName, alternateNames]: PlaceRow): void {
    // Array literals with spreads here would add up to 15 MB of garbage to the server's heap.
    const nameWords = splitPlaceWords(name);
    const keyWords = nameWords.map(abbreviateWord);
    const words = addWordVariants(nameWords.concat(splitPlaceWords(asciiName)));
    const otherWords = words.filter((word) => !keyWords.includes(word));
    const place = {
      id,
      name,
      populationRank: this.placeCount++,
      region: this.getRegion(regionName),
      searchText: toSearchText(keyWords.concat(KEY_SEPARATOR, otherWords)),
      lat,
      lng,
    };
    for (const word of words) {
      appendToGroup(this.placesByPrefix, word.slice(0, MIN_PREFIX_LENGTH), place);
      appendToGroup(this.placesByPrefix, word.slice(0, MAX_PREFIX_LENGTH), place);
    }
    for (const alternateName of alternateNames) {
      appendToGroup(this.placesByAlternateName, getNameKey(splitPlaceWords(alternateName)), place);
    }
  }

  /** Ranks a name typed in full before the names that only start with the query. */
  findPlaces(query: string, origin?: Coordinates): Place[] {
    const words = splitPlaceWords(query);
    const matches = this.findPrefixMatches(words);
    const exactMatches = this.findExactMatches(getNameKey(words), matches);
    const rankPlaces = (places: IndexedPlace[]) =>
      origin ? selectNearest(places, origin) : places.slice(0, MAX_RESULT_COUNT);

    return [...new Set([...rankPlaces(exactMatches), ...rankPlaces(matches)])]
      .slice(0, MAX_RESULT_COUNT)
      .map(({ id, name, region, lat, lng }) => ({
        id: String(id),
        name,
        address: `${name}, ${region.name}`,
        lat,
        lng,
      }));
  }

  /** The first word must match the place's name. Each other word may match its region instead. */
  private findPrefixMatches([firstWord = '', ...otherWords]: string[]): IndexedPlace[] {
    const candidates = this.placesByPrefix.get(firstWord.slice(0, MAX_PREFIX_LENGTH)) ?? [];
    if (firstWord.length <= MAX_PREFIX_LENGTH && otherWords.length === 0) return candidates;

    const firstTerm = toSearchText([firstWord]);
    const otherTerms = otherWords.map((word) => toSearchText([word]));
    return candidates.filter(
      ({ searchText, region }) =>
        searchText.includes(firstTerm) &&
        otherTerms.every((term) => searchText.includes(term) || region.searchText.includes(term)),
    );
  }

  private findExactMatches(nameKey: string, prefixMatches: IndexedPlace[]): IndexedPlace[] {
    if (nameKey.length <= MIN_PREFIX_LENGTH) return [];
    const keyText = toSearchText([nameKey, KEY_SEPARATOR]);
    return [
      ...(this.placesByAlternateName.get(nameKey) ?? []),
      ...prefixMatches.filter((place) => place.searchText.startsWith(keyText)),
    ].sort((first, second) => first.populationRank - second.populationRank);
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
