import { ApiError } from '../http/api-error.js';
import type { Role } from '../memberships/memberships.table.js';

export function createOrganisationRequiredError(): ApiError {
  return new ApiError({
    statusCode: 403,
    code: 'ORGANISATION_REQUIRED',
    message: 'Create or join an organisation first.',
    details: 'The caller has no membership',
  });
}

export function createOwnerRequiredError(role: Role): ApiError {
  return new ApiError({
    statusCode: 403,
    code: 'OWNER_REQUIRED',
    message: 'Only the Owner can do that.',
    details: `Expected role owner, received ${role}`,
  });
}
