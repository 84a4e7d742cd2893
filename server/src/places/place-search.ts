import type { Place } from './places.schemas.js';

export interface Coordinates {
  lat: number;
  lng: number;
}

export abstract class PlaceSearch {
  /** Returns the best matches: the nearest to `origin` first, or without it the most populous. */
  abstract searchPlaces(query: string, origin?: Coordinates): Promise<Place[]>;
}
