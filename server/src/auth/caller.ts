import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import type { Role } from '../memberships/memberships.table.js';

export interface Caller {
  sessionId: string;
  userId: string;
  membership: { id: string; orgId: string; role: Role } | null;
}

export interface Member {
  userId: string;
  orgId: string;
}

export interface AuthenticatedRequest extends Request {
  caller?: Caller;
}

function getCaller(context: ExecutionContext): Caller {
  const { caller } = context.switchToHttp().getRequest<AuthenticatedRequest>();
  if (!caller) throw new Error('request.caller is undefined on a route with access level public');
  return caller;
}

export const CurrentCaller = createParamDecorator((_data, context) => getCaller(context));

export const CurrentMember = createParamDecorator((_data, context): Member => {
  const { userId, membership } = getCaller(context);
  if (!membership) throw new Error('CurrentMember requires the access level member or owner');
  return { userId, orgId: membership.orgId };
});
