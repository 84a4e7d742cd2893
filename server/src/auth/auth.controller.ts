import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { RateLimited } from '../rate-limits/rate-limited.decorator.js';
import { Access } from './access.decorator.js';
import {
  sessionSchema,
  signInSchema,
  signUpSchema,
  type SignInRequest,
  type SignUpRequest,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { CurrentCaller, type Caller } from './caller.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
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
    return this.sessions.deleteSession(caller.sessionId);
  }
}
