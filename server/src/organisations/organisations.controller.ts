import { Body, Controller, Delete, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { passwordConfirmationSchema, type PasswordConfirmation } from '../auth/auth.schemas.js';
import { CurrentCaller, CurrentMember, type Caller, type Member } from '../auth/caller.js';
import { RateLimited } from '../rate-limits/rate-limited.decorator.js';
import {
  organisationDetailsSchema,
  organisationRecordSchema,
  organisationUpdateSchema,
  type OrganisationDetails,
  type OrganisationUpdate,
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

  @Patch('current')
  @Access('owner')
  @ApiOkResponse({ standardSchema: organisationRecordSchema })
  updateOrganisation(
    @CurrentMember() owner: Member,
    @Body({ schema: organisationUpdateSchema }) update: OrganisationUpdate,
  ) {
    return this.organisations.updateOrganisation(owner, update);
  }

  @Delete('current')
  @Access('owner')
  @RateLimited()
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteOrganisation(
    @CurrentMember() owner: Member,
    @Body({ schema: passwordConfirmationSchema }) { password }: PasswordConfirmation,
  ) {
    return this.organisations.deleteOrganisation(owner, password);
  }
}
