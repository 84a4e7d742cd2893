import { z } from 'zod';
import { emailSchema, nameSchema } from '../http/field-schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const accountEmailSchema = emailSchema.toLowerCase();

export const passwordSchema = z
  .string('Enter a password.')
  .max(200, 'Use 200 characters or fewer.');

export const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters.');

export const signUpSchema = z
  .object({ email: accountEmailSchema, password: newPasswordSchema, displayName: nameSchema })
  .meta({ id: 'SignUpRequest' });

export type SignUpRequest = z.output<typeof signUpSchema>;

export const signInSchema = z
  .object({ email: accountEmailSchema, password: passwordSchema })
  .meta({ id: 'SignInRequest' });

export type SignInRequest = z.output<typeof signInSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Session = z.output<typeof sessionSchema>;

export const passwordConfirmationSchema = z
  .object({ password: passwordSchema })
  .meta({ id: 'PasswordConfirmation' });

export type PasswordConfirmation = z.output<typeof passwordConfirmationSchema>;

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });

export type PasswordChange = z.output<typeof passwordChangeSchema>;
