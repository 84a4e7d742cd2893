import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { CurrentCaller, type Caller } from '../auth/caller.js';
import {
  organisationDetailsSchema,
  organisationRecordSchema,
  type OrganisationDetails,
} from './organisations.schemas.js';
import { OrganisationsService } from './organisations.service.js';

@Controller('organisations')
export class OrganisationsController {
  constructor(private readonly organisations: OrganisationsService) {}

  @Post()
  @Access('user')
  @ApiCreatedResponse({ standardSchema: organisationRecordSchema })
  createOrganisation(
    @CurrentCaller() caller: Caller,
    @Body({ schema: organisationDetailsSchema }) details: OrganisationDetails,
  ) {
    return this.organisations.createOrganisation(caller.userId, details);
  }
}
