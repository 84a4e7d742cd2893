import { Module } from '@nestjs/common';
import { ActivitiesModule } from '../activities/activities.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { RevisionsService } from './revisions.service.js';
import { WriteTransactionService } from './write-transaction.service.js';

@Module({
  imports: [ActivitiesModule, NotificationsModule],
  providers: [RevisionsService, WriteTransactionService],
  exports: [RevisionsService, WriteTransactionService],
})
export class RevisionsModule {}
