import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { RateLimited } from '../rate-limits/rate-limited.decorator.js';
import {
  passwordResetConfirmationSchema,
  passwordResetRequestSchema,
  type PasswordResetConfirmation,
  type PasswordResetRequest,
} from './password-reset.schemas.js';
import { PasswordResetService } from './password-reset.service.js';

@Controller('auth/password-reset')
@Access('public')
@RateLimited()
export class PasswordResetController {
  constructor(private readonly passwordReset: PasswordResetService) {}

  @Post('request')
  @HttpCode(204)
  @ApiNoContentResponse()
  requestPasswordReset(
    @Body({ schema: passwordResetRequestSchema }) { email }: PasswordResetRequest,
  ) {
    return this.passwordReset.requestReset(email);
  }

  @Post('confirm')
  @HttpCode(204)
  @ApiNoContentResponse()
  confirmPasswordReset(
    @Body({ schema: passwordResetConfirmationSchema })
    { token, password }: PasswordResetConfirmation,
  ) {
    return this.passwordReset.confirmReset(token, password);
  }
}
