import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { ListSheet } from '@/components/sheets/ListSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useServerSearch } from '@/hooks/useServerSearch';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import { searchPlaces } from '@/services/api/generated';
import { filterByQuery } from '@/utils/search';
import { useNearbyPosition } from '../hooks/useNearbyPosition';
import { createAddressInPlace, selectEarlierVenues, type Venue } from '../utils/venues';

const MAX_QUERY_LENGTH = 200;

const EMPTY_MESSAGES = {
  idle: 'Type a town to put the venue on the map. Venues you have played show here too.',
  loading: 'Searching…',
  loaded: 'Nothing matches. Try the nearest town, or close this and type the address.',
  failed: 'No earlier venue matches.',
};

interface VenueOption {
  key: string;
  title: string;
  subtitle: string;
  isEarlierVenue: boolean;
  values: Partial<Venue>;
}

interface VenuePickerProps {
  currentVenue: Omit<Venue, 'venueName'>;
  onSelect: (values: Partial<Venue>) => void;
  onClose: () => void;
}

/** Lists the organisation's earlier venues, which work offline, and then towns from the server. */
export function VenuePicker({ currentVenue, onSelect, onClose }: VenuePickerProps) {
  const { client } = useWorkspace();
  const earlierVenues = useAppSelector(selectEarlierVenues);
  const { position, permission, requestPosition } = useNearbyPosition();
  const [query, setQuery] = useState('');
  const search = useServerSearch(
    query,
    async (q, signal) => (await searchPlaces({ client, signal, query: { q, ...position } })).data,
  );
  const retrySearch = useEffectEvent(search.retry);
  useEffect(() => retrySearch(), [position]);

  const options: VenueOption[] = [
    ...filterByQuery(earlierVenues, query, (item) => item.searchText).map(({ venue }) => ({
      key: `${venue.venueName}/${venue.venueAddress}`,
      title: venue.venueName || venue.venueAddress,
      subtitle: (venue.venueName && venue.venueAddress) || 'Earlier venue',
      isEarlierVenue: true,
      values: venue,
    })),
    ...search.results.map((place) => ({
      key: place.id,
      title: place.name,
      subtitle: place.address,
      isEarlierVenue: false,
      values: {
        venueAddress: createAddressInPlace(place, query, currentVenue),
        venueLat: place.lat,
        venueLng: place.lng,
      },
    })),
  ];

  return (
    <ListSheet
      title="Find a venue"
      onClose={onClose}
      header={
        <>
          <SearchField
            placeholder="Search a venue or a town"
            maxLength={MAX_QUERY_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
          {search.status === 'failed' && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message="Town search is unavailable. Pick an earlier venue, or type the address."
            />
          )}
          {permission === 'denied' && (
            <Notice
              tone="neutral"
              icon="navigate-outline"
              message="Location is off for Cuebook, so larger towns come first."
            />
          )}
        </>
      }
      items={options}
      getKey={(option) => option.key}
      renderItem={({ title, subtitle, isEarlierVenue, values }) => (
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={
            isEarlierVenue ? (
              <IconTile icon="time-outline" tone="accent" />
            ) : (
              <IconTile icon="location-outline" />
            )
          }
          onPress={() => {
            onSelect(values);
            onClose();
          }}
        />
      )}
      emptyView={
        <Text color="secondary" className="py-8 text-center">
          {EMPTY_MESSAGES[search.status]}
        </Text>
      }
      footer={
        <View className="min-h-6 flex-row items-center justify-between gap-3">
          <Text variant="caption" color="secondary" className="flex-1">
            {position ? 'Nearest towns first · GeoNames' : 'Towns from GeoNames'}
          </Text>
          {!position && permission === 'unknown' && (
            <TextButton label="Near me first" onPress={() => void requestPosition()} />
          )}
        </View>
      }
    />
  );
}
