import { createTestRecord } from './factories';

export function createTestAppointment(values = {}) {
  return createTestRecord({
    kind: 'prospecting',
    title: 'Venue visit',
    clientId: null,
    contactName: null,
    start: '2027-06-12T10:30',
    end: '2027-06-12T11:15',
    location: '',
    notes: '',
    ...values,
  });
}

export function createTestRequest(values = {}) {
  return createTestRecord({
    contactName: 'Nora Blanc',
    phone: null,
    email: 'nora@example.com',
    wishedDate: '2027-06-12',
    eventType: 'Garden party',
    message: '',
    status: 'new',
    eventId: null,
    receivedAt: '2027-06-08T09:00:00.000Z',
    ...values,
  });
}
