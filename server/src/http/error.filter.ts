import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { removeQueryParameters } from '../database/database-errors.js';
import { sendMessagePage } from '../pages/send-page.js';
import { ApiError, type ErrorBody } from './api-error.js';

type Refusal = Pick<ErrorBody, 'code' | 'message'>;

const MALFORMED_REQUEST: Refusal = {
  code: 'MALFORMED_REQUEST',
  message: "Cuebook couldn't read that request.",
};

const REFUSALS_BY_STATUS: Record<number, Refusal> = {
  404: { code: 'NOT_FOUND', message: "We couldn't find that." },
  413: { code: 'TOO_LARGE', message: 'That is too large to send.' },
  429: { code: 'TOO_MANY_REQUESTS', message: 'Too many attempts. Try again in a minute.' },
};

const INTERNAL_ERROR: ErrorBody = {
  statusCode: 500,
  code: 'INTERNAL_ERROR',
  message: 'Something went wrong on our side. Please try again.',
  details: 'Unhandled exception; see the server log',
};

/** The shape of the client errors that Express and its body parsers throw. */
const expressErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function createRefusalBody(statusCode: number, details: string): ErrorBody {
  return { statusCode, ...(REFUSALS_BY_STATUS[statusCode] ?? MALFORMED_REQUEST), details };
}

/** Converts any exception to an error body, and logs it unless it is a refusal. */
export function resolveErrorBody(exception: unknown): ErrorBody {
  if (exception instanceof ApiError) return exception.body;
  if (exception instanceof HttpException && exception.getStatus() < 500) {
    return createRefusalBody(exception.getStatus(), exception.message);
  }
  const expressError = expressErrorSchema.safeParse(exception).data;
  if (expressError) return createRefusalBody(expressError.status, expressError.message);

  new Logger('ErrorFilter').error(removeQueryParameters(exception));
  return INTERNAL_ERROR;
}

function sendErrorPage(response: Response, { statusCode, message }: ErrorBody): void {
  sendMessagePage(response, statusCode, {
    icon: 'alert-circle-outline',
    tone: 'warning',
    title: statusCode === 404 ? 'Page not found' : "That didn't work",
    text: statusCode === 404 ? 'Check the link, or ask your DJ for a new one.' : message,
  });
}

/** Answers with JSON, or with a page if the `Accept` header prefers HTML, as a browser's does. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const body = resolveErrorBody(exception);
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) response.destroy();
    else if (response.req.accepts('json', 'html') === 'html') sendErrorPage(response, body);
    else response.status(body.statusCode).json(body);
  }
}
