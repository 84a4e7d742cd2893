import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { RateLimited } from '../rate-limits/rate-limited.decorator.js';
import { Access } from './access.decorator.js';
import {
  passwordChangeSchema,
  passwordConfirmationSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  type PasswordChange,
  type PasswordConfirmation,
  type SignInRequest,
  type SignUpRequest,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { CurrentCaller, type Caller } from './caller.js';
import { PasswordsService } from './passwords.service.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('sign-up')
  @Access('public')
  @RateLimited()
  @ApiCreatedResponse({ standardSchema: sessionSchema })
  signUp(@Body({ schema: signUpSchema }) request: SignUpRequest) {
    return this.auth.signUp(request);
  }

  @Post('sign-in')
  @Access('public')
  @RateLimited()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: sessionSchema })
  signIn(@Body({ schema: signInSchema }) request: SignInRequest) {
    return this.auth.signIn(request);
  }

  @Post('sign-out')
  @Access('user')
  @HttpCode(204)
  @ApiNoContentResponse()
  signOut(@CurrentCaller() caller: Caller) {
    return this.sessions.deleteSession(caller);
  }

  @Post('verify-password')
  @Access('user')
  @RateLimited()
  @HttpCode(204)
  @ApiNoContentResponse()
  verifyPassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordConfirmationSchema }) { password }: PasswordConfirmation,
  ) {
    return this.passwords.assertPassword(caller.userId, password);
  }

  @Post('change-password')
  @Access('user')
  @RateLimited()
  @HttpCode(204)
  @ApiNoContentResponse()
  changePassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordChangeSchema }) change: PasswordChange,
  ) {
    return this.passwords.changePassword(caller, change);
  }
}
