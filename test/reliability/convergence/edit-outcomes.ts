import { convertToCents } from '@/domain/money';
import { selectRefusedEntries } from '@/store/sync-selectors';
import { ENTITY_MODELS } from './entity-models';

/** Compares as JSON, because Jest's sandbox and Node give parsed values different prototypes. */
const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

function isListedAsNotSaved({ device, draft }) {
  return selectRefusedEntries(device.state).some(
    ({ mutation }) =>
      mutation.entityId === draft.entityId &&
      mutation.operation === draft.operation &&
      mutation.paymentAmount === draft.paymentAmount &&
      isEqual(mutation.values, draft.values),
  );
}

/** Explains what became of one field of an accepted edit, or returns `lost`. */
function classifyValue({ device, draft }, field, { change, acceptedEdits, conflicts }) {
  const value = draft.values[field];
  if (isEqual(change.record[field], value)) return 'applied';

  const wasSeenByLaterEdit = acceptedEdits.some(
    (edit) =>
      edit.draft.entityId === draft.entityId && isEqual(edit.draft.previousValues?.[field], value),
  );
  if (wasSeenByLaterEdit) return 'superseded';

  const wasReported = conflicts.some(
    (conflict) =>
      conflict.entity_id === draft.entityId &&
      conflict.recipient_id === device.user.id &&
      isEqual(conflict.changes[field]?.from, value),
  );
  return wasReported ? 'conflict' : 'lost';
}

/** A payment that counted twice has carried into the next bit, so it is reported as `lost` too. */
function classifyPayment(paymentAmount, event) {
  const isInTotal = convertToCents(event.balanceReceivedAmount) & convertToCents(paymentAmount);
  return isInTotal ? 'applied' : 'lost';
}

/** Whether a user deleted the record, or a record that it refers to at any depth. */
function wasDeletedByUser(entityId, context) {
  const { acceptedEdits, createdValuesById } = context;
  return (
    acceptedEdits.some(
      ({ draft }) => draft.operation === 'delete' && draft.entityId === entityId,
    ) ||
    Object.values(createdValuesById.get(entityId) ?? {}).some(
      (value) => createdValuesById.has(value) && wasDeletedByUser(value, context),
    )
  );
}

function classifyEdit(edit, context) {
  if (isListedAsNotSaved(edit)) return ['notSaved'];
  const { entityType, entityId, operation, values, paymentAmount } = edit.draft;
  const change = context.changesById.get(entityId);
  if (!change) return ['lost'];
  if (operation === 'delete') return [change.record ? 'lost' : 'applied'];
  if (!change.record) return [wasDeletedByUser(entityId, context) ? 'deleted' : 'lost'];
  if (paymentAmount) return [classifyPayment(paymentAmount, change.record)];
  return Object.keys(ENTITY_MODELS[entityType].fields)
    .filter((field) => field in values)
    .map((field) => classifyValue(edit, field, { ...context, change }));
}

/** Returns one outcome per edited field, judged from the server's final state. */
export function classifyEdits({ edits, createdValuesById }, changes, conflicts) {
  const context = {
    acceptedEdits: edits.filter((edit) => !isListedAsNotSaved(edit)),
    changesById: new Map(changes.map((change) => [change.entityId, change])),
    conflicts,
    createdValuesById,
  };
  return edits.flatMap((edit) =>
    classifyEdit(edit, context).map((outcome) => ({ outcome, draft: edit.draft })),
  );
}
