import { createTestEvent, createTestState } from '@test/factories';
import { calculateAxisMaxCents } from './chart-axis';
import { compareWithPreviousYear, selectFinancePeriod } from './period-selectors';

function calculatePeriod(period, eventValues) {
  const state = createTestState({ event: eventValues.map((values) => createTestEvent(values)) });
  return selectFinancePeriod(state, period);
}

describe('selectFinancePeriod', () => {
  it('includes the first and the last day of a year, and no other year', () => {
    const dates = ['2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01'];

    const { revenue } = calculatePeriod(
      '2027',
      dates.map((date) => ({ date, fee: '100.00' })),
    );

    expect(revenue).toEqual({ cents: 20_000, eventCount: 2 });
  });

  it('compares a month with the same month of the year before', () => {
    const { months } = calculatePeriod('2027-06', [
      { date: '2026-06-13', fee: '900.00' },
      { date: '2027-05-08', fee: '500.00' },
    ]);

    expect(months).toMatchObject([{ previousRevenue: { cents: 90_000 } }]);
  });

  it('counts a quote apart from revenue, and an inquiry as neither', () => {
    const period = calculatePeriod('2027', [
      { status: 'quoted', fee: '950.00' },
      { status: 'inquiry', fee: '400.00' },
    ]);

    expect(period).toMatchObject({ revenue: { cents: 0 }, openQuotes: { cents: 95_000 } });
  });

  it('counts a paid deposit as received', () => {
    const period = calculatePeriod('2027', [
      {
        fee: '1200.00',
        depositAmount: '300.00',
        depositPaid: true,
        balanceReceivedAmount: '100.00',
      },
    ]);

    expect(period).toMatchObject({ receivedCents: 40_000, owedCents: 80_000 });
  });

  it("does not offset one client's debt with another's overpayment", () => {
    const { owedCents } = calculatePeriod('2027', [
      { fee: '500.00' },
      { fee: '500.00', balanceReceivedAmount: '600.00' },
    ]);

    expect(owedCents).toBe(50_000);
  });
});

describe('compareWithPreviousYear', () => {
  const { months } = calculatePeriod('2027', [
    { date: '2026-01-10', fee: '100.00' },
    { date: '2026-08-15', fee: '900.00' },
    { date: '2027-01-09', fee: '150.00' },
    { date: '2027-08-14', fee: '300.00' },
  ]);

  it('compares a year in progress up to the current month', () => {
    expect(compareWithPreviousYear(months, '2027-02')).toEqual({
      cents: 15_000,
      previousCents: 10_000,
      lastMonth: '2027-02',
    });
  });

  it.each(['2026-11', '2028-02'])('compares the whole year in %s', (currentMonth) => {
    expect(compareWithPreviousYear(months, currentMonth)).toEqual({
      cents: 45_000,
      previousCents: 100_000,
    });
  });
});

describe('calculateAxisMaxCents', () => {
  it.each([
    [0, 10_000],
    [100_000, 100_000],
    [645_000, 800_000],
    [12_500_000, 20_000_000],
  ])('rounds %i up to %i', (largestCents, expected) => {
    expect(calculateAxisMaxCents(largestCents)).toBe(expected);
  });
});
