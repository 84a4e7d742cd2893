import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../http/field-schemas.js';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

// Intl.supportedValuesOf('timeZone') omits aliases that phones report, such as Asia/Kolkata.
function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions();
    return true;
  } catch {
    return false;
  }
}

export const organisationDetailsSchema = z
  .object({
    name: nameSchema,
    currency: z
      .string('Choose a currency.')
      .toUpperCase()
      .refine((code) => CURRENCY_CODES.has(code), 'Choose a currency such as EUR or USD.'),
    timeZone: z.string('Choose a time zone.').refine(isTimeZone, 'Choose a known time zone.'),
  })
  .meta({ id: 'OrganisationDetails' });

export type OrganisationDetails = z.output<typeof organisationDetailsSchema>;

export const organisationUpdateSchema = organisationDetailsSchema
  .partial()
  .refine((update) => Object.keys(update).length > 0, 'There is nothing to change.')
  .meta({ id: 'OrganisationUpdate' });

export type OrganisationUpdate = z.output<typeof organisationUpdateSchema>;

export const organisationRecordSchema = z
  .object({ id: idSchema, ...organisationDetailsSchema.shape, createdAt: timestampSchema })
  .meta({ id: 'OrganisationRecord' });
