import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { ActivityAction, FieldChanges } from '../activities/activities.table.js';
import { getSingleRow } from '../database/database.js';
import { createNotFoundError } from '../http/api-error.js';
import { parseInput } from '../http/validation.js';
import type { RecordRevision } from '../revisions/record-revisions.table.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { FieldValues, WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { DeletionService } from './deletion.service.js';
import { EntityRegistry } from './entity-registry.js';
import { mergeFields } from './field-merge.js';
import {
  createIdInUseError,
  createImmutableFieldError,
  createMissingReferenceError,
  createOperationNotAllowedError,
  createRecordDeletedError,
} from './sync-errors.js';
import type { Mutation } from './sync.schemas.js';

/** A mutation with everything that applying it needs. */
interface Write {
  context: WriteContext;
  entity: WritableEntity;
  mutation: Mutation;
  editedAt: Date;
}

function pickFields(values: FieldValues, fields: string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/** Converts each value to its stored form, such as `"1200"` to `"1200.00"`, so that they compare. */
function normaliseValues({ valuesSchema }: WritableEntity, values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(valuesSchema.shape)
      .filter(([field]) => field in values)
      .map(([field, schema]) => [field, z.safeParse(schema, values[field]).data]),
  );
}

/** Recalculates a payment from the stored record, so that concurrent payments add up. */
function rebasePayment({ entity, mutation }: Write, storedValues: FieldValues): Mutation {
  if (mutation.paymentAmount === undefined || !entity.applyPayment) return mutation;
  const values = entity.applyPayment(storedValues, mutation.paymentAmount);
  return { ...mutation, values, previousValues: storedValues };
}

function describeChanges(fields: string[], from: FieldValues, to: FieldValues): FieldChanges {
  return Object.fromEntries(fields.map((field) => [field, { from: from[field], to: to[field] }]));
}

function isAccessible(context: WriteContext, { orgId, ownerUserId }: RecordRevision): boolean {
  return orgId === context.orgId && (ownerUserId === null || ownerUserId === context.userId);
}

function describeRecord({ entity, mutation }: Write, values: FieldValues) {
  return {
    entityType: entity.entityType,
    entityId: mutation.entityId,
    entityLabel: entity.getLabel(values),
  };
}

function addFeedActivity(
  write: Write,
  action: ActivityAction,
  values: FieldValues,
  changes: FieldChanges = {},
): void {
  if (!write.entity.isInActivityFeed) return;
  write.context.activities.push({ ...describeRecord(write, values), action, changes });
}

/** Applies one mutation to any writable entity. */
@Injectable()
export class MutationService {
  constructor(
    private readonly registry: EntityRegistry,
    private readonly revisions: RevisionsService,
    private readonly deletions: DeletionService,
  ) {}

  async applyMutation(context: WriteContext, mutation: Mutation, editedAt: Date): Promise<void> {
    const { entityType, entityId, operation } = mutation;
    const entity = this.registry.findWritableEntity(entityType);
    if (!entity || (entity.operations && !entity.operations.includes(operation))) {
      throw createOperationNotAllowedError(mutation);
    }
    const write = { context, entity, mutation, editedAt };

    const [revision] = await this.revisions.findRevisions(context, entityType, [entityId]);
    if (revision && !isAccessible(context, revision)) {
      throw createNotFoundError('entityId', entityId);
    }
    if (operation === 'create') {
      if (revision) throw createIdInUseError(mutation);
      return this.createRecord(write);
    }
    if (!revision) throw createNotFoundError('entityId', entityId);
    if (operation === 'update') {
      if (revision.deleted) throw createRecordDeletedError(mutation);
      return this.updateRecord(write, revision);
    }
    if (!revision.deleted) await this.deleteRecord(write);
  }

  private async createRecord(write: Write): Promise<void> {
    const { context, entity, mutation, editedAt } = write;
    const id = mutation.entityId;
    const parsedValues = parseInput(entity.valuesSchema, mutation.values ?? {});
    const values = await this.clearDeletedReferences(write, parsedValues);
    await this.assertReferencesExist(write, values);
    await entity.validateWrite?.(context, { id, values });

    await context.transaction.insert(entity.table).values({
      ...values,
      ...entity.getServerValues?.(context),
      id,
      orgId: context.orgId,
      updatedAt: editedAt,
    });
    await this.revisions.markChanged(context, entity.entityType, id, { editedAt });
    addFeedActivity(write, 'create', values);
  }

  private async updateRecord(write: Write, revision: RecordRevision): Promise<void> {
    const { context, entity, editedAt } = write;
    const storedValues = await this.getStoredValues(write);
    const mutation = rebasePayment(write, storedValues);
    const { entityId: id, values: inputValues = {}, previousValues = {} } = mutation;
    const parsedValues = parseInput(entity.valuesSchema, { ...storedValues, ...inputValues });

    const { changedFields, conflicts } = mergeFields({
      storedValues,
      incomingValues: pickFields(parsedValues, Object.keys(inputValues)),
      previousValues: normaliseValues(entity, previousValues),
      fieldGroups: entity.fieldGroups ?? [],
      incomingEdit: { editedAt: editedAt.toISOString(), userId: context.userId },
      getStoredEdit: (field) => revision.fieldEdits[field] ?? revision.creation,
    });
    const changedValues = pickFields(parsedValues, changedFields);
    const values = parseInput(entity.valuesSchema, { ...storedValues, ...changedValues });

    if (changedFields.length > 0) {
      const parentReference = entity.references?.find(
        ({ field, onDelete }) => onDelete === 'cascade' && changedFields.includes(field),
      );
      if (parentReference) throw createImmutableFieldError(parentReference.field);
      await this.assertReferencesExist(write, changedValues);
      await entity.validateWrite?.(context, { id, values, storedValues, previousValues });

      await context.transaction
        .update(entity.table)
        .set({ ...changedValues, updatedAt: editedAt })
        .where(eq(entity.table.id, id));
      await this.revisions.markChanged(context, entity.entityType, id, {
        editedAt,
        fields: changedFields,
      });
      addFeedActivity(
        write,
        'update',
        values,
        describeChanges(changedFields, storedValues, values),
      );
    }

    for (const { fields, winner, loser } of conflicts) {
      if (loser.userId === null) continue;
      context.activities.push({
        ...describeRecord(write, values),
        action: 'conflict',
        actorId: winner.userId,
        recipientId: loser.userId,
        changes: describeChanges(fields, loser.values, winner.values),
      });
    }
  }

  private async deleteRecord(write: Write): Promise<void> {
    const storedValues = await this.getStoredValues(write);
    await this.deletions.deleteRecord(
      write.context,
      write.entity,
      write.mutation.entityId,
      write.editedAt,
    );
    addFeedActivity(write, 'delete', storedValues);
  }

  private async getStoredValues({ context, entity, mutation }: Write): Promise<FieldValues> {
    const records = await this.registry.findRecords(context.transaction, entity.entityType, [
      mutation.entityId,
    ]);
    return pickFields(getSingleRow(records), Object.keys(entity.valuesSchema.shape));
  }

  /** Gives a new record the `set null` that it would have had if it had arrived before the delete. */
  private async clearDeletedReferences(
    { context, entity }: Write,
    values: FieldValues,
  ): Promise<FieldValues> {
    const clearedValues = { ...values };
    for (const { field, entityType, onDelete } of entity.references ?? []) {
      const referencedId = values[field];
      if (onDelete !== 'set null' || typeof referencedId !== 'string') continue;
      const [revision] = await this.revisions.findRevisions(context, entityType, [referencedId]);
      if (revision?.deleted && isAccessible(context, revision)) clearedValues[field] = null;
    }
    return clearedValues;
  }

  private async assertReferencesExist(
    { context, entity }: Write,
    values: FieldValues,
  ): Promise<void> {
    for (const reference of entity.references ?? []) {
      const referencedId = values[reference.field];
      if (typeof referencedId !== 'string') continue;
      const [revision] = await this.revisions.findRevisions(context, reference.entityType, [
        referencedId,
      ]);
      if (!revision || revision.deleted || !isAccessible(context, revision)) {
        throw createMissingReferenceError(reference, referencedId);
      }
    }
  }
}
