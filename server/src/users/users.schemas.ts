import { z } from 'zod';
import { emailSchema, idSchema, nameSchema } from '../http/field-schemas.js';

const notificationPreferencesSchema = z
  .strictObject({
    events: z.boolean(),
    clients: z.boolean(),
    requests: z.boolean(),
    files: z.boolean(),
  })
  .meta({ id: 'NotificationPreferences' });

export const userSchema = z
  .object({
    id: idSchema,
    email: emailSchema,
    displayName: nameSchema,
    orgId: idSchema.nullable(),
    notificationPreferences: notificationPreferencesSchema,
  })
  .meta({ id: 'User' });

export type User = z.output<typeof userSchema>;

export const profileUpdateSchema = z
  .object({
    displayName: nameSchema,
    notificationPreferences: notificationPreferencesSchema.partial(),
  })
  .partial()
  .meta({ id: 'ProfileUpdate' });

export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
