export const ENTITY_TYPES = [
  'appointment',
  'assignment',
  'attachment',
  'client',
  'dashboardLayout',
  'equipmentItem',
  'event',
  'membership',
  'musicEntry',
  'organisation',
  'pack',
  'packItem',
  'packingCheck',
  'request',
  'requestForm',
  'runStep',
  'sharePage',
  'subRental',
] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];
