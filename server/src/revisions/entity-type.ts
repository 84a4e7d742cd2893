export const ENTITY_TYPES = [
  'appointment',
  'assignment',
  'client',
  'dashboardLayout',
  'equipmentItem',
  'event',
  'membership',
  'musicEntry',
  'organisation',
  'runStep',
  'pack',
  'packItem',
  'packingCheck',
  'request',
  'subRental',
] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];
