import type { MusicIdentity } from '@/domain/music-entries';
import type { CatalogueTrack, MusicEntryRecord } from '@/services/api/generated';
import { normaliseText } from '@/utils/search';

/** A search result that can be added to a list. */
export type Candidate = MusicIdentity &
  Partial<Pick<MusicEntryRecord, 'catalogueId' | 'durationSec'>>;

const normaliseName = (name: string) => normaliseText(name).replace(/^the /, '');

/** Lists the tracks, preceded by their artist if `query` is that artist's whole name. */
export function listCandidates(tracks: CatalogueTrack[], query: string): Candidate[] {
  const trackCandidates = tracks.map(({ id, ...track }): Candidate => ({
    ...track,
    kind: 'track',
    catalogueId: id,
  }));
  const artist = tracks.find(
    (track) => normaliseName(track.artist) === normaliseName(query),
  )?.artist;
  return artist ? [{ kind: 'artist', title: null, artist }, ...trackCandidates] : trackCandidates;
}
