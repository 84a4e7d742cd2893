import { ApiError } from '../http/api-error.js';
import type { Reference } from '../revisions/synced-entity.js';
import type { Mutation } from './sync.schemas.js';

export function createOperationNotAllowedError({ entityType, operation }: Mutation): ApiError {
  return new ApiError({
    statusCode: 403,
    code: 'OPERATION_NOT_ALLOWED',
    message: "That can't be changed this way.",
    details: `operation ${operation} is not allowed for entityType ${entityType}`,
  });
}

export function createIdInUseError({ entityId }: Mutation): ApiError {
  return new ApiError({
    statusCode: 409,
    code: 'ID_IN_USE',
    message: 'This was already created.',
    details: `entityId ${entityId} belongs to an existing or deleted record`,
  });
}

export function createRecordDeletedError({ entityType, entityId }: Mutation): ApiError {
  return new ApiError({
    statusCode: 404,
    code: 'RECORD_DELETED',
    message: 'This was deleted before your change arrived.',
    details: `${entityType} ${entityId} is deleted`,
  });
}

export function createMissingReferenceError(reference: Reference, referencedId: string): ApiError {
  const entityName = reference.entityType.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return new ApiError({
    statusCode: 404,
    code: 'REFERENCE_NOT_FOUND',
    message: `The ${entityName} that this belongs to was deleted or never saved.`,
    details: `${reference.field} ${referencedId} does not exist`,
  });
}

export function createImmutableFieldError(field: string): ApiError {
  return new ApiError({
    statusCode: 400,
    code: 'IMMUTABLE_FIELD',
    message: "This can't be moved. Add it again where it belongs.",
    details: `${field} cannot be updated`,
  });
}

export function createEditedAfterDeleteError(entityId: string, deletedAt: Date): ApiError {
  return new ApiError({
    statusCode: 409,
    code: 'EDITED_AFTER_DELETE',
    message: 'A colleague changed this after you deleted it, so it was kept.',
    details: `${entityId} or a dependent record was edited after updatedAt ${deletedAt.toISOString()}`,
  });
}
