import {
  BadRequestException,
  Injectable,
  PayloadTooLargeException,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request } from 'express';
import { catchError } from 'rxjs';
import { ApiError } from '../http/api-error.js';
import { MAX_FILE_BYTES } from './attachments.schemas.js';

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const STORAGE_FULL_ERROR_CODES = ['ENOSPC', 'EDQUOT'];

function createFileTooLargeError(): ApiError {
  return new ApiError({
    statusCode: 413,
    code: 'FILE_TOO_LARGE',
    message: 'This file is larger than 25 MB.',
    details: `file exceeds ${MAX_FILE_BYTES} bytes`,
  });
}

function convertUploadError(error: NodeJS.ErrnoException, request: Request): Error {
  if (error instanceof PayloadTooLargeException) return createFileTooLargeError();
  if (STORAGE_FULL_ERROR_CODES.includes(error.code ?? '')) {
    return new ApiError({
      statusCode: 507,
      code: 'STORAGE_FULL',
      message: "The server's storage is full. Ask whoever runs it to make room.",
      details: `Writing to STORAGE_DIRECTORY failed with ${error.code}`,
    });
  }
  // A cancelled upload is not a server error, so it must not reach the error log.
  if (request.readableAborted) return new BadRequestException('The client aborted the upload');
  return error;
}

/** Refuses an oversized body before it is read, and names the cause of a failed upload. */
@Injectable()
export class UploadLimitsInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, next: CallHandler) {
    const request = context.switchToHttp().getRequest<Request>();
    const contentLength = Number(request.headers['content-length']);
    if (contentLength > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
      throw createFileTooLargeError();
    }
    return next.handle().pipe(
      catchError((error: Error) => {
        throw convertUploadError(error, request);
      }),
    );
  }
}
