import { TEST_REGION } from '@test/factories';
import { createFormatter, formatRelativeDate } from './formatter';

const irishFormatter = createFormatter(TEST_REGION, 'EUR');
const americanFormatter = createFormatter(
  { ...TEST_REGION, languageTag: 'en-US', uses24HourClock: false },
  'USD',
);

describe('createFormatter', () => {
  it("uses the region's separators with the organisation's currency", () => {
    const formatter = createFormatter({ ...TEST_REGION, languageTag: 'de-DE' }, 'GBP');

    expect(formatter.formatAmount(120_050)).toBe('1.200,50\u00a0£');
  });

  it('writes a negative amount with a minus sign', () => {
    expect(irishFormatter.formatAmount(-2_000)).toBe('−€20.00');
  });

  it('shortens an amount only if it has no cents', () => {
    expect([120_000, 120_050].map(irishFormatter.formatShortAmount)).toEqual([
      '€1,200',
      '€1,200.50',
    ]);
  });

  it('orders day and month as the region does', () => {
    expect(irishFormatter.formatFullDate('2027-06-12')).toBe('Saturday 12 June 2027');
    expect(americanFormatter.formatFullDate('2027-06-12')).toBe('Saturday, June 12, 2027');
  });

  it('follows a 12-hour clock', () => {
    expect(americanFormatter.formatTimeRange('18:00', '00:30')).toBe('6:00\u00a0PM–12:30\u00a0AM');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-06-09', 'Today'],
    ['2027-06-10', 'Tomorrow'],
    ['2027-06-12', 'In 3 days'],
    ['2027-05-19', '3 weeks ago'],
  ])('words %s on 9 June as "%s"', (date, expected) => {
    expect(formatRelativeDate(date, '2027-06-09')).toBe(expected);
  });
});
