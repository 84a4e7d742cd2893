import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import cookieParser from 'cookie-parser';
import { RevisionsModule } from '../revisions/revisions.module.js';
import { StorageModule } from '../storage/storage.module.js';
import { ShareAccessService } from './share-access.service.js';
import { ShareContentService } from './share-content.service.js';
import { SharePagesController } from './share-pages.controller.js';
import { SharePagesService } from './share-pages.service.js';
import { ShareVisitorController } from './share-visitor.controller.js';

@Module({
  imports: [RevisionsModule, StorageModule],
  controllers: [SharePagesController, ShareVisitorController],
  providers: [ShareAccessService, ShareContentService, SharePagesService],
  exports: [SharePagesService],
})
export class SharePagesModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(cookieParser()).forRoutes(ShareVisitorController);
  }
}
