import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/field-schemas.js';

export const inviteSchema = z
  .object({ id: idSchema, code: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'Invite' });

export const inviteAcceptanceSchema = z
  .object({
    code: z
      .string('Enter the invite code.')
      .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
      .regex(/^[A-Z0-9]{8}$/, 'An invite code has 8 letters and digits.'),
  })
  .meta({ id: 'InviteAcceptance' });

export type InviteAcceptance = z.output<typeof inviteAcceptanceSchema>;
