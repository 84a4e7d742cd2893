import type { MailMessage } from '../mail/mailer.js';

const SUBJECT = 'Reset your Cuebook password';
const INSTRUCTION = 'Choose a new password with this link. It works once, for an hour.';
const DISCLAIMER = "If you didn't ask for this, ignore this e-mail. Your password stays the same.";

/** The body holds no user-entered text, because anyone can sign up with another person's address. */
export function createPasswordResetMail(email: string, resetUrl: string): MailMessage {
  return {
    to: email,
    subject: SUBJECT,
    text: [INSTRUCTION, resetUrl, DISCLAIMER].join('\n\n'),
    html: `
      <div style="max-width: 440px; padding: 24px; font: 16px/1.5 system-ui, sans-serif">
        <h1 style="font-size: 22px">${SUBJECT}</h1>
        <p>${INSTRUCTION}</p>
        <a href="${resetUrl}" style="display: inline-block; padding: 12px 24px; border-radius: 12px;
          background: #2563eb; color: #ffffff; font-weight: bold; text-decoration: none"
          >Choose a new password</a>
        <p style="font-size: 14px">${DISCLAIMER}</p>
      </div>`,
  };
}
