import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  Res,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiCreatedResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentMember, type Member } from '../auth/caller.js';
import { idSchema } from '../http/field-schemas.js';
import { createValidationError } from '../http/validation.js';
import { FileStorageService } from '../storage/file-storage.service.js';
import { sendStoredFile } from '../storage/send-stored-file.js';
import {
  attachmentRecordSchema,
  uploadFieldsSchema,
  type UploadFields,
} from './attachments.schemas.js';
import { AttachmentsService } from './attachments.service.js';
import { UploadLimitsInterceptor } from './upload-limits.interceptor.js';
import { UploadsService, type IncomingFile } from './uploads.service.js';

@Controller()
export class AttachmentsController {
  constructor(
    private readonly attachments: AttachmentsService,
    private readonly uploads: UploadsService,
    private readonly storage: FileStorageService,
  ) {}

  @Post('events/:eventId/attachments')
  @UseInterceptors(UploadLimitsInterceptor, FileInterceptor('file'))
  @ApiConsumes('multipart/form-data')
  @ApiCreatedResponse({ standardSchema: attachmentRecordSchema })
  uploadAttachment(
    @CurrentMember() member: Member,
    @Param('eventId', { schema: idSchema }) eventId: string,
    @Body({ schema: uploadFieldsSchema }) fields: UploadFields,
    @UploadedFile() file: IncomingFile | undefined,
  ) {
    if (!file) throw createValidationError([{ path: ['file'], message: 'Choose a file.' }]);
    return this.uploads.createAttachment(member, eventId, fields, file);
  }

  @Get('attachments/:id/content')
  @ApiProduces('application/octet-stream')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async downloadAttachment(
    @CurrentMember() member: Member,
    @Param('id', { schema: idSchema }) id: string,
    @Res() response: Response,
  ) {
    const { storageKey, fileName } = await this.attachments.getAttachment(member.orgId, id);
    await sendStoredFile(response, this.storage.getFilePath(storageKey), fileName);
  }
}
