import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  emailSchema,
  shortTextSchema,
} from '../http/field-schemas.js';

/** Keeps the URL-encoded body, at 9 bytes per character, below the parser's 100 kB limit. */
export const MAX_MESSAGE_LENGTH = 5_000;
const MIN_PHONE_DIGIT_COUNT = 6;
const MS_PER_DAY = 86_400_000;

/** Browsers submit line breaks as CRLF, but count them as one character for `maxlength`. */
const inputSchema = z
  .string()
  .overwrite((text) => text.replaceAll('\r\n', '\n').trim())
  .catch('');

/** The text of each field as it was typed. A missing or repeated field becomes empty. */
export const submissionInputSchema = z.object({
  contactName: inputSchema,
  phone: inputSchema,
  email: inputSchema,
  wishedDate: inputSchema,
  eventType: inputSchema,
  message: inputSchema,
});

export type SubmissionInput = z.output<typeof submissionInputSchema>;

function createOptionalSchema(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

/** The visitor's time zone is unknown, so yesterday in UTC may be their today. */
function isTodayOrLater(date: string): boolean {
  return Date.parse(date) > Date.now() - 2 * MS_PER_DAY;
}

const phoneSchema = shortTextSchema.refine(
  (phone) => phone.replace(/\P{Nd}/gu, '').length >= MIN_PHONE_DIGIT_COUNT,
  'Enter your full phone number.',
);

export const submissionSchema = z
  .object({
    contactName: shortTextSchema.min(1, 'Enter your name.'),
    phone: createOptionalSchema(phoneSchema),
    email: createOptionalSchema(emailSchema),
    wishedDate: createOptionalSchema(
      dateSchema.refine(isTodayOrLater, 'That date has passed. Check the year.'),
    ),
    eventType: shortTextSchema,
    message: createTextSchema(MAX_MESSAGE_LENGTH),
  })
  .refine(({ phone, email }) => phone !== null || email !== null, {
    path: ['email'],
    error: 'Enter an e-mail address or a phone number, so that we can reply.',
  });

export type Submission = z.output<typeof submissionSchema>;
