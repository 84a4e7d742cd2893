/** A `PlaceSearch` that records its calls and returns the `places` that a test sets. */
export function createFakePlaceSearch() {
  const fake = {
    places: [],
    calls: [],
    searchPlaces: async (query, origin) => {
      fake.calls.push({ query, origin });
      return fake.places;
    },
  };
  return fake;
}
