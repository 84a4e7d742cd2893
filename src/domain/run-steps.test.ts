import { createTestEvent, createTestRunStep } from '@test/factories';
import {
  areStepsInTimeOrder,
  findFirstStepAfterMidnight,
  findInsertionIndex,
  sortRunSteps,
  sortStepsByTime,
} from './run-steps';

const wedding = createTestEvent({ startTime: '18:00', endTime: '03:00' });

const createSteps = (...times) => times.map((time) => createTestRunStep({ time }));

const sortTimes = (event, times) =>
  sortStepsByTime(event, createSteps(...times)).map((step) => step.time);

describe('sortRunSteps', () => {
  it('orders by position, then by id', () => {
    const steps = [
      createTestRunStep({ id: 'c', position: 10 }),
      createTestRunStep({ id: 'b', position: 2 }),
      createTestRunStep({ id: 'a', position: 2 }),
    ];

    expect(sortRunSteps(steps).map((step) => step.id)).toEqual(['a', 'b', 'c']);
  });
});

describe('sortStepsByTime', () => {
  it('orders 15:00, 23:30 and 00:15 for an event from 18:00 to 03:00', () => {
    expect(sortTimes(wedding, ['00:15', '23:30', '15:00'])).toEqual(['15:00', '23:30', '00:15']);
  });

  it('puts a step shortly after the end last', () => {
    expect(sortTimes(wedding, ['04:00', '18:00'])).toEqual(['18:00', '04:00']);
  });

  it('puts 23:00 first for an event that starts at 00:30', () => {
    const clubSet = createTestEvent({ startTime: '00:30', endTime: '05:00' });

    expect(sortTimes(clubSet, ['00:30', '23:00'])).toEqual(['23:00', '00:30']);
  });

  it('puts 00:15 after 23:30 for an event without times', () => {
    const inquiry = createTestEvent({ startTime: null, endTime: null });

    expect(sortTimes(inquiry, ['00:15', '23:30', '11:00'])).toEqual(['11:00', '23:30', '00:15']);
  });

  it('keeps a step without a time behind the step that precedes it', () => {
    expect(sortTimes(wedding, ['22:00', null, '19:00'])).toEqual(['19:00', '22:00', null]);
  });

  it('keeps leading steps without a time first', () => {
    expect(sortTimes(wedding, [null, null, '19:00'])).toEqual([null, null, '19:00']);
  });
});

describe('areStepsInTimeOrder', () => {
  it('accepts steps that cross midnight', () => {
    expect(areStepsInTimeOrder(wedding, createSteps('23:30', null, '00:15'))).toBe(true);
  });

  it('rejects a step that precedes an earlier one', () => {
    expect(areStepsInTimeOrder(wedding, createSteps('00:15', '23:30'))).toBe(false);
  });
});

describe('findInsertionIndex', () => {
  it.each([
    ['15:00', 0],
    ['23:30', 1],
    ['23:45', 1],
    ['01:00', 2],
    [null, 2],
  ])('inserts %s at index %i of 23:30 and 00:15', (time, expectedIndex) => {
    expect(findInsertionIndex(wedding, createSteps('23:30', '00:15'), time)).toBe(expectedIndex);
  });
});

describe('findFirstStepAfterMidnight', () => {
  it('counts 00:00 as the next day', () => {
    const steps = createSteps('23:59', '00:00', '01:00');

    expect(findFirstStepAfterMidnight(wedding, steps)).toBe(steps[1]);
  });
});
