import type { Change } from './generated';

export type EntityType = Change['entityType'];

type RecordsByType = { [Item in Change as Item['entityType']]: NonNullable<Item['record']> };

export type RecordOf<Type extends EntityType> = RecordsByType[Type];

/** The fields of a record that the phone writes. */
export type ValuesOf<Type extends EntityType> = Omit<
  RecordOf<Type>,
  'id' | 'orgId' | 'updatedAt' | 'createdBy'
>;

export type FieldValues = Record<string, unknown>;
