import { z } from 'zod';
import { createTextField, EMAIL_MESSAGES } from '@/domain/form-fields';
import { zRequestRecord } from '@/services/api/generated/zod.gen';
import type { ValuesOf } from '@/services/api/records';

const { shape } = zRequestRecord;

export const requestInputSchema = z
  .object({
    contactName: createTextField(shape.contactName, { required: 'Enter their name.' }),
    phone: createTextField(shape.phone),
    email: createTextField(shape.email, EMAIL_MESSAGES),
    wishedDate: createTextField(shape.wishedDate),
    eventType: createTextField(shape.eventType),
    message: createTextField(shape.message),
  })
  .refine(({ phone, email }) => phone !== null || email !== null, {
    path: ['phone'],
    message: 'Enter a phone number or an e-mail address.',
    // Also runs while other fields are invalid, so that all errors show at once.
    when: () => true,
  });

export function createNewRequestValues(now: Date): ValuesOf<'request'> {
  return {
    contactName: '',
    phone: null,
    email: null,
    wishedDate: null,
    eventType: '',
    message: '',
    status: 'new',
    eventId: null,
    receivedAt: now.toISOString(),
  };
}

export function createRequestInput(
  request: ValuesOf<'request'>,
): z.input<typeof requestInputSchema> {
  const { contactName, phone, email, wishedDate, eventType, message } = request;
  return {
    contactName,
    phone: phone ?? '',
    email: email ?? '',
    wishedDate: wishedDate ?? '',
    eventType,
    message,
  };
}
