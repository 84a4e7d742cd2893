import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { CurrentCaller, type Caller } from '../auth/caller.js';
import { profileUpdateSchema, userSchema, type ProfileUpdate } from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('me')
@Access('user')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @ApiOkResponse({ standardSchema: userSchema })
  getProfile(@CurrentCaller() caller: Caller) {
    return this.users.getUser(caller.userId);
  }

  @Patch()
  @ApiOkResponse({ standardSchema: userSchema })
  updateProfile(
    @CurrentCaller() caller: Caller,
    @Body({ schema: profileUpdateSchema }) profile: ProfileUpdate,
  ) {
    return this.users.updateProfile(caller, profile);
  }
}
