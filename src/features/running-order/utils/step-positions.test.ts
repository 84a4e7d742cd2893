import { createTestEvent, createTestRunStep } from '@test/factories';
import { chooseStepIndex } from './step-positions';

const wedding = createTestEvent({ startTime: '18:00', endTime: '03:00' });
const dinner = createTestRunStep({ time: '20:00' });
const speeches = createTestRunStep({ time: null });
const cake = createTestRunStep({ time: '00:15' });

describe('chooseStepIndex', () => {
  it('moves a step whose new time is later than the next step', () => {
    expect(chooseStepIndex(wedding, [dinner, cake], { ...dinner, time: '00:30' })).toBe(1);
  });

  it('keeps the index of a step whose new time is still in order', () => {
    expect(chooseStepIndex(wedding, [dinner, speeches, cake], { ...dinner, time: '20:30' })).toBe(
      0,
    );
  });

  it('keeps the index of a dragged step whose time is unchanged', () => {
    expect(chooseStepIndex(wedding, [cake, dinner], cake)).toBe(0);
  });

  it('keeps the index of a step whose time is cleared', () => {
    expect(chooseStepIndex(wedding, [dinner, cake], { ...dinner, time: null })).toBe(0);
  });
});
