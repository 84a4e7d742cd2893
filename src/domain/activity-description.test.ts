import { createFormatter } from '@/utils/formatter';
import { TEST_REGION } from '@test/factories';
import { formatActivityDescription } from './activity-description';

describe('formatActivityDescription', () => {
  it.each([
    ['en-US', { text: '19 June', format: 'dayAndMonth', value: '2027-06-19' }, 'to June 19'],
    ['en-US', { text: '19:30', format: 'time', value: '19:30' }, 'to 7:30\u00a0PM'],
    ['de-DE', { text: '€1,350.50', format: 'amount', value: '1350.50' }, 'to 1.350,50\u00a0€'],
  ])('in %s formats %j as "%s"', (languageTag, part, expected) => {
    const region = { ...TEST_REGION, languageTag, uses24HourClock: false };
    const entry = { descriptionParts: [{ text: 'to ' }, part] };

    expect(formatActivityDescription(entry, createFormatter(region, 'EUR'))).toBe(expected);
  });

  it("uses the server's sentence for a cached entry without parts", () => {
    const entry = { description: 'moved the date to 19 June' };

    expect(formatActivityDescription(entry, createFormatter(TEST_REGION, 'EUR'))).toBe(
      'moved the date to 19 June',
    );
  });
});
