import { Controller, Get, HttpException } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { liveMessageSchema } from './live.schemas.js';

/** Describes the WebSocket in the OpenAPI file. An upgrade request goes to `LiveGateway` instead. */
@Controller('live')
export class LiveController {
  @Get()
  @ApiResponse({
    status: 101,
    description: 'A WebSocket of these messages. Offer the subprotocols `bearer` and the token.',
    standardSchema: liveMessageSchema,
  })
  openLiveSocket(): never {
    throw new HttpException('GET /live requires the header Upgrade: websocket', 426);
  }
}
