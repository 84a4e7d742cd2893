import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { RevisionsModule } from '../revisions/revisions.module.js';
import { DashboardLayoutsService } from './dashboard-layouts.service.js';

@Module({
  imports: [MembershipsModule, RevisionsModule],
  providers: [DashboardLayoutsService],
  exports: [DashboardLayoutsService],
})
export class DashboardLayoutsModule {}
