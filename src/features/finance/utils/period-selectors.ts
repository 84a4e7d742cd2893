import { createSelector } from '@reduxjs/toolkit';
import { selectEventsByMonth } from '@/domain/event-selectors';
import {
  calculateOpenQuotes,
  calculateRevenue,
  isBooked,
  listEventMargins,
  sumCents,
  sumMarginCents,
  type EventMargin,
  type FeeTotal,
} from '@/domain/finance';
import { calculateRemainingCents } from '@/domain/payments';
import type { EventRecord } from '@/services/api/generated';
import { selectTable } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { concatenateLists } from '@/utils/collections';
import { addMonths } from '@/utils/dates';

export interface MonthComparison {
  /** `YYYY-MM` */
  month: string;
  revenue: FeeTotal;
  /** The same month of the year before. */
  previousRevenue: FeeTotal;
}

/** The figures of the events dated in a year or a month. */
export interface FinancePeriod {
  events: EventRecord[];
  months: MonthComparison[];
  revenue: FeeTotal;
  openQuotes: FeeTotal;
  receivedCents: number;
  owedCents: number;
  margins: EventMargin[];
  marginCents: number;
}

const MONTHS_PER_YEAR = 12;

function listMonths(period: string): string[] {
  if (period.includes('-')) return [period];
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${period}-01`, index));
}

/** `period` is `YYYY` or `YYYY-MM`. */
export const selectFinancePeriod = createSelector(
  [
    selectEventsByMonth,
    (state: RootState) => selectTable(state, 'subRental'),
    (_state: RootState, period: string) => period,
  ],
  (eventsByMonth, subRentalTable, period): FinancePeriod => {
    const listEvents = (month: string) => eventsByMonth.get(month) ?? [];
    const months = listMonths(period).map((month) => ({
      month,
      revenue: calculateRevenue(listEvents(month)),
      previousRevenue: calculateRevenue(listEvents(addMonths(month, -MONTHS_PER_YEAR))),
    }));
    const events = concatenateLists(months.map(({ month }) => listEvents(month)));
    const revenue = calculateRevenue(events);
    const remainders = events.filter(isBooked).map(calculateRemainingCents);
    const margins = listEventMargins(events, subRentalTable);
    return {
      events,
      months,
      revenue,
      openQuotes: calculateOpenQuotes(events),
      receivedCents: revenue.cents - sumCents(remainders, (cents) => cents),
      // One client's overpayment does not reduce what the others owe.
      owedCents: sumCents(remainders, (cents) => Math.max(0, cents)),
      margins,
      marginCents: sumMarginCents(margins),
    };
  },
);

/**
 * Sums a period's revenue and that of the year before. A year in progress is compared up to
 * `currentMonth` only, which `lastMonth` then names, since its later months are still filling.
 */
export function compareWithPreviousYear(months: MonthComparison[], currentMonth: string) {
  const startedMonths = months.filter(({ month }) => month <= currentMonth);
  const isInProgress = startedMonths.length > 0 && startedMonths.length < months.length;
  const comparedMonths = isInProgress ? startedMonths : months;
  return {
    cents: sumCents(comparedMonths, (month) => month.revenue.cents),
    previousCents: sumCents(comparedMonths, (month) => month.previousRevenue.cents),
    lastMonth: isInProgress ? currentMonth : undefined,
  };
}
