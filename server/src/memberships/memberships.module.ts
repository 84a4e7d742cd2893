import { Module } from '@nestjs/common';
import { RevisionsModule } from '../revisions/revisions.module.js';
import { MembershipsService } from './memberships.service.js';

@Module({
  imports: [RevisionsModule],
  providers: [MembershipsService],
  exports: [MembershipsService],
})
export class MembershipsModule {}
