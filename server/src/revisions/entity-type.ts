export const ENTITY_TYPES = [
  'assignment',
  'client',
  'equipmentItem',
  'event',
  'membership',
  'musicEntry',
  'organisation',
  'runStep',
  'pack',
  'packItem',
  'packingCheck',
  'subRental',
] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];
