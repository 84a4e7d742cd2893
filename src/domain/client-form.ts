import { z } from 'zod';
import { zClientRecord } from '@/services/api/generated/zod.gen';
import type { ValuesOf } from '@/services/api/records';
import { createTextField, EMAIL_MESSAGES } from './form-fields';

export const NEW_CLIENT_VALUES: ValuesOf<'client'> = {
  name: '',
  company: null,
  phone: null,
  email: null,
  notes: '',
};

const { shape } = zClientRecord;

export const clientFormSchema = z.object({
  name: createTextField(shape.name, { required: "Enter the client's name." }),
  company: createTextField(shape.company),
  phone: createTextField(shape.phone),
  email: createTextField(shape.email, EMAIL_MESSAGES),
  notes: createTextField(shape.notes),
});

export type ClientFormInput = z.input<typeof clientFormSchema>;

export function createClientFormInput({
  name,
  company,
  phone,
  email,
  notes,
}: ValuesOf<'client'>): ClientFormInput {
  return { name, company: company ?? '', phone: phone ?? '', email: email ?? '', notes };
}
