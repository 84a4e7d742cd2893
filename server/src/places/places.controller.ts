import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { PlaceSearch } from './place-search.js';
import { placeQuerySchema, placeSchema, type PlaceQuery } from './places.schemas.js';

@Controller('places')
export class PlacesController {
  constructor(private readonly placeSearch: PlaceSearch) {}

  @Get('search')
  @ApiOkResponse({ standardSchema: placeSchema.array() })
  searchPlaces(@Query({ schema: placeQuerySchema }) { q, lat, lng }: PlaceQuery) {
    const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
    return this.placeSearch.searchPlaces(q, origin);
  }
}
