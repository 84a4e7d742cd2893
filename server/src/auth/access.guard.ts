import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../http/api-error.js';
import { Access, type AccessLevel } from './access.decorator.js';
import type { AuthenticatedRequest, Caller } from './caller.js';
import { SessionsService } from './sessions.service.js';

function assertAccessLevel({ membership }: Caller, accessLevel: AccessLevel): void {
  if (accessLevel === 'user') return;
  if (!membership) {
    throw new ApiError({
      statusCode: 403,
      code: 'ORGANISATION_REQUIRED',
      message: 'Create or join an organisation first.',
      details: 'The caller has no membership',
    });
  }
  if (accessLevel === 'owner' && membership.role !== 'owner') {
    throw new ApiError({
      statusCode: 403,
      code: 'OWNER_REQUIRED',
      message: 'Only the Owner can do that.',
      details: `Expected role owner, received ${membership.role}`,
    });
  }
}

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const accessLevel =
      this.reflector.getAllAndOverride(Access, [context.getHandler(), context.getClass()]) ??
      'member';
    if (accessLevel === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    request.caller = await this.sessions.authenticate(request.headers.authorization);
    assertAccessLevel(request.caller, accessLevel);
    return true;
  }
}
