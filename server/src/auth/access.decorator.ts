import { Reflector } from '@nestjs/core';

/**
 * Who may call a route. A route without the decorator has the level `member`.
 * - `public`: anyone, without a token
 * - `user`: a signed-in user, with or without an organisation
 * - `member`: a member of an organisation
 * - `owner`: the Owner of an organisation
 */
export type AccessLevel = 'public' | 'user' | 'member' | 'owner';

export const Access = Reflector.createDecorator<AccessLevel>();
