import { Body, Controller, Delete, HttpCode } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { passwordConfirmationSchema, type PasswordConfirmation } from '../auth/auth.schemas.js';
import { CurrentCaller, type Caller } from '../auth/caller.js';
import { RateLimited } from '../rate-limits/rate-limited.decorator.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly accountDeletion: AccountDeletionService) {}

  @Delete()
  @Access('user')
  @RateLimited()
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteAccount(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordConfirmationSchema }) { password }: PasswordConfirmation,
  ) {
    return this.accountDeletion.deleteAccount(caller, password);
  }
}
