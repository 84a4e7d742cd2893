import { z } from 'zod';
import { accountEmailSchema, newPasswordSchema } from '../auth/auth.schemas.js';

export const passwordResetRequestSchema = z
  .object({ email: accountEmailSchema })
  .meta({ id: 'PasswordResetRequest' });

export type PasswordResetRequest = z.output<typeof passwordResetRequestSchema>;

export const passwordResetConfirmationSchema = z
  .object({ token: z.string('Open the link in the e-mail.'), password: newPasswordSchema })
  .meta({ id: 'PasswordResetConfirmation' });

export type PasswordResetConfirmation = z.output<typeof passwordResetConfirmationSchema>;

/** A missing or repeated query parameter is handled like an unknown token. */
export const linkTokenSchema = z.string().catch('');

export const passwordResetFormSchema = z
  .object({ password: newPasswordSchema, repeatedPassword: z.string('Enter the password again.') })
  .refine((form) => form.password === form.repeatedPassword, {
    path: ['repeatedPassword'],
    message: "The two passwords don't match.",
  });
