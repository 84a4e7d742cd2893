import { z } from 'zod';

const MAX_NAME_LENGTH = 200;
const MAX_NOTES_LENGTH = 20_000;
const MAX_EMAIL_LENGTH = 254;
const MAX_QUANTITY = 9_999;

/** Trimmed text that PostgreSQL can store: no NUL character and no unpaired surrogate. */
export function createTextSchema(maxLength: number) {
  return z
    .string('Enter some text.')
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer.`)
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      "This contains a character that can't be saved.",
    );
}

function normaliseAmount(amount: string): string {
  return /^\d{1,10}(\.\d{1,2})?$/.test(amount) ? Number(amount).toFixed(2) : amount;
}

export const idSchema = z.uuid('Choose one.').toLowerCase();

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);

export const nameSchema = shortTextSchema.min(1, "This can't be empty.");

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH).regex(
  /^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>"]+$/,
  'Enter an address like name@example.com.',
);

export const moneySchema = z
  .string('Enter an amount.')
  .overwrite(normaliseAmount)
  .regex(
    /^\d{1,10}\.\d{2}$/,
    'Enter an amount from 0 to 9,999,999,999.99, with at most 2 decimals.',
  );

const QUANTITY_MESSAGE = 'Enter a whole number from 1 to 9,999.';

export const quantitySchema = z
  .int(QUANTITY_MESSAGE)
  .min(1, QUANTITY_MESSAGE)
  .max(MAX_QUANTITY, QUANTITY_MESSAGE);

export const dateSchema = z.iso
  .date('Enter a date that exists.')
  .refine((date) => date >= '1900' && date < '2200', 'Enter a year from 1900 to 2199.');

export const timeOfDaySchema = z
  .string('Enter a time.')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time from 00:00 to 23:59.');

export const timestampSchema = z.iso.datetime('Enter a date and time that exist.');
