import type { OnModuleInit } from '@nestjs/common';
import { PlaceIndex } from './place-index.js';
import { PlaceList } from './place-list.js';
import type { Coordinates, PlaceSearch } from './place-search.js';
import { splitPlaceWords } from './place-words.js';
import type { Place } from './places.schemas.js';

/** A comma, or a word with a digit such as a house number or a postcode. */
const ADDRESS_SEPARATOR = /,|\w*\d\w*/;
const MAX_ADDRESS_PART_COUNT = 8;
const MAX_TOWN_AND_REGION_WORD_COUNT = 8;

/** Searches the bundled GeoNames list, which is loaded when the application initialises. */
export class BundledPlaceSearch implements PlaceSearch, OnModuleInit {
  private readonly list = new PlaceList();
  private readonly index = new PlaceIndex(this.list);

  onModuleInit(): Promise<void> {
    return this.list.load();
  }

  async searchPlaces(query: string, origin?: Coordinates): Promise<Place[]> {
    // The list holds no streets, so an address is retried without its leading parts.
    const addressParts = query
      .split(ADDRESS_SEPARATOR)
      .map(splitPlaceWords)
      .slice(-MAX_ADDRESS_PART_COUNT);
    for (const startIndex of addressParts.keys()) {
      const places = this.index.findPlaces(addressParts.slice(startIndex).flat(), origin);
      if (places.length > 0) return places;
    }
    // Without a separator, only a following region tells a town from a street's last word.
    const lastWords = addressParts.flat().slice(-MAX_TOWN_AND_REGION_WORD_COUNT);
    for (const startIndex of lastWords.keys()) {
      const places = this.index.findPlacesByNameAndRegion(lastWords.slice(startIndex), origin);
      if (places.length > 0) return places;
    }
    return [];
  }
}
