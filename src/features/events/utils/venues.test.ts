import { createTestEvent, createTestState } from '@test/factories';
import { createAddressInPlace, createDirectionsUrl, selectEarlierVenues } from './venues';

describe('selectEarlierVenues', () => {
  it('lists a venue once, with the pin of its latest event', () => {
    const state = createTestState({
      event: [
        createTestEvent({
          date: '2026-05-01',
          venueName: 'The Orangery',
          venueLat: 1,
          venueLng: 1,
        }),
        createTestEvent({
          date: '2027-05-01',
          venueName: 'the orangery',
          venueLat: 2,
          venueLng: 2,
        }),
        createTestEvent({ date: '2027-06-01', venueName: '' }),
      ],
    });

    expect(selectEarlierVenues(state)).toMatchObject([{ venue: { venueLat: 2 } }]);
  });
});

describe('createAddressInPlace', () => {
  const lyon = { name: 'Lyon', address: 'Lyon, France' };

  it.each([
    ['a town name', 'lyon', '', 'Lyon, France'],
    ['a town and the start of its region', 'lyon fr', '', 'Lyon, France'],
    ['a street address in the query', '14 rue du Parc, Lyon', '', '14 rue du Parc, Lyon'],
    ['a street and the start of a town', '14 rue du Parc, ly', '', '14 rue du Parc, Lyon, France'],
    ['a street address in the form', 'lyo', '14 rue du Parc, Lyon', '14 rue du Parc, Lyon'],
    [
      'a street without a town in the form',
      'lyon',
      '14 rue du Parc',
      '14 rue du Parc, Lyon, France',
    ],
    [
      "a nearby village's address in the form",
      'lyon',
      'Le Bourg, Poleymieux',
      'Le Bourg, Poleymieux',
    ],
  ])('handles %s', (_description, query, venueAddress, expected) => {
    const venue = { venueAddress, venueLat: null, venueLng: null };

    expect(createAddressInPlace(lyon, query, venue)).toBe(expected);
  });

  it('replaces an address that has a pin in another town', () => {
    const venue = { venueAddress: '1 rue de Rivoli, Paris', venueLat: 48.85, venueLng: 2.35 };

    expect(createAddressInPlace(lyon, 'lyon', venue)).toBe('Lyon, France');
  });
});

describe('createDirectionsUrl', () => {
  it('encodes the street address for Apple Maps', () => {
    const venue = { venueName: '', venueAddress: '1 Dock & Quay #2' };

    expect(createDirectionsUrl(venue, 'ios')).toBe(
      'https://maps.apple.com/?daddr=1%20Dock%20%26%20Quay%20%232',
    );
  });

  it.each([
    ['a town', 'Lyon', 'Hall, Lyon'],
    ['a town with a postcode', '69006 Lyon', 'Hall, 69006 Lyon'],
    ['a street address', '14 rue du Parc, Lyon', 'Hall, 14 rue du Parc, Lyon'],
    ['an address that starts with it', 'Hall, Lyon', 'Hall, Lyon'],
    ['no address', '', 'Hall'],
  ])("sends the venue's name once with %s", (_description, venueAddress, expected) => {
    const url = createDirectionsUrl({ venueName: 'Hall', venueAddress }, 'android');

    expect(url).toBe(`geo:0,0?q=${encodeURIComponent(expected)}`);
  });
});
