import { Module } from '@nestjs/common';
import { RevisionsModule } from '../revisions/revisions.module.js';
import { RequestFormPageController } from './request-form-page.controller.js';
import { RequestFormController } from './request-form.controller.js';
import { RequestFormService } from './request-form.service.js';
import { SubmissionsService } from './submissions.service.js';

@Module({
  imports: [RevisionsModule],
  controllers: [RequestFormController, RequestFormPageController],
  providers: [RequestFormService, SubmissionsService],
  exports: [RequestFormService],
})
export class RequestFormModule {}
