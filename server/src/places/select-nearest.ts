import type { Coordinates } from './place-search.js';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine of the central angle, which increases with the great-circle distance. */
function calculateHaversine(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return latSine ** 2 + latCosines * lngSine ** 2;
}

/** Keeps a short sorted list, since a prefix such as `sa` matches over 20,000 places. */
export function selectNearest<Item extends Coordinates>(
  places: Item[],
  origin: Coordinates,
  maxCount: number,
): Item[] {
  const nearest: { place: Item; distance: number }[] = [];
  for (const place of places) {
    const distance = calculateHaversine(origin, place);
    if (distance >= (nearest[maxCount - 1]?.distance ?? Infinity)) continue;
    nearest.push({ place, distance });
    nearest.sort((first, second) => first.distance - second.distance).splice(maxCount);
  }
  return nearest.map(({ place }) => place);
}
