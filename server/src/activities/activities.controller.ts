import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentMember, type Member } from '../auth/caller.js';
import {
  activityPageSchema,
  activityQuerySchema,
  readReceiptSchema,
  type ActivityQuery,
  type ReadReceipt,
} from './activities.schemas.js';
import { ActivityFeedService } from './activity-feed.service.js';

@Controller('activities')
export class ActivitiesController {
  constructor(private readonly feed: ActivityFeedService) {}

  @Get()
  @ApiOkResponse({ standardSchema: activityPageSchema })
  listActivities(
    @CurrentMember() member: Member,
    @Query({ schema: activityQuerySchema }) query: ActivityQuery,
  ) {
    return this.feed.getPage(member, query);
  }

  @Post('read')
  @HttpCode(204)
  markActivitiesRead(
    @CurrentMember() member: Member,
    @Body({ schema: readReceiptSchema }) { sequence }: ReadReceipt,
  ) {
    return this.feed.markRead(member, sequence);
  }
}
