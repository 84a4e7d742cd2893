import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentCaller, CurrentMember, type Caller, type Member } from '../auth/caller.js';
import {
  deviceRegistrationSchema,
  missedNotificationQuerySchema,
  missedNotificationSchema,
  type DeviceRegistration,
  type MissedNotificationQuery,
} from './notifications.schemas.js';
import { NotificationsService } from './notifications.service.js';
import { PushGateway } from './push-gateway.js';

@Controller()
export class NotificationsController {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly pushGateway: PushGateway,
  ) {}

  @Post('device-tokens')
  @HttpCode(204)
  @ApiNoContentResponse()
  registerDevice(
    @CurrentCaller() { userId, sessionId }: Caller,
    @Body({ schema: deviceRegistrationSchema }) registration: DeviceRegistration,
  ) {
    return this.pushGateway.register({ ...registration, userId, sessionId });
  }

  @Get('notifications/missed')
  @ApiOkResponse({ standardSchema: missedNotificationSchema })
  async getMissedNotification(
    @CurrentMember() member: Member,
    @Query({ schema: missedNotificationQuerySchema }) { afterSequence }: MissedNotificationQuery,
  ) {
    return { payload: await this.notifications.findMissedPayload(member, afterSequence) };
  }
}
