import { Controller, Get, Header, StreamableFile } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { CurrentMember, type Member } from '../auth/caller.js';
import { ExportsService } from './exports.service.js';

const WORKBOOK_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

@Controller('exports')
export class ExportsController {
  constructor(private readonly exports: ExportsService) {}

  @Get('workbook')
  @Access('owner')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    content: { [WORKBOOK_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } } },
  })
  async exportWorkbook(@CurrentMember() { orgId }: Member) {
    return new StreamableFile(await this.exports.exportWorkbook(orgId), {
      type: WORKBOOK_MEDIA_TYPE,
      disposition: 'attachment; filename="Cuebook.xlsx"',
    });
  }
}
