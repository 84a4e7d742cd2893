import { formatShortMonths, getMonthRange, getMonthStart, getWeekStart } from './periods';

describe('getMonthStart', () => {
  it('does not skip February from 31 January', () => {
    expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
  });

  it('moves back across a year', () => {
    expect(getMonthStart('2027-01-15', -1)).toBe('2026-12-01');
  });
});

describe('getMonthRange', () => {
  it('includes a leap day', () => {
    expect(getMonthRange('2028-02-10').lastDate).toBe('2028-02-29');
  });
});

describe('formatShortMonths', () => {
  it.each([
    ['2027-09-06', '2027-09-12', 'Sep 2027'],
    ['2027-08-30', '2027-09-05', 'Aug – Sep 2027'],
  ])('formats %s to %s as %s', (firstDate, lastDate, expected) => {
    expect(formatShortMonths({ firstDate, lastDate })).toBe(expected);
  });
});

describe('getWeekStart', () => {
  it.each([
    ['Sunday', 0, '2027-06-13'],
    ['Monday', 1, '2027-06-07'],
    ['Saturday', 6, '2027-06-12'],
  ])('finds the week of Sunday 13 June where weeks start on %s', (_, firstWeekday, expected) => {
    expect(getWeekStart('2027-06-13', firstWeekday)).toBe(expected);
  });
});
