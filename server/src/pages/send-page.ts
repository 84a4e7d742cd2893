import { Eta } from 'eta';
import type { Response } from 'express';
import { resolvePackagePath } from '../config/package-path.js';

/** A public page runs no script, loads nothing from another host and is never stored. */
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': [
    "default-src 'self'",
    "script-src 'none'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
};

const eta = new Eta({ views: resolvePackagePath('pages', 'templates'), cache: true });

/** The content of a page that only states an outcome. */
export interface PageMessage {
  /** The id of a symbol in `pages/assets/icons.svg`. */
  icon: string;
  tone: 'info' | 'success' | 'warning' | 'danger';
  title: string;
  text: string;
  link?: { href: string; label: string };
}

/** Renders `pages/templates/<templateName>.eta`, in which `<%= %>` escapes its value. */
export function sendPage(
  response: Response,
  statusCode: number,
  templateName: string,
  data: object,
): void {
  response.status(statusCode).set(PAGE_HEADERS).type('html').send(eta.render(templateName, data));
}

export function sendMessagePage(
  response: Response,
  statusCode: number,
  message: PageMessage,
): void {
  sendPage(response, statusCode, 'message', message);
}
