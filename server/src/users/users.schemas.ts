import { z } from 'zod';
import { emailSchema, idSchema, nameSchema } from '../http/field-schemas.js';

export const userSchema = z
  .object({
    id: idSchema,
    email: emailSchema,
    displayName: nameSchema,
    orgId: idSchema.nullable(),
  })
  .meta({ id: 'User' });

export type User = z.output<typeof userSchema>;

export const profileUpdateSchema = z
  .object({ displayName: nameSchema })
  .meta({ id: 'ProfileUpdate' });

export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
