import { Module } from '@nestjs/common';
import { MusicCatalogueController } from './music-catalogue.controller.js';
import { MusicCatalogueService } from './music-catalogue.service.js';

@Module({ controllers: [MusicCatalogueController], providers: [MusicCatalogueService] })
export class MusicCatalogueModule {}
