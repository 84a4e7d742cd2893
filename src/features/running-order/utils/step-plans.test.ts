import { createTestEvent, createTestRunStep } from '@test/factories';
import { createPlanFromEvent, shiftPlan } from './step-plans';

const createPlan = (startTime, times) => ({
  startTime,
  steps: times.map((time) => ({ time, label: 'Step' })),
});

const getTimes = (steps) => steps.map((step) => step.time);

describe('shiftPlan', () => {
  it('shifts later across midnight', () => {
    const steps = shiftPlan(createPlan('18:00', ['18:00', null, '23:30']), '19:30');

    expect(getTimes(steps)).toEqual(['19:30', null, '01:00']);
  });

  it('shifts earlier across midnight', () => {
    expect(getTimes(shiftPlan(createPlan('18:00', ['00:15']), '16:00'))).toEqual(['22:15']);
  });

  it('keeps the times for an event without a start time', () => {
    expect(getTimes(shiftPlan(createPlan('18:00', ['19:30']), null))).toEqual(['19:30']);
  });
});

describe('createPlanFromEvent', () => {
  it('starts at the first time if the event has no start time', () => {
    const steps = [createTestRunStep({ time: null }), createTestRunStep({ time: '20:15' })];

    const plan = createPlanFromEvent(createTestEvent({ startTime: null }), steps);

    expect(plan.startTime).toBe('20:15');
  });
});
