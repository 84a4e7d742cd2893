import { createTestEvent } from '@test/factories';
import { formatAvailability } from './staffing';

const MEMBERS = [{ userId: 'alex' }, { userId: 'sam' }, { userId: 'noor' }];

describe('formatAvailability', () => {
  it.each([
    ['no event', [], '3 of 3 free'],
    ['one assigned member', [['alex']], '2 of 3 free'],
    ['one member on two events', [['alex'], ['alex']], '2 of 3 free'],
    ['an event without anyone assigned', [['alex'], []], '1 of 3 free'],
    ['an event of a former member', [['former']], '2 of 3 free'],
    ['more events than members', [[], [], [], []], '0 of 3 free'],
  ])('counts %s', (_description, userIdsByEvent, expected) => {
    const events = userIdsByEvent.map((assignedUserIds) => createTestEvent({ assignedUserIds }));

    expect(formatAvailability(MEMBERS, events)).toBe(expected);
  });
});
