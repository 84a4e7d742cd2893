import { createSelector } from '@reduxjs/toolkit';
import { getAppointmentDate } from '@/domain/appointments';
import { selectHasClash } from '@/domain/equipment-clashes';
import { findUpcomingEvents, selectEventsByMonth, selectHasEvents } from '@/domain/event-selectors';
import {
  calculateRevenue,
  listEventMargins,
  selectMonthEvents,
  sumMarginCents,
} from '@/domain/finance';
import type { DashboardLayoutRecord, EventRecord } from '@/services/api/generated';
import { selectRecords, selectTable } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { sortByKey } from '@/utils/collections';
import { addMonths, getLocalDate, getMonth } from '@/utils/dates';

const UPCOMING_EVENT_COUNT = 5;
const CHARTED_MONTH_COUNT = 6;

const selectMonthArgument = (_state: RootState, month: string) => month;

/** The server sends a member only their own layout. */
export function selectOwnLayout(state: RootState): DashboardLayoutRecord | undefined {
  return selectRecords(state, 'dashboardLayout')[0];
}

/** True until there is an event, a request or an appointment to show. */
export function selectIsDashboardEmpty(state: RootState): boolean {
  return (
    !selectHasEvents(state) &&
    selectRecords(state, 'request').length === 0 &&
    selectRecords(state, 'appointment').length === 0
  );
}

export const selectNextEvents = createSelector(
  [selectEventsByMonth, (_state: RootState, now: Date) => now],
  (eventsByMonth, now) => {
    // An event of the previous month's last night may still be running.
    const firstMonth = addMonths(getMonth(getLocalDate(now)), -1);
    const nextEvents: EventRecord[] = [];
    for (const [month, events] of eventsByMonth) {
      if (month >= firstMonth) nextEvents.push(...findUpcomingEvents(events, now));
      if (nextEvents.length >= UPCOMING_EVENT_COUNT) break;
    }
    return nextEvents.slice(0, UPCOMING_EVENT_COUNT);
  },
);

export function selectMonthEventCount(state: RootState, month: string): number {
  return selectMonthEvents(state, month).filter((event) => event.status !== 'cancelled').length;
}

/** The events that are still to come this month and are short of equipment. */
export function selectClashingEvents(state: RootState, now: Date): EventRecord[] {
  const monthEvents = selectMonthEvents(state, getMonth(getLocalDate(now)));
  return findUpcomingEvents(monthEvents, now).filter((event) => selectHasClash(state, event));
}

export const selectAppointmentsOnDate = createSelector(
  [
    (state: RootState) => selectRecords(state, 'appointment'),
    (_state: RootState, date: string) => date,
  ],
  (appointments, date) =>
    sortByKey(
      appointments.filter((appointment) => getAppointmentDate(appointment) === date),
      (appointment) => appointment.start,
    ),
);

/** The revenue of `month` and of the months before it, oldest first. */
export const selectRevenueHistory = createSelector(
  [selectEventsByMonth, selectMonthArgument],
  (eventsByMonth, lastMonth) =>
    Array.from({ length: CHARTED_MONTH_COUNT }, (_, index) => {
      const month = addMonths(lastMonth, index + 1 - CHARTED_MONTH_COUNT);
      return { month, ...calculateRevenue(eventsByMonth.get(month) ?? []) };
    }),
);

/** The margins of `month` and later. The events that lose money come first. */
export const selectMarginsFromMonth = createSelector(
  [selectEventsByMonth, (state: RootState) => selectTable(state, 'subRental'), selectMonthArgument],
  (eventsByMonth, subRentalTable, firstMonth) => {
    const margins = [...eventsByMonth].flatMap(([month, events]) =>
      month >= firstMonth ? listEventMargins(events, subRentalTable) : [],
    );
    const losses = margins.filter((margin) => margin.marginCents < 0);
    return {
      totalCents: sumMarginCents(margins),
      lossCount: losses.length,
      margins: [...losses, ...margins.filter((margin) => margin.marginCents >= 0)],
    };
  },
);
