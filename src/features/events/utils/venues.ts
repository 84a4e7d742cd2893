import { createSelector } from '@reduxjs/toolkit';
import { selectEventsInDateOrder } from '@/domain/event-selectors';
import type { EventRecord, Place } from '@/services/api/generated';
import type { Coordinates } from '@/services/device/location';
import { createMapsUrl } from '@/utils/contact-urls';
import { createSearchText, normaliseText } from '@/utils/search';

export type Venue = Pick<EventRecord, 'venueName' | 'venueAddress' | 'venueLat' | 'venueLng'>;

export interface EarlierVenue {
  venue: Venue;
  searchText: string;
}

/** Each distinct venue, as its latest event has it, latest first. */
export const selectEarlierVenues = createSelector(
  [selectEventsInDateOrder],
  (events): EarlierVenue[] => {
    const venuesByText = new Map<string, Venue>();
    for (const { venueName, venueAddress, venueLat, venueLng } of [...events].reverse()) {
      const text = `${venueName} ${venueAddress}`.trim().toLowerCase();
      if (text !== '' && !venuesByText.has(text))
        venuesByText.set(text, { venueName, venueAddress, venueLat, venueLng });
    }
    return [...venuesByText].map(([text, venue]) => ({
      venue,
      searchText: createSearchText([text]),
    }));
  },
);

export function getPin({
  venueLat: lat,
  venueLng: lng,
}: Pick<Venue, 'venueLat' | 'venueLng'>): Coordinates | undefined {
  return lat === null || lng === null ? undefined : { lat, lng };
}

/** The place list knows only towns, so a street address that the user typed is kept. */
export function createAddressInPlace(place: Place, query: string, currentAddress: string): string {
  const townName = normaliseText(place.name);
  const typedAddress = [query, currentAddress].find((text) => {
    const normalisedText = normaliseText(text);
    return (
      normalisedText.includes(townName) && !normaliseText(place.address).startsWith(normalisedText)
    );
  });
  return typedAddress?.trim() ?? place.address;
}

/** Sends the full address, because the pin may be only the town's centre. */
export function createDirectionsUrl({ venueName, venueAddress }: Venue, platform: string): string {
  const hasStreetNumber = /\d/.test(venueAddress);
  const destination = hasStreetNumber
    ? venueAddress
    : [venueName, venueAddress].filter(Boolean).join(', ');
  return createMapsUrl(destination, platform);
}
