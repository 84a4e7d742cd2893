import { Controller, Delete, Get, HttpCode, Param, Post, Res } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiExcludeEndpoint,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import type { Response } from 'express';
import { Access } from '../auth/access.decorator.js';
import { CurrentMember, type Member } from '../auth/caller.js';
import { calendarFeedLinkSchema, calendarFeedStatusSchema } from './calendar-feeds.schemas.js';
import { CalendarFeedsService } from './calendar-feeds.service.js';

@Controller()
export class CalendarFeedsController {
  constructor(private readonly feeds: CalendarFeedsService) {}

  @Get('me/calendar-feed')
  @ApiOkResponse({ standardSchema: calendarFeedStatusSchema })
  getCalendarFeedStatus(@CurrentMember() { userId }: Member) {
    return this.feeds.getFeedStatus(userId);
  }

  @Post('me/calendar-feed')
  @ApiCreatedResponse({ standardSchema: calendarFeedLinkSchema })
  createCalendarFeed(@CurrentMember() { userId }: Member) {
    return this.feeds.createFeed(userId);
  }

  @Delete('me/calendar-feed')
  @HttpCode(204)
  @ApiNoContentResponse()
  revokeCalendarFeed(@CurrentMember() { userId }: Member) {
    return this.feeds.revokeFeed(userId);
  }

  @Get('calendar/:token.ics')
  @Access('public')
  @ApiExcludeEndpoint()
  async downloadCalendarFeed(@Param('token') token: string, @Res() response: Response) {
    const calendar = await this.feeds.renderFeed(token);
    response
      .type('text/calendar')
      .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
      .send(calendar);
  }
}
