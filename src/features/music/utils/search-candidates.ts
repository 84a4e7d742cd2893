import { createArtistKey, type MusicIdentity } from '@/domain/music-entries';
import type { CatalogueTrack, MusicEntryRecord } from '@/services/api/generated';

/** A search result that can be added to a list. */
export type Candidate = MusicIdentity &
  Partial<Pick<MusicEntryRecord, 'catalogueId' | 'durationSec'>>;

/** Lists the tracks, preceded by their artist if `query` is that artist's whole name. */
export function listCandidates(tracks: CatalogueTrack[], query: string): Candidate[] {
  const trackCandidates = tracks.map(({ id, ...track }): Candidate => ({
    ...track,
    kind: 'track',
    catalogueId: id,
  }));
  const queryKey = createArtistKey(query);
  const artist = tracks.find((track) => createArtistKey(track.artist) === queryKey)?.artist;
  return artist ? [{ kind: 'artist', title: null, artist }, ...trackCandidates] : trackCandidates;
}
