import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { ActivitiesController } from './activities.controller.js';
import { ActivityFeedService } from './activity-feed.service.js';

/** Separate from ActivitiesModule, which every write depends on and which must stay a leaf. */
@Module({
  imports: [MembershipsModule],
  controllers: [ActivitiesController],
  providers: [ActivityFeedService],
})
export class ActivityFeedModule {}
