import { createTestEvent, createTestRecord } from '@test/factories';
import { draftUpdate } from './mutation-drafts';

describe('draftUpdate', () => {
  it('holds only the changed fields, with the values that the form opened with', () => {
    const event = createTestEvent({ title: 'Martin wedding', depositPaid: false });

    const draft = draftUpdate('event', event, { title: 'Summer gala', depositPaid: false });

    expect(draft.values).toEqual({ title: 'Summer gala' });
    expect(draft.previousValues).toEqual({ title: 'Martin wedding' });
  });

  it("sends the venue's name, address and coordinates together", () => {
    const venue = { venueName: 'Mill', venueAddress: 'Nantes', venueLat: 47.2, venueLng: -1.5 };

    const draft = draftUpdate('event', createTestEvent(venue), { venueName: 'The Old Mill' });

    expect(draft.values).toEqual({ ...venue, venueName: 'The Old Mill' });
  });

  it("sends an appointment's start and end together", () => {
    const appointment = createTestRecord({ start: '2027-05-01T10:00', end: '2027-05-01T11:00' });

    const draft = draftUpdate('appointment', appointment, { end: '2027-05-01T12:00' });

    expect(draft.values).toEqual({ start: '2027-05-01T10:00', end: '2027-05-01T12:00' });
  });
});
