import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { LiveController } from './live.controller.js';
import { LiveGateway } from './live.gateway.js';
import { SignalListener } from './signal-listener.js';

@Module({
  imports: [AuthModule],
  controllers: [LiveController],
  providers: [LiveGateway, SignalListener],
})
export class LiveModule {}
