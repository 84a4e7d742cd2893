import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import { resolveErrorBody } from '../http/error.filter.js';
import { sendFormPage } from './send-form-page.js';
import { submissionInputSchema } from './submission.schemas.js';

/** Shows the form again with the visitor's input after a rate limit or a server error. */
@Catch()
export class SubmissionErrorFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const { statusCode, message } = resolveErrorBody(exception);
    const http = host.switchToHttp();
    sendFormPage(http.getResponse<Response>(), statusCode, {
      input: submissionInputSchema.safeParse(http.getRequest<Request>().body).data,
      notice: `Your request wasn't sent. ${message}`,
    });
  }
}
