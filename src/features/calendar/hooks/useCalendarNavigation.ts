import { useState } from 'react';
import { useToday } from '@/hooks/useNow';
import { addDays, getMonth } from '@/utils/dates';
import { DAYS_PER_WEEK, getMonthStart } from '../utils/periods';

/** -1 is the previous period, and 1 the next. */
export type Direction = -1 | 1;

export type CalendarNavigation = ReturnType<typeof useCalendarNavigation>;

/** The date that all views share. Until the user moves, it follows today past midnight. */
export function useCalendarNavigation() {
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? today;

  function moveByMonth(direction: Direction) {
    const monthStart = getMonthStart(date, direction);
    setChosenDate(getMonth(monthStart) === getMonth(today) ? undefined : monthStart);
  }

  return {
    today,
    date,
    selectDate: (newDate: string) => setChosenDate(newDate),
    selectToday: () => setChosenDate(undefined),
    moveByMonth,
    moveByWeek: (direction: Direction) => setChosenDate(addDays(date, direction * DAYS_PER_WEEK)),
  };
}
