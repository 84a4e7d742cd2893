import type { EventRecord } from '@/services/api/generated';

/** Converts an API amount such as `"1200.50"`. */
export function convertToCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

export function convertToAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

export function calculateBalanceDueCents(
  event: Pick<EventRecord, 'fee' | 'depositAmount' | 'depositPaid'>,
): number {
  return convertToCents(event.fee) - (event.depositPaid ? convertToCents(event.depositAmount) : 0);
}

export function isDepositDue(event: EventRecord): boolean {
  const isOpen = event.status !== 'completed' && event.status !== 'cancelled';
  return isOpen && !event.depositPaid && event.depositAmount !== '0.00';
}
