import { createTestRecord } from './factories';

export function createTestItem(values = {}) {
  return createTestRecord({
    name: 'Subwoofer',
    category: 'Sound',
    quantityOwned: 1,
    serial: null,
    notes: '',
    ...values,
  });
}

export function createTestPack(values = {}) {
  return createTestRecord({ name: 'Sound pack', ...values });
}

export function createTestPackItem(pack, item, quantity = 1) {
  return createTestRecord({ packId: pack.id, itemId: item.id, quantity });
}

export function createItemAssignment(event, item, quantity = 1) {
  return createTestRecord({ eventId: event.id, itemId: item.id, packId: null, quantity });
}

export function createPackAssignment(event, pack, quantity = 1) {
  return createTestRecord({ eventId: event.id, itemId: null, packId: pack.id, quantity });
}

export function createTestSubRental(event, values = {}) {
  return createTestRecord({
    eventId: event.id,
    itemId: null,
    supplier: 'City Stage Hire',
    description: 'Moving head',
    quantity: 1,
    supplierCost: '0.00',
    clientPrice: '0.00',
    ...values,
  });
}

export function createTestPackingCheck(event, values) {
  return createTestRecord({
    eventId: event.id,
    itemId: null,
    subRentalId: null,
    stage: 'loaded',
    quantity: null,
    ...values,
  });
}
