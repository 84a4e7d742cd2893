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

const splitIntoWords = (text: string) => normaliseText(text).split(/[ ,'-]+/);

/** Returns the comma-separated parts of `address` that are not just the town or its region. */
function listStreetParts(address: string, place: Place): string[] {
  const placeWords = splitIntoWords(place.address);
  const isPlaceWord = (word: string) => placeWords.some((placeWord) => placeWord.startsWith(word));
  return address.split(',').filter((part) => !splitIntoWords(part).every(isPlaceWord));
}

/**
 * Returns the address after `place` is chosen. The place list holds only towns, so a street typed
 * in `query` or in the form is kept. An address that has a pin in another town is replaced.
 */
export function createAddressInPlace(
  place: Place,
  query: string,
  currentVenue: Omit<Venue, 'venueName'>,
): string {
  const isQueryAnAddress = query.includes(',') && listStreetParts(query, place).length > 0;
  const address = (isQueryAnAddress ? query : currentVenue.venueAddress).trim();
  const [street, ...otherParts] = listStreetParts(address, place);
  if (street === undefined) return place.address;
  if (normaliseText(address).includes(normaliseText(place.name))) return address;
  if (!isQueryAnAddress && getPin(currentVenue)) return place.address;
  // With several parts, the address names its own village and `place` only sets the pin.
  return otherParts.length > 0 ? address : `${street.trim()}, ${place.address}`;
}

/** Sends the name and the address, because the pin and the address may both be only a town. */
export function createDirectionsUrl({ venueName, venueAddress }: Venue, platform: string): string {
  const isNameInAddress = normaliseText(venueAddress).startsWith(`${normaliseText(venueName)},`);
  const parts = isNameInAddress ? [venueAddress] : [venueName, venueAddress];
  return createMapsUrl(parts.filter(Boolean).join(', '), platform);
}
