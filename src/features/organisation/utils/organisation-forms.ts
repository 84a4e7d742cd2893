import { z } from 'zod';
import { createTextField } from '@/domain/form-fields';
import { zInviteAcceptance, zOrganisationDetails } from '@/services/api/generated/zod.gen';

const { shape } = zOrganisationDetails;

export const organisationFormSchema = z.object({
  name: createTextField(shape.name, { required: "Enter your organisation's name." }),
  currency: createTextField(shape.currency, { required: 'Choose a currency.' }),
  timeZone: shape.timeZone,
});

export type OrganisationFormInput = z.input<typeof organisationFormSchema>;

export const inviteFormSchema = z.object({
  code: z
    .string()
    .transform((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .pipe(
      createTextField(zInviteAcceptance.shape.code, {
        required: 'Enter the invite code.',
        invalid: 'An invite code has 8 letters and digits.',
      }),
    ),
});

/** Formats `K7M2QX9P` as `K7M2-QX9P`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
