import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import type { MusicEntryRecord } from '@/services/api/generated';
import { findAvoidedTracks, formatEntry, isRequestCovered } from '../utils/guest-request';
import { AvoidCard } from './AvoidCard';
import { VerdictCard } from './VerdictCard';

const MAX_CATALOGUE_MATCH_COUNT = 5;

interface RequestVerdictProps {
  request: string;
  entries: MusicEntryRecord[];
  /** The entries that match the request's text. */
  requestedEntries: MusicEntryRecord[];
}

/** Answers from the event's lists at once. While online, the catalogue adds each title's artist. */
export function RequestVerdict({ request, entries, requestedEntries }: RequestVerdictProps) {
  const search = useCatalogueSearch(request);
  const tracks = search.status === 'loaded' ? search.results : [];

  const avoidedEntries = requestedEntries.filter((entry) => entry.list === 'avoid');
  if (avoidedEntries.length > 0) return <AvoidCard entries={avoidedEntries} />;

  const avoidedTracks = findAvoidedTracks(entries, tracks).slice(0, MAX_CATALOGUE_MATCH_COUNT);
  if (avoidedTracks.length > 0) return <AvoidCard entries={avoidedTracks} />;

  const avoidedArtists = entries.filter(({ list, kind }) => list === 'avoid' && kind === 'artist');
  const isArtistUnknown = tracks.length === 0 && !isRequestCovered(requestedEntries, request);
  if (isArtistUnknown && avoidedArtists.length > 0) {
    const names = avoidedArtists.map((entry) => entry.artist).join(' or ');
    return (
      <VerdictCard
        tone="warning"
        icon="help-circle-outline"
        title="Not on Avoid"
        lines={[`Unless it's by ${names}.`]}
      />
    );
  }

  return (
    <VerdictCard
      tone="success"
      icon="checkmark-circle-outline"
      title="Not on Avoid"
      lines={tracks.slice(0, 1).map((track) => formatEntry({ ...track, kind: 'track' }))}
    />
  );
}
