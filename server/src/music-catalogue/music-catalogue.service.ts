import { Injectable } from '@nestjs/common';
import MiniSearch, { type Query } from 'minisearch';
import type { CatalogueTrack } from './music-catalogue.schemas.js';
import { readCatalogue } from './read-catalogue.js';
import {
  listIndexTerms,
  listTranspositions,
  removeSeparators,
  splitIntoWords,
} from './search-terms.js';

const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 20;
/** In a shorter word, one typo matches nearly any other word. */
const MIN_TYPO_WORD_LENGTH = 3;

interface IndexedTrack {
  /** The track's index in the catalogue file, which breaks ties. */
  id: number;
  title: string;
  artist: string;
  titleKey: string;
  artistKey: string;
  track: CatalogueTrack;
}

function getRank({ titleKey, artistKey }: IndexedTrack, queryKey: string): number {
  if (titleKey === queryKey) return 0;
  if (titleKey.startsWith(queryKey)) return 1;
  if (artistKey.startsWith(queryKey)) return 2;
  return 3;
}

/** MiniSearch counts a transposition as two edits, so those variants are listed explicitly. */
function createTypoQuery(word: string): Query {
  if (word.length < MIN_TYPO_WORD_LENGTH) return word;
  return {
    combineWith: 'OR',
    queries: [{ queries: [word], fuzzy: 1 }, ...listTranspositions(word)],
  };
}

@Injectable()
export class MusicCatalogueService {
  private readonly indexedTracks: IndexedTrack[] = readCatalogue().map((track, id) => ({
    id,
    title: track.title,
    artist: track.artist,
    titleKey: removeSeparators(track.title),
    artistKey: removeSeparators(track.artist),
    track,
  }));

  private readonly index = new MiniSearch<IndexedTrack>({
    fields: ['title', 'artist'],
    tokenize: listIndexTerms,
    searchOptions: { tokenize: splitIntoWords, prefix: true, combineWith: 'AND' },
  });

  constructor() {
    this.index.addAll(this.indexedTracks);
  }

  /** Matches each word of `query` as a prefix. Typos are tolerated only if nothing matches. */
  searchTracks(query: string): CatalogueTrack[] {
    const queryKey = removeSeparators(query);
    if (queryKey.length < MIN_QUERY_LENGTH) return [];
    const words = [...new Set(splitIntoWords(query))];

    const exactMatches = this.findMatches(words).sort(
      (first, second) =>
        getRank(first, queryKey) - getRank(second, queryKey) || first.id - second.id,
    );
    const matches =
      exactMatches.length > 0 ? exactMatches : this.findMatches(words.map(createTypoQuery));
    return matches.slice(0, MAX_RESULT_COUNT).map((match) => match.track);
  }

  /** Returns the tracks that match every query, by descending relevance score. */
  private findMatches(queries: Query[]): IndexedTrack[] {
    return this.index
      .search({ combineWith: 'AND', queries })
      .flatMap((result) => this.indexedTracks[Number(result.id)] ?? []);
  }
}
