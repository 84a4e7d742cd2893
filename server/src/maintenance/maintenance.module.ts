import { Module } from '@nestjs/common';
import { ExpiredRowsService } from './expired-rows.service.js';

@Module({ providers: [ExpiredRowsService] })
export class MaintenanceModule {}
