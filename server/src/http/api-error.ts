import { z } from 'zod';

export const errorBodySchema = z
  .object({
    statusCode: z.int(),
    code: z.string(),
    message: z.string().describe('Shown to the user.'),
    details: z.string().describe('Technical; names the parameter.'),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.output<typeof errorBodySchema>;

/** A refusal that the client receives as is. */
export class ApiError extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.details);
  }
}

export function createNotFoundError(parameterName: string, value: string): ApiError {
  return new ApiError({
    statusCode: 404,
    code: 'NOT_FOUND',
    message: "We couldn't find that. It may have been deleted.",
    details: `${parameterName} ${value} does not exist`,
  });
}
