import { z } from 'zod';
import { zSignUpRequest } from '@/services/api/generated/zod.gen';
import { createTextField, createUntrimmedTextField, EMAIL_MESSAGES } from './form-fields';

const { shape } = zSignUpRequest;

export const displayNameField = createTextField(shape.displayName, {
  required: 'Enter your name.',
});

export const accountEmailField = createTextField(shape.email, {
  ...EMAIL_MESSAGES,
  required: 'Enter your e-mail address.',
});

export const currentPasswordField = z.string().min(1, 'Enter your password.');

export const newPasswordField = createUntrimmedTextField(shape.password);

export const passwordFormSchema = z.object({ password: currentPasswordField });
