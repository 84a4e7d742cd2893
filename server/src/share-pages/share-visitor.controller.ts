import { Body, Get, Param, Post, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { ServerConfig } from '../config/server-config.js';
import { idSchema } from '../http/field-schemas.js';
import { PageController } from '../pages/page-controller.decorator.js';
import { sendPage } from '../pages/send-page.js';
import { RateLimited } from '../rate-limits/rate-limited.decorator.js';
import { FileStorageService } from '../storage/file-storage.service.js';
import { sendStoredFile } from '../storage/send-stored-file.js';
import {
  ACCESS_DURATION_MS,
  getRemainingLockMs,
  ShareAccessService,
} from './share-access.service.js';
import { ShareContentService } from './share-content.service.js';
import { pinFormSchema, type PinForm } from './share-pages.schemas.js';
import { sendLockedPage, sendPinPage, sendUnavailablePage } from './share-refusal-pages.js';
import { createShareView } from './share-view.js';

const ACCESS_COOKIE_NAME = 'share_access';

/** The pages that a client opens in a browser. */
@PageController('share/:token')
export class ShareVisitorController {
  constructor(
    private readonly config: ServerConfig,
    private readonly access: ShareAccessService,
    private readonly content: ShareContentService,
    private readonly storage: FileStorageService,
  ) {}

  @Get()
  async showSharePage(
    @Param('token') token: string,
    @Req() request: Request,
    @Res() response: Response,
  ) {
    const page = await this.access.findActivePage(token);
    if (!page) return sendUnavailablePage(response);

    if (await this.access.hasAccess(page, request.cookies[ACCESS_COOKIE_NAME])) {
      const view = createShareView(await this.content.loadContent(page.eventId));
      const { organisationName } = page;
      return sendPage(response, 200, 'share/event', { ...view, organisationName, token });
    }
    const remainingLockMs = getRemainingLockMs(page);
    if (remainingLockMs > 0) return sendLockedPage(response, page, remainingLockMs);
    sendPinPage(response, 200, page);
  }

  @Post()
  @RateLimited()
  async submitPin(
    @Param('token') token: string,
    @Body({ schema: pinFormSchema }) { pin }: PinForm,
    @Res() response: Response,
  ) {
    const page = await this.access.findActivePage(token);
    if (!page) return sendUnavailablePage(response);

    const outcome = await this.access.checkPin(page, pin);
    switch (outcome.status) {
      case 'unavailable':
        return sendUnavailablePage(response);
      case 'locked':
        return sendLockedPage(response, page, outcome.remainingLockMs);
      case 'wrong':
        return sendPinPage(response, 401, page, outcome.remainingAttemptCount);
      case 'correct':
        response.cookie(ACCESS_COOKIE_NAME, outcome.accessToken, {
          path: `/share/${token}`,
          maxAge: ACCESS_DURATION_MS,
          httpOnly: true,
          sameSite: 'lax',
          secure: this.config.publicUrl.startsWith('https:'),
        });
        return response.redirect(303, `/share/${token}`);
    }
  }

  @Get('files/:attachmentId')
  async downloadSharedFile(
    @Param('token') token: string,
    @Param('attachmentId', { schema: idSchema }) attachmentId: string,
    @Req() request: Request,
    @Res() response: Response,
  ) {
    const page = await this.access.findActivePage(token);
    if (!page) return sendUnavailablePage(response);
    if (!(await this.access.hasAccess(page, request.cookies[ACCESS_COOKIE_NAME]))) {
      return sendPinPage(response, 401, page);
    }
    const { storageKey, fileName } = await this.content.getSharedFile(page.eventId, attachmentId);
    await sendStoredFile(response, this.storage.getFilePath(storageKey), fileName);
  }
}
