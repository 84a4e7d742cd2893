import { z } from 'zod';
import { idSchema, moneySchema, timestampSchema } from '../http/field-schemas.js';
import { ENTITY_TYPES } from '../revisions/entity-type.js';
import { ENTITY_REGISTRATIONS } from './entity-registrations.js';

const MAX_MUTATIONS_PER_PUSH = 500;

const fieldValuesSchema = z.record(z.string(), z.unknown());

export const mutationSchema = z
  .object({
    id: idSchema,
    entityType: z.enum(ENTITY_TYPES),
    entityId: idSchema,
    operation: z.enum(['create', 'update', 'delete']),
    values: fieldValuesSchema.optional(),
    previousValues: fieldValuesSchema.optional(),
    paymentAmount: moneySchema
      .optional()
      .describe('On an event update: added to the stored event, in place of `values`.'),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Mutation' });

export type Mutation = z.output<typeof mutationSchema>;

/** A mutation with only a valid id passes here, and is refused on its own when it is applied. */
const pushedMutationSchema = z.union([mutationSchema, z.looseObject({ id: idSchema })]);

/** zod checks an array's length after its elements. One element too many is enough to refuse it. */
function truncateAfterLimit(mutations: unknown): unknown {
  return Array.isArray(mutations) ? mutations.slice(0, MAX_MUTATIONS_PER_PUSH + 1) : mutations;
}

export const pushRequestSchema = z
  .object({
    sentAt: timestampSchema,
    mutations: z.preprocess(
      truncateAfterLimit,
      z
        .array(pushedMutationSchema)
        .max(MAX_MUTATIONS_PER_PUSH, `Send at most ${MAX_MUTATIONS_PER_PUSH} changes at a time.`),
    ),
  })
  .meta({ id: 'PushRequest' });

export type PushRequest = z.output<typeof pushRequestSchema>;

const mutationResultSchema = z
  .object({
    mutationId: idSchema,
    statusCode: z.int(),
    code: z.string().optional(),
    message: z.string().optional(),
    details: z.string().optional(),
  })
  .meta({ id: 'MutationResult' });

export type MutationResult = z.output<typeof mutationResultSchema>;

export const pushResponseSchema = z
  .object({ results: z.array(mutationResultSchema) })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({ cursor: z.string().max(100).optional() });

export type PullQuery = z.output<typeof pullQuerySchema>;

const changeSchema = z
  .union(
    ENTITY_TYPES.map((entityType) =>
      z.object({
        entityType: z.literal(entityType),
        entityId: idSchema,
        record: ENTITY_REGISTRATIONS[entityType].recordSchema.nullable(),
      }),
    ),
  )
  .meta({ id: 'Change' });

export const pullResponseSchema = z
  .object({ changes: z.array(changeSchema), cursor: z.string(), hasMore: z.boolean() })
  .meta({ id: 'PullResponse' });

export type PullResponse = z.output<typeof pullResponseSchema>;
