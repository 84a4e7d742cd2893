import { z } from 'zod';
import { shortTextSchema } from '../http/field-schemas.js';

function createDegreesSchema(maxDegrees: number) {
  const message = `Enter degrees from -${maxDegrees} to ${maxDegrees}.`;
  const degreesSchema = z.coerce.number(message).min(-maxDegrees, message).max(maxDegrees, message);
  // An empty query parameter would otherwise be coerced to 0.
  return z
    .preprocess((value) => (value === '' ? undefined : value), degreesSchema.optional())
    .optional();
}

export const placeQuerySchema = z
  .object({
    q: shortTextSchema,
    lat: createDegreesSchema(90),
    lng: createDegreesSchema(180),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    error: 'Send both lat and lng, or neither.',
  });

export type PlaceQuery = z.output<typeof placeQuerySchema>;

export const placeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'Place' });

export type Place = z.output<typeof placeSchema>;
