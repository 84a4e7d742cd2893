import { Body, Get, Param, Post, Res, UseFilters } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { PageController } from '../pages/page-controller.decorator.js';
import { sendMessagePage } from '../pages/send-page.js';
import { RateLimited } from '../rate-limits/rate-limited.decorator.js';
import { RequestFormService } from './request-form.service.js';
import { sendFormPage } from './send-form-page.js';
import { SubmissionErrorFilter } from './submission-error.filter.js';
import {
  submissionInputSchema,
  submissionSchema,
  type SubmissionInput,
} from './submission.schemas.js';
import { SubmissionsService } from './submissions.service.js';

/** The same reply for a form that is off, a replaced link and an unknown token. */
function sendUnavailablePage(response: Response): void {
  sendMessagePage(response, 410, {
    icon: 'unlink-outline',
    tone: 'info',
    title: 'This form is no longer available',
    text: 'Please contact your DJ directly, or ask them for their new link.',
  });
}

@PageController('request/:token')
export class RequestFormPageController {
  constructor(
    private readonly requestForm: RequestFormService,
    private readonly submissions: SubmissionsService,
  ) {}

  @Get()
  async showForm(@Param('token') token: string, @Res() response: Response) {
    const organisation = await this.requestForm.findOrganisation(token);
    if (!organisation) return sendUnavailablePage(response);
    sendFormPage(response, 200, { organisationName: organisation.name });
  }

  @Post()
  @RateLimited()
  @UseFilters(SubmissionErrorFilter)
  async submitForm(
    @Param('token') token: string,
    @Body({ schema: submissionInputSchema }) input: SubmissionInput,
    @Res() response: Response,
  ) {
    const organisation = await this.requestForm.findOrganisation(token);
    if (!organisation) return sendUnavailablePage(response);

    const submission = submissionSchema.safeParse(input);
    if (!submission.success) {
      return sendFormPage(response, 400, {
        organisationName: organisation.name,
        input,
        fieldErrors: z.flattenError(submission.error).fieldErrors,
        notice: "Your request wasn't sent. Check the fields marked below.",
      });
    }
    await this.submissions.createRequest(organisation.id, submission.data);
    response.redirect(303, `/request/${token}/sent`);
  }

  @Get('sent')
  async showConfirmation(@Param('token') token: string, @Res() response: Response) {
    const organisation = await this.requestForm.findOrganisation(token);
    if (!organisation) return sendUnavailablePage(response);
    sendMessagePage(response, 200, {
      icon: 'checkmark-circle-outline',
      tone: 'success',
      title: 'Request sent',
      text: `Thank you. ${organisation.name} has your request and will get back to you.`,
    });
  }
}
