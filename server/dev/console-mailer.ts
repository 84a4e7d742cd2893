import type { Mailer } from '../src/mail/mailer.js';

/** Prints each message in place of sending it. */
export const consoleMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nE-mail to ${to}: ${subject}\n${text}\n`);
    return Promise.resolve();
  },
};
