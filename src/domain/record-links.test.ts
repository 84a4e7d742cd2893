import { createTestEvent, createTestRecord, createTestState } from '@test/factories';
import { getRecordHref } from './record-links';

describe('getRecordHref', () => {
  const event = createTestEvent();
  const attachment = createTestRecord({ eventId: event.id });
  const reference = { entityType: 'attachment', entityId: attachment.id };

  it("opens a child record in its event's tab", () => {
    const state = createTestState({ event: [event], attachment: [attachment] });

    expect(getRecordHref(state, reference)).toBe(`/events/${event.id}/files`);
  });

  it('has no route for a child record whose event is deleted', () => {
    const state = createTestState({ attachment: [attachment] });

    expect(getRecordHref(state, reference)).toBeUndefined();
  });
});
