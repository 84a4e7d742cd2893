import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';

/** Every card, in the order of a new member's dashboard. */
export const DASHBOARD_CARD_KEYS = [
  'summary',
  'upcomingEvents',
  'monthRevenue',
  'newRequests',
  'todaysAppointments',
  'unconfirmedDeposits',
  'subRentalMargin',
  'shortcuts',
  'recentActivity',
] as const;

const cardKeySchema = z
  .enum(DASHBOARD_CARD_KEYS, 'Choose a card from the list.')
  .meta({ id: 'DashboardCardKey' });

export const dashboardLayoutValuesSchema = z.strictObject({
  cards: z
    .array(cardKeySchema)
    .refine((cards) => new Set(cards).size === cards.length, 'A card can appear only once.'),
});

export type DashboardLayoutValues = z.output<typeof dashboardLayoutValuesSchema>;

export const dashboardLayoutRecordSchema = dashboardLayoutValuesSchema
  .extend({ ...syncedFieldSchemas, userId: idSchema })
  .meta({ id: 'DashboardLayoutRecord' });
