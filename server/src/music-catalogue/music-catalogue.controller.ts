import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import {
  catalogueTrackSchema,
  musicSearchQuerySchema,
  type MusicSearchQuery,
} from './music-catalogue.schemas.js';
import { MusicCatalogueService } from './music-catalogue.service.js';

@Controller('music')
export class MusicCatalogueController {
  constructor(private readonly catalogue: MusicCatalogueService) {}

  @Get('search')
  @ApiOkResponse({ standardSchema: z.array(catalogueTrackSchema) })
  searchMusic(@Query({ schema: musicSearchQuerySchema }) { q }: MusicSearchQuery) {
    return this.catalogue.searchTracks(q);
  }
}
