import { z } from 'zod';
import { zAssignmentRecord } from '@/services/api/generated/zod.gen';

const apiQuantitySchema = zAssignmentRecord.shape.quantity.unwrap();

export const MAX_QUANTITY = apiQuantitySchema.maxValue ?? Infinity;

/** Converts typed text to an API quantity. */
export const quantityField = z
  .string()
  .trim()
  .refine(
    (text) => /^\d+$/.test(text) && apiQuantitySchema.safeParse(Number(text)).success,
    `Enter a whole number from 1 to ${MAX_QUANTITY.toLocaleString('en')}.`,
  )
  .transform(Number);
