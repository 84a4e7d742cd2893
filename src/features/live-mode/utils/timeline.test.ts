import { createTestEvent, createTestRunStep } from '@test/factories';
import { countMinutesUntil, createTimeline, draftDelay, formatCountdown } from './timeline';

const wedding = createTestEvent({ date: '2027-06-12', startTime: '18:00', endTime: '03:00' });
const dinner = createTestRunStep({ time: '20:00', label: 'Dinner' });
const bouquet = createTestRunStep({ time: '23:50', label: 'Bouquet' });
const cake = createTestRunStep({ time: '00:15', label: 'Cake' });
const speeches = createTestRunStep({ time: null, label: 'Speeches' });

const createTimelineAt = (now, steps) => createTimeline(wedding, steps, new Date(now));

describe('createTimeline', () => {
  it('has no current step before the first one', () => {
    expect(createTimelineAt('2027-06-12T19:00', [dinner, cake])).toMatchObject({
      currentSlot: undefined,
      remainingSlots: [{ step: dinner }, { step: cake }],
    });
  });

  it("keeps the evening's step current just after midnight", () => {
    expect(createTimelineAt('2027-06-13T00:05', [dinner, bouquet, cake])).toMatchObject({
      currentSlot: { step: bouquet },
      remainingSlots: [{ step: cake }],
    });
  });

  it('makes a step current at its time', () => {
    expect(createTimelineAt('2027-06-13T00:15', [bouquet, cake]).currentSlot.step).toBe(cake);
  });

  it('follows the clock when the list is out of time order', () => {
    expect(createTimelineAt('2027-06-13T01:00', [cake, dinner]).currentSlot.step).toBe(cake);
  });

  it('attaches a step without a time to the step before it', () => {
    const { currentSlot } = createTimelineAt('2027-06-12T21:00', [dinner, speeches, cake]);

    expect(currentSlot).toMatchObject({ step: dinner, followingSteps: [speeches] });
  });

  it('keeps both steps that share a time', () => {
    const sparklers = createTestRunStep({ time: '00:15' });

    const { currentSlot } = createTimelineAt('2027-06-13T00:20', [cake, sparklers]);

    expect(currentSlot).toMatchObject({ step: cake, followingSteps: [sparklers] });
  });

  it('lists a first step without a time separately', () => {
    expect(createTimelineAt('2027-06-12T19:00', [speeches, cake]).leadingSteps).toEqual([speeches]);
  });
});

describe('countMinutesUntil', () => {
  it('counts across midnight, rounding up', () => {
    const now = '2027-06-12T23:54:30';
    const [nextSlot] = createTimelineAt(now, [cake]).remainingSlots;

    expect(countMinutesUntil(nextSlot, new Date(now))).toBe(21);
  });
});

describe('formatCountdown', () => {
  it.each([
    [6, '6 min'],
    [65, '1 h 05'],
    [120, '2 h'],
  ])('formats %i minutes as %s', (minuteCount, expected) => {
    expect(formatCountdown(minuteCount)).toBe(expected);
  });
});

describe('draftDelay', () => {
  it('shifts the remaining steps with a time, across midnight', () => {
    const { remainingSlots } = createTimelineAt('2027-06-12T21:00', [
      dinner,
      bouquet,
      speeches,
      cake,
    ]);

    expect(draftDelay(remainingSlots, 15)).toMatchObject([
      { entityId: bouquet.id, values: { time: '00:05' } },
      { entityId: cake.id, values: { time: '00:30' } },
    ]);
  });
});
