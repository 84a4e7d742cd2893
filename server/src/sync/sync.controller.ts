import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentMember, type Member } from '../auth/caller.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  type PullQuery,
  type PushRequest,
} from './sync.schemas.js';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly pushService: PushService,
    private readonly pullService: PullService,
  ) {}

  @Post('push')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  async pushMutations(
    @CurrentMember() member: Member,
    @Body({ schema: pushRequestSchema }) request: PushRequest,
  ) {
    return { results: await this.pushService.pushMutations(member, request) };
  }

  @Get('pull')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  pullChanges(
    @CurrentMember() member: Member,
    @Query({ schema: pullQuerySchema }) { cursor }: PullQuery,
  ) {
    return this.pullService.pullChanges(member, cursor);
  }
}
