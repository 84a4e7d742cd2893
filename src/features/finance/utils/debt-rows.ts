import { sumCents } from '@/domain/finance';
import type { Debt } from '@/domain/payments';
import { getEventTimeRange } from '@/domain/time-range';
import { getLocalMinuteNumber } from '@/utils/dates';

export type DebtListRow = Debt | { title: string; totalCents: number };

function listSection(title: string, debts: Debt[]): DebtListRow[] {
  const totalCents = sumCents(debts, (debt) => debt.remainingCents);
  return debts.length === 0 ? [] : [{ title, totalCents }, ...debts];
}

/** Lists past events first. An event is upcoming until it ends or is marked completed. */
export function listDebtRows(debts: Debt[], now: Date): DebtListRow[] {
  const nowMinuteNumber = getLocalMinuteNumber(now);
  const isPast = ({ event }: Debt) =>
    event.status === 'completed' || getEventTimeRange(event).end <= nowMinuteNumber;
  const upcomingDebts = debts.filter((debt) => !isPast(debt));
  return [
    ...listSection('Past events', debts.filter(isPast)),
    ...listSection('Upcoming events', upcomingDebts),
  ];
}
