import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { RevisionsModule } from '../revisions/revisions.module.js';
import { MembershipLifecycle } from './membership-lifecycle.js';
import { MembershipsController } from './memberships.controller.js';
import { MembershipsService } from './memberships.service.js';

@Module({
  imports: [AuthModule, RevisionsModule],
  controllers: [MembershipsController],
  providers: [MembershipLifecycle, MembershipsService],
  exports: [MembershipLifecycle, MembershipsService],
})
export class MembershipsModule {}
