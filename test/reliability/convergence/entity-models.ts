import { randomUUID } from 'node:crypto';
import { zDashboardCardKey } from '@/services/api/generated/zod.gen';

// Each generator maps a step's number to a value that no other step writes, so that a value on the
// server or in an Activity entry identifies its edit.
const generateText = (stepNumber) => `Text ${stepNumber}`;
const generateQuantity = (stepNumber) => stepNumber + 1;
const generateCards = (stepNumber) =>
  zDashboardCardKey.options.filter((_card, index) => (stepNumber >> index) % 2 === 1);

/**
 * Per writable entity type: the fields that steps edit, and the other values of a create.
 * `findId(entityType)` returns the id of a record that the device shows.
 */
export const ENTITY_MODELS = {
  client: { fields: { name: generateText, notes: generateText }, getCreateValues: () => ({}) },
  event: {
    fields: {
      title: generateText,
      // The fee falls and the deposit rises, so that the server refuses some merged records.
      fee: (stepNumber) => `${1_000 - stepNumber}.00`,
      depositAmount: (stepNumber) => `${980 + stepNumber}.00`,
    },
    getCreateValues: (findId) => ({
      clientId: findId('client'),
      date: '2027-06-12',
      balanceReceivedAmount: '0.00',
    }),
  },
  equipmentItem: { fields: { name: generateText }, getCreateValues: () => ({}) },
  pack: { fields: { name: generateText }, getCreateValues: () => ({}) },
  packItem: {
    fields: { quantity: generateQuantity },
    getCreateValues: (findId) => ({ packId: findId('pack'), itemId: findId('equipmentItem') }),
  },
  assignment: {
    fields: { quantity: generateQuantity },
    getCreateValues: (findId) => ({ eventId: findId('event'), packId: findId('pack') }),
  },
  subRental: {
    fields: { description: generateText },
    getCreateValues: (findId) => ({ eventId: findId('event'), itemId: findId('equipmentItem') }),
  },
  packingCheck: {
    fields: {},
    getCreateValues: (findId) => ({
      eventId: findId('event'),
      subRentalId: findId('subRental'),
      stage: 'loaded',
    }),
  },
  runStep: {
    fields: { label: generateText },
    getCreateValues: (findId) => ({ eventId: findId('event') }),
  },
  musicEntry: {
    fields: { artist: generateText },
    getCreateValues: (findId) => ({ eventId: findId('event'), list: 'wanted', kind: 'artist' }),
  },
  appointment: {
    fields: { title: generateText },
    getCreateValues: (findId) => ({
      clientId: findId('client'),
      start: '2027-05-01T10:00',
      end: '2027-05-01T11:00',
    }),
  },
  request: {
    fields: { contactName: generateText },
    getCreateValues: () => ({ phone: '06 39 98 12 34' }),
  },
  attachment: { fields: { fileName: generateText } },
  dashboardLayout: { fields: { cards: generateCards } },
};

/** Generates one field, or all of them if `fieldIndex` is null. */
export function generateValues(entityType, stepNumber, fieldIndex = null) {
  return Object.fromEntries(
    Object.entries(ENTITY_MODELS[entityType].fields)
      .filter((_entry, index, { length }) => fieldIndex === null || index === fieldIndex % length)
      .map(([field, generateValue]) => [field, generateValue(stepNumber)]),
  );
}

export function createRecordDraft(entityType, stepNumber, findId) {
  const values = {
    ...ENTITY_MODELS[entityType].getCreateValues(findId),
    ...generateValues(entityType, stepNumber),
  };
  return { entityType, entityId: randomUUID(), operation: 'create' as const, values };
}
