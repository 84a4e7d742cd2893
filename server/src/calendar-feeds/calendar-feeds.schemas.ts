import { z } from 'zod';
import { timestampSchema } from '../http/field-schemas.js';

export const calendarFeedStatusSchema = z
  .object({ createdAt: timestampSchema.nullable().describe('Null while the feed is off.') })
  .meta({ id: 'CalendarFeedStatus' });

export const calendarFeedLinkSchema = z
  .object({
    url: z.url().describe('Returned only once: the server keeps a hash of its token.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CalendarFeedLink' });
