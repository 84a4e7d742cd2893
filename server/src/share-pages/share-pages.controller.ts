import { Controller, Delete, HttpCode, Param, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse } from '@nestjs/swagger';
import { CurrentMember, type Member } from '../auth/caller.js';
import { idSchema } from '../http/field-schemas.js';
import { shareCredentialsSchema } from './share-pages.schemas.js';
import { SharePagesService } from './share-pages.service.js';

@Controller('events/:eventId/share-page')
export class SharePagesController {
  constructor(private readonly sharePages: SharePagesService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: shareCredentialsSchema })
  createSharePage(
    @CurrentMember() member: Member,
    @Param('eventId', { schema: idSchema }) eventId: string,
  ) {
    return this.sharePages.createSharePage(member, eventId);
  }

  @Post('pin')
  @ApiCreatedResponse({ standardSchema: shareCredentialsSchema })
  regenerateSharePin(
    @CurrentMember() member: Member,
    @Param('eventId', { schema: idSchema }) eventId: string,
  ) {
    return this.sharePages.regeneratePin(member, eventId);
  }

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse()
  revokeSharePage(
    @CurrentMember() member: Member,
    @Param('eventId', { schema: idSchema }) eventId: string,
  ) {
    return this.sharePages.revokeSharePage(member, eventId);
  }
}
