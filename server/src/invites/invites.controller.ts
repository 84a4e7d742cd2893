import { Body, Controller, Delete, Get, HttpCode, Param, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { CurrentCaller, CurrentMember, type Caller, type Member } from '../auth/caller.js';
import { idSchema } from '../http/field-schemas.js';
import { RateLimited } from '../rate-limits/rate-limited.decorator.js';
import { userSchema } from '../users/users.schemas.js';
import { UsersService } from '../users/users.service.js';
import { inviteAcceptanceSchema, inviteSchema, type InviteAcceptance } from './invites.schemas.js';
import { InvitesService } from './invites.service.js';

@Controller('invites')
export class InvitesController {
  constructor(
    private readonly invites: InvitesService,
    private readonly users: UsersService,
  ) {}

  @Get()
  @Access('owner')
  @ApiOkResponse({ standardSchema: inviteSchema.array() })
  listInvites(@CurrentMember() member: Member) {
    return this.invites.listUsableInvites(member.orgId);
  }

  @Post()
  @Access('owner')
  @ApiCreatedResponse({ standardSchema: inviteSchema })
  createInvite(@CurrentMember() member: Member) {
    return this.invites.createInvite(member.orgId);
  }

  @Delete(':id')
  @Access('owner')
  @HttpCode(204)
  @ApiNoContentResponse()
  revokeInvite(@CurrentMember() member: Member, @Param('id', { schema: idSchema }) id: string) {
    return this.invites.revokeInvite(member.orgId, id);
  }

  @Post('accept')
  @Access('user')
  @RateLimited()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: userSchema })
  async acceptInvite(
    @CurrentCaller() caller: Caller,
    @Body({ schema: inviteAcceptanceSchema }) { code }: InviteAcceptance,
  ) {
    await this.invites.acceptInvite(caller.userId, code);
    return this.users.getUser(caller.userId);
  }
}
