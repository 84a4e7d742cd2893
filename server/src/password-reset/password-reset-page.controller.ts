import { Body, Get, Post, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { PageController } from '../pages/page-controller.decorator.js';
import { sendMessagePage, sendPage, type PageMessage } from '../pages/send-page.js';
import { RateLimited } from '../rate-limits/rate-limited.decorator.js';
import { linkTokenSchema, passwordResetFormSchema } from './password-reset.schemas.js';
import { PasswordResetService } from './password-reset.service.js';

const LINK_EXPIRED: PageMessage = {
  icon: 'time-outline',
  tone: 'warning',
  title: 'This link has expired',
  text: 'A reset link works once, for an hour. Open Cuebook and tap “Forgot password?” to get a new one.',
};

const PASSWORD_CHANGED: PageMessage = {
  icon: 'checkmark-circle-outline',
  tone: 'success',
  title: 'Password changed',
  text: 'You have been signed out on every phone. Sign in again with your new password.',
  link: { href: 'cuebook://sign-in', label: 'Open Cuebook' },
};

@PageController('reset-password')
@RateLimited()
export class PasswordResetPageController {
  constructor(private readonly passwordReset: PasswordResetService) {}

  @Get()
  async showForm(
    @Query('token', { schema: linkTokenSchema }) token: string,
    @Res() response: Response,
  ): Promise<void> {
    const email = await this.passwordReset.findAccountEmail(token);
    if (!email) return sendMessagePage(response, 410, LINK_EXPIRED);
    sendPage(response, 200, 'reset-password', { email, errors: {} });
  }

  @Post()
  async submitForm(
    @Query('token', { schema: linkTokenSchema }) token: string,
    @Body() body: unknown,
    @Res() response: Response,
  ): Promise<void> {
    const email = await this.passwordReset.findAccountEmail(token);
    if (!email) return sendMessagePage(response, 410, LINK_EXPIRED);

    const form = passwordResetFormSchema.safeParse(body ?? {});
    if (!form.success) {
      const errors = z.flattenError(form.error).fieldErrors;
      return sendPage(response, 400, 'reset-password', { email, errors });
    }
    await this.passwordReset.confirmReset(token, form.data.password);
    sendMessagePage(response, 200, PASSWORD_CHANGED);
  }
}
