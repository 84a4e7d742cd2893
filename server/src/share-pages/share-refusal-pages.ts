import type { Response } from 'express';
import { sendMessagePage, sendPage } from '../pages/send-page.js';
import type { ActiveSharePage } from './share-access.service.js';

export function sendUnavailablePage(response: Response): void {
  sendMessagePage(response, 410, {
    icon: 'unlink-outline',
    tone: 'info',
    title: 'This page is no longer available',
    text: 'Ask your DJ to send you a new link.',
  });
}

export function sendLockedPage(
  response: Response,
  page: ActiveSharePage,
  remainingLockMs: number,
): void {
  const minuteCount = Math.ceil(remainingLockMs / 60_000);
  const remainingTime = minuteCount === 1 ? '1 minute' : `${minuteCount} minutes`;
  response.set('Retry-After', String(Math.ceil(remainingLockMs / 1000)));
  sendMessagePage(response, 423, {
    icon: 'time-outline',
    tone: 'warning',
    title: 'This page is locked',
    text: `A wrong PIN was entered 5 times. Try again in ${remainingTime}, or ask ${page.organisationName} for a new PIN.`,
    link: { href: `/share/${page.token}`, label: 'Try again' },
  });
}

/** `remainingAttemptCount` is set after a wrong PIN. */
export function sendPinPage(
  response: Response,
  statusCode: number,
  { organisationName, token }: ActiveSharePage,
  remainingAttemptCount?: number,
): void {
  sendPage(response, statusCode, 'share/pin', { organisationName, token, remainingAttemptCount });
}
