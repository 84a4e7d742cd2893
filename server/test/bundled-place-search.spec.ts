import { BundledPlaceSearch } from '../src/places/bundled-place-search.js';

const LYON = { lat: 45.76, lng: 4.83 };
const LONDON = { lat: 51.51, lng: -0.13 };
const DALLAS = { lat: 32.78, lng: -96.8 };

const placeSearch = new BundledPlaceSearch();

beforeAll(() => placeSearch.onModuleInit());

async function searchAddresses(query, origin?) {
  const places = await placeSearch.searchPlaces(query, origin);
  return places.map((place) => place.address);
}

describe('BundledPlaceSearch', () => {
  it('returns a place with its address and coordinates', async () => {
    const [place] = await placeSearch.searchPlaces('lyon');

    expect(place).toEqual({
      id: '2996944',
      name: 'Lyon',
      address: 'Lyon, France',
      lat: expect.closeTo(45.75, 1),
      lng: expect.closeTo(4.85, 1),
    });
  });

  it('ranks by population without an origin', async () => {
    const addresses = await searchAddresses('paris');

    expect(addresses.slice(0, 2)).toEqual(['Paris, France', 'Paris, TX, United States']);
  });

  it('ranks by distance from the origin', async () => {
    const [address] = await searchAddresses('paris', DALLAS);

    expect(address).toBe('Paris, TX, United States');
  });

  it('ranks a name typed in full before nearer places that contain it', async () => {
    const [address] = await searchAddresses('paris', LYON);

    expect(address).toBe('Paris, France');
  });

  it.each([
    ['Paris France', 'Paris, France'],
    ['Paris, France', 'Paris, France'],
    ['München Germany', 'Munich, Germany'],
    ['Cologne, Germany', 'Köln, Germany'],
    ['Roma Italy', 'Rome, Italy'],
  ])('ranks the town of "%s" before nearer partial matches', async (query, expectedAddress) => {
    const [address] = await searchAddresses(query, LONDON);

    expect(address).toBe(expectedAddress);
  });

  it.each([
    ['a prefix', 'marse', 'Marseille, France'],
    ['a later word of the name', 'sorgue', "L'Isle-sur-la-Sorgue, France"],
    ['a name without its accents', 'BESANCON', 'Besançon, France'],
    ['an ASCII spelling', 'lodz', 'Łódź, Poland'],
    ['an abbreviation', 'st etienne', 'Saint-Étienne, France'],
    ['the full form of an abbreviation', 'saint albans', 'St Albans, United Kingdom'],
    ["a city's name in another language", 'München', 'Munich, Germany'],
    ['a name and its region', 'springfield, il', 'Springfield, IL, United States'],
    ['a full address', '14 rue du Parc, 69006 Lyon, France', 'Lyon, France'],
    ['an address with only a postcode as separator', '14 rue du Parc 69006 Lyon', 'Lyon, France'],
    ['an address without separators', 'The Orangery Bath UK', 'Bath, United Kingdom'],
    ['an address with a UK postcode', '10 High St, Oxford OX1 4AP', 'Oxford, United Kingdom'],
    ['an address that ends in UK', '10 High St, Oxford, UK', 'Oxford, United Kingdom'],
    [
      'an address that ends in USA',
      '1 Main St, Austin, TX 78701, USA',
      'Austin, TX, United States',
    ],
  ])('finds a place from %s', async (_description, query, expectedAddress) => {
    expect((await searchAddresses(query)).slice(0, 3)).toContain(expectedAddress);
  });

  it('returns at most 8 places', async () => {
    expect(await searchAddresses('sa', LYON)).toHaveLength(8);
  });

  it.each(['', '%', '12', 'zzqqxx', '14 rue Victor Hugo'])(
    'returns nothing for "%s"',
    async (query) => {
      expect(await searchAddresses(query)).toEqual([]);
    },
  );
});
