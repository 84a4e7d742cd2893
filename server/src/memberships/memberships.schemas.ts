import { z } from 'zod';
import { emailSchema, idSchema, nameSchema, timestampSchema } from '../http/field-schemas.js';
import { roleEnum } from './memberships.table.js';

export const membershipRecordSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    userId: idSchema,
    role: z.enum(roleEnum.enumValues),
    joinedAt: timestampSchema,
    displayName: nameSchema,
    email: emailSchema,
  })
  .meta({ id: 'MembershipRecord' });

export const memberUpdateSchema = z
  .object({ role: z.literal('owner', 'A member can only be made the Owner.') })
  .meta({ id: 'MemberUpdate' });

export type MemberUpdate = z.output<typeof memberUpdateSchema>;
