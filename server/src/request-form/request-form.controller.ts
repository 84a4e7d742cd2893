import { Body, Controller, Post, Put } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { CurrentMember, type Member } from '../auth/caller.js';
import {
  requestFormRecordSchema,
  requestFormSettingsSchema,
  type RequestFormSettings,
} from './request-form.schemas.js';
import { RequestFormService } from './request-form.service.js';

@Controller('request-form')
@Access('owner')
export class RequestFormController {
  constructor(private readonly requestForm: RequestFormService) {}

  @Put()
  @ApiOkResponse({ standardSchema: requestFormRecordSchema })
  updateRequestForm(
    @CurrentMember() owner: Member,
    @Body({ schema: requestFormSettingsSchema }) { active }: RequestFormSettings,
  ) {
    return this.requestForm.setActive(owner, active);
  }

  @Post('link')
  @ApiCreatedResponse({ standardSchema: requestFormRecordSchema })
  replaceRequestFormLink(@CurrentMember() owner: Member) {
    return this.requestForm.replaceLink(owner);
  }
}
