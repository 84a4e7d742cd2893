import { Module } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';
import { diskStorage } from 'multer';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { RevisionsModule } from '../revisions/revisions.module.js';
import { FileStorageService } from '../storage/file-storage.service.js';
import { StorageModule } from '../storage/storage.module.js';
import { AttachmentsController } from './attachments.controller.js';
import { MAX_FILE_BYTES } from './attachments.schemas.js';
import { AttachmentsService } from './attachments.service.js';
import { UploadsService } from './uploads.service.js';

function createMulterOptions({ incomingDirectory }: FileStorageService) {
  // `flush` makes the bytes durable before the upload is acknowledged.
  const diskOptions = { destination: incomingDirectory, flush: true };
  return {
    storage: diskStorage(diskOptions),
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 4096 },
  };
}

@Module({
  imports: [
    MulterModule.registerAsync({
      imports: [StorageModule],
      inject: [FileStorageService],
      useFactory: createMulterOptions,
    }),
    MembershipsModule,
    RevisionsModule,
    StorageModule,
  ],
  controllers: [AttachmentsController],
  providers: [AttachmentsService, UploadsService],
  exports: [AttachmentsService],
})
export class AttachmentsModule {}
