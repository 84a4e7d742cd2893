import { Module } from '@nestjs/common';
import { RequestsService } from './requests.service.js';

@Module({ providers: [RequestsService], exports: [RequestsService] })
export class RequestsModule {}
