import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { createOrganisationRequiredError, createOwnerRequiredError } from './access-errors.js';
import { Access, type AccessLevel } from './access.decorator.js';
import type { AuthenticatedRequest, Caller } from './caller.js';
import { SessionsService } from './sessions.service.js';

function assertAccessLevel({ membership }: Caller, accessLevel: AccessLevel): void {
  if (accessLevel === 'user') return;
  if (!membership) throw createOrganisationRequiredError();
  if (accessLevel === 'owner' && membership.role !== 'owner') {
    throw createOwnerRequiredError(membership.role);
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
