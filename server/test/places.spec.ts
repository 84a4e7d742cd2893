import { createFakePlaceSearch } from './support/fake-place-search.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const placeSearch = createFakePlaceSearch();
const server = useTestServer(() => ({ placeSearch }));
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

describe('GET /places/search', () => {
  it('returns the places that the search finds', async () => {
    const lyon = { id: '1', name: 'Lyon', address: 'Lyon, France', lat: 45.75, lng: 4.85 };
    placeSearch.places = [lyon];

    await owner.http.get('/places/search?q=lyo').expect(200, [lyon]);
  });

  it("passes the caller's position to the search", async () => {
    await owner.http.get('/places/search?q=lyo&lat=0&lng=-4.5').expect(200);

    expect(placeSearch.calls.at(-1)).toEqual({ query: 'lyo', origin: { lat: 0, lng: -4.5 } });
  });

  it.each([
    ['no query', {}, 'q'],
    ['a query over 200 characters', { q: 'a'.repeat(201) }, 'q'],
    ['a latitude without a longitude', { q: 'lyo', lat: 45 }, 'lng'],
    ['a latitude out of range', { q: 'lyo', lat: 91, lng: 0 }, 'lat'],
    ['a longitude that is not a number', { q: 'lyo', lat: 45, lng: 'east' }, 'lng'],
  ])('refuses %s, naming the parameter', async (_description, query, parameterName) => {
    const response = await owner.http.get('/places/search').query(query).expect(400);

    expect(response.body.details).toContain(parameterName);
  });

  it('treats empty coordinates as no position', async () => {
    await owner.http.get('/places/search?q=lyo&lat=&lng=').expect(200);

    expect(placeSearch.calls.at(-1)).toEqual({ query: 'lyo', origin: undefined });
  });
});
