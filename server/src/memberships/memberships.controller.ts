import { Body, Controller, Delete, HttpCode, Param, Patch } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { CurrentMember, type Member } from '../auth/caller.js';
import { idSchema } from '../http/field-schemas.js';
import { memberUpdateSchema, type MemberUpdate } from './memberships.schemas.js';
import { MembershipsService } from './memberships.service.js';

@Controller('members')
@Access('owner')
export class MembershipsController {
  constructor(private readonly memberships: MembershipsService) {}

  @Patch(':userId')
  @HttpCode(204)
  @ApiNoContentResponse()
  transferOwnership(
    @CurrentMember() owner: Member,
    @Param('userId', { schema: idSchema }) userId: string,
    @Body({ schema: memberUpdateSchema }) _update: MemberUpdate,
  ) {
    return this.memberships.transferOwnership(owner, userId);
  }

  @Delete(':userId')
  @HttpCode(204)
  @ApiNoContentResponse()
  removeMember(
    @CurrentMember() owner: Member,
    @Param('userId', { schema: idSchema }) userId: string,
  ) {
    return this.memberships.removeMember(owner, userId);
  }
}
