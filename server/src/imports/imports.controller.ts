import { Body, Controller, HttpCode, Post, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes, ApiOkResponse, type SchemaObject } from '@nestjs/swagger';
import { z } from 'zod';
import { CurrentMember, type Member } from '../auth/caller.js';
import { createValidationError, parseInput } from '../http/validation.js';
import { MAX_FILE_BYTES } from './import-limits.js';
import { importPreviewSchema, previewFormSchema, previewRequestSchema } from './imports.schemas.js';
import { ImportsService } from './imports.service.js';

const MAX_FORM_FIELD_COUNT = 10;

@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post('preview')
  @HttpCode(200)
  @UseInterceptors(
    FileInterceptor('file', { limits: { fileSize: MAX_FILE_BYTES, fields: MAX_FORM_FIELD_COUNT } }),
  )
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: z.toJSONSchema(previewFormSchema, {
      io: 'input',
      target: 'openapi-3.0',
    }) as SchemaObject,
  })
  @ApiOkResponse({ standardSchema: importPreviewSchema })
  previewImport(
    @CurrentMember() member: Member,
    @Body() body: unknown,
    @UploadedFile() file: { buffer: Buffer } | undefined,
  ) {
    if (!file) throw createValidationError([{ path: ['file'], message: 'Choose a file.' }]);
    const request = parseInput(previewRequestSchema, body);
    return this.imports.previewImport(member.orgId, file.buffer, request);
  }
}
