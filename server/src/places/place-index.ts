import type { ListedPlace, PlaceList } from './place-list.js';
import type { Coordinates } from './place-search.js';
import { getNameKey, KEY_SEPARATOR, toSearchText } from './place-words.js';
import type { Place } from './places.schemas.js';
import { selectNearest } from './select-nearest.js';

const MAX_RESULT_COUNT = 8;
const MIN_PREFIX_LENGTH = 2;
const MAX_PREFIX_LENGTH = 3;
/** Above the number of prefixes in the list. Bounds the memory that unknown prefixes can take. */
const MAX_GROUP_COUNT = 20_000;

/** The places with a word of their name, or an alternate name, that starts with one prefix. */
interface PrefixGroup {
  byName: ListedPlace[];
  byAlternateName: ListedPlace[];
}

/** Lists the best of each group in turn: the nearest to `origin`, or else the most populous. */
function rankPlaces(groups: ListedPlace[][], origin?: Coordinates): Place[] {
  const places = groups.flatMap((group) =>
    origin ? selectNearest(group, origin, MAX_RESULT_COUNT) : group.slice(0, MAX_RESULT_COUNT),
  );
  return [...new Set(places)].slice(0, MAX_RESULT_COUNT).map(({ id, name, region, lat, lng }) => ({
    id: String(id),
    name,
    address: `${name}, ${region.name}`,
    lat,
    lng,
  }));
}

/** A word-prefix index. The entry of a prefix is built by the first search that uses it. */
export class PlaceIndex {
  private readonly groupsByPrefix = new Map<string, PrefixGroup>();

  constructor(private readonly list: PlaceList) {}

  /** Ranks a name typed in full, with or without its region, before the partial matches. */
  findPlaces(words: string[], origin?: Coordinates): Place[] {
    const prefixMatches = this.findPrefixMatches(words);
    const exactMatches = this.findExactMatches(words, [], prefixMatches);
    const regionMatches = this.findNameAndRegionMatches(words, prefixMatches);
    return rankPlaces([exactMatches, regionMatches, prefixMatches], origin);
  }

  /** Finds only a name typed in full that is followed by its region. */
  findPlacesByNameAndRegion(words: string[], origin?: Coordinates): Place[] {
    const prefixMatches = this.findPrefixMatches(words);
    return rankPlaces([this.findNameAndRegionMatches(words, prefixMatches)], origin);
  }

  /** The first word must match the place's name. Each other word may match its region instead. */
  private findPrefixMatches([firstWord = '', ...otherWords]: string[]): ListedPlace[] {
    const candidates = this.getGroup(firstWord).byName;
    if (firstWord.length <= MAX_PREFIX_LENGTH && otherWords.length === 0) return candidates;

    const firstTerm = toSearchText([firstWord]);
    const otherTerms = otherWords.map((word) => toSearchText([word]));
    return candidates.filter(
      ({ searchText, region }) =>
        searchText.includes(firstTerm) &&
        otherTerms.every((term) => searchText.includes(term) || region.searchText.includes(term)),
    );
  }

  /** Tries each division of `words` into a name and a region. */
  private findNameAndRegionMatches(words: string[], prefixMatches: ListedPlace[]): ListedPlace[] {
    return words.flatMap((_word, index) =>
      this.findExactMatches(words.slice(0, index), words.slice(index), prefixMatches),
    );
  }

  private findExactMatches(
    nameWords: string[],
    regionWords: string[],
    prefixMatches: ListedPlace[],
  ): ListedPlace[] {
    const nameKey = getNameKey(nameWords);
    if (nameKey.length <= MIN_PREFIX_LENGTH) return [];
    const keyText = toSearchText([nameKey, KEY_SEPARATOR]);
    const regionTerms = regionWords.map((word) => toSearchText([word]));
    return [
      ...this.getGroup(nameKey).byAlternateName.filter((place) =>
        place.alternateNameKeys.includes(nameKey),
      ),
      ...prefixMatches.filter((place) => place.searchText.startsWith(keyText)),
    ]
      .filter(({ region }) => regionTerms.every((term) => region.searchText.includes(term)))
      .sort((first, second) => first.offset - second.offset);
  }

  private getGroup(text: string): PrefixGroup {
    const prefix = text.slice(0, MAX_PREFIX_LENGTH);
    const group = this.groupsByPrefix.get(prefix) ?? this.createGroup(prefix);
    if (this.groupsByPrefix.size >= MAX_GROUP_COUNT) this.groupsByPrefix.clear();
    this.groupsByPrefix.set(prefix, group);
    return group;
  }

  private createGroup(prefix: string): PrefixGroup {
    if (prefix.length < MIN_PREFIX_LENGTH) return { byName: [], byAlternateName: [] };
    const term = toSearchText([prefix]);
    return {
      byName: this.list
        .findPlacesContaining(term)
        .filter((place) => place.searchText.includes(term)),
      // In a line's JSON, each alternate name follows a quotation mark.
      byAlternateName: this.list.findPlacesContaining(`"${prefix}`),
    };
  }
}
