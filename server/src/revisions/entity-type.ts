export const ENTITY_TYPES = ['client', 'event', 'membership', 'organisation'] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];
