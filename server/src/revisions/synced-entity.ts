import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { QueryExecutor } from '../database/database.js';
import type { EntityType } from './entity-type.js';
import type { WriteContext } from './write-context.js';

export type FieldValues = Record<string, unknown>;

export type Operation = 'create' | 'update' | 'delete';

/** A table built with `createSyncedColumns`. Each row is sent to devices whole, unless the entity has `findRecords`. */
export type SyncedTable = PgTable & { id: PgColumn; orgId: PgColumn; updatedAt: PgColumn };

/** A field that holds another record's id. That record must belong to the same organisation. */
export interface Reference<Values = FieldValues> {
  field: keyof Values & string;
  entityType: EntityType;
  /**
   * What deleting the referenced record does to this one; it must match the foreign key.
   * A `cascade` field cannot be updated. For `restrict`, the referenced entity refuses in
   * `prepareDelete`.
   */
  onDelete: 'cascade' | 'set null' | 'restrict';
}

export interface RecordWrite<Values> {
  id: string;
  /** The record as it will be stored. */
  values: Values;
  /** The record as it is stored now; undefined for a create. */
  storedValues?: Values;
  /** The changed fields as the device last saw them; undefined for a create. */
  previousValues?: FieldValues;
}

/** A record type that devices pull, and that only its own routes write. */
export interface ReadOnlyEntity {
  readonly entityType: EntityType;
  findRecords(executor: QueryExecutor, ids: string[]): Promise<{ id: string }[]>;
}

/** A record type that devices write through mutations. A feature's service implements it. */
export interface WritableEntity<Values extends FieldValues = FieldValues> {
  readonly entityType: EntityType;
  readonly table: SyncedTable;
  /** The fields that devices may write, with a default for each optional one. */
  readonly valuesSchema: z.ZodObject & z.ZodType<Values>;
  /** Defaults to all operations. */
  readonly operations?: readonly Operation[];
  readonly references?: readonly Reference<Values>[];
  /** Fields that win or lose a conflict together. */
  readonly fieldGroups?: readonly (readonly (keyof Values & string)[])[];
  /** Whether a create, update or delete writes an Activity entry. A conflict always does. */
  readonly isInActivityFeed?: boolean;

  /** The name of the record in Activity entries. */
  getLabel(values: Values): string;
  /** Values of the columns that the server sets when a record is created. */
  getServerValues?(context: WriteContext): FieldValues;
  /** The fields that a mutation's `paymentAmount` changes. */
  applyPayment?(storedValues: Values, paymentAmount: string): FieldValues;
  /** Throws an `ApiError` if the write breaks a rule of the feature. */
  validateWrite?(context: WriteContext, write: RecordWrite<Values>): Promise<void> | void;
  /** Runs before records are deleted, directly or by cascade. Throws an `ApiError` to refuse. */
  prepareDelete?(context: WriteContext, ids: string[]): Promise<void>;
}

export type SyncedEntity = ReadOnlyEntity | WritableEntity;
