import type { OnModuleInit } from '@nestjs/common';
import { PlaceIndex } from './place-index.js';
import { readPlaceRows } from './place-list.js';
import type { Coordinates, PlaceSearch } from './place-search.js';
import type { Place } from './places.schemas.js';

/** Searches the bundled GeoNames list, which is loaded when the application initialises. */
export class BundledPlaceSearch implements PlaceSearch, OnModuleInit {
  private readonly index = new PlaceIndex();

  async onModuleInit(): Promise<void> {
    for await (const row of readPlaceRows()) this.index.addRow(row);
  }

  async searchPlaces(query: string, origin?: Coordinates): Promise<Place[]> {
    // The list holds no streets, so an address is retried without its leading parts.
    const addressParts = query.split(',');
    for (const startIndex of addressParts.keys()) {
      const places = this.index.findPlaces(addressParts.slice(startIndex).join(' '), origin);
      if (places.length > 0) return places;
    }
    return [];
  }
}
