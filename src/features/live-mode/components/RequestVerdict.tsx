import { View } from 'react-native';
import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import type { MusicEntryRecord } from '@/services/api/generated';
import { findAvoidedTracks, formatEntry } from '../utils/guest-request';
import { AvoidCard } from './AvoidCard';
import { VerdictCard } from './VerdictCard';

const MAX_LINE_COUNT = 5;

interface RequestVerdictProps {
  request: string;
  entries: MusicEntryRecord[];
  /** The entries that match the request's text. */
  requestedEntries: MusicEntryRecord[];
}

/** Answers from the event's lists at once. With signal, the catalogue adds each title's artist. */
export function RequestVerdict({ request, entries, requestedEntries }: RequestVerdictProps) {
  const search = useCatalogueSearch(request);
  const tracks = search.status === 'loaded' ? search.results : [];
  const avoidedEntries = requestedEntries.filter((entry) => entry.list === 'avoid');
  const avoidedTracks = findAvoidedTracks(entries, tracks).slice(0, MAX_LINE_COUNT);
  const matches = avoidedEntries.length > 0 ? avoidedEntries : avoidedTracks;
  const avoidedArtists = entries.filter(({ list, kind }) => list === 'avoid' && kind === 'artist');
  const isArtistUnknown = tracks.length === 0 && requestedEntries.length === 0;

  return (
    <View aria-live="polite">
      {matches.length > 0 ? (
        <AvoidCard entries={matches} />
      ) : (
        <VerdictCard
          tone="success"
          icon="checkmark-circle-outline"
          title="Not on the Avoid list"
          lines={
            isArtistUnknown && avoidedArtists.length > 0
              ? [`Unless it's by ${avoidedArtists.map((entry) => entry.artist).join(', ')}.`]
              : tracks.slice(0, 1).map((track) => formatEntry({ ...track, kind: 'track' }))
          }
        />
      )}
    </View>
  );
}
