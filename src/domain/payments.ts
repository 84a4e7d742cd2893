import { createSelector } from '@reduxjs/toolkit';
import type { EventRecord } from '@/services/api/generated';
import { draftUpdate, type MutationDraft } from '@/sync/mutation-drafts';
import { selectEventsInDateOrder } from './event-selectors';
import { isBooked } from './finance';
import { calculateBalanceDueCents, convertToAmount, convertToCents, isDepositDue } from './money';

type PaymentValues = Pick<EventRecord, 'depositPaid' | 'balanceReceivedAmount'>;

export interface Debt {
  event: EventRecord;
  remainingCents: number;
}

/** The balance due less what was received of it. Negative if the client has overpaid. */
export function calculateRemainingCents(
  event: PaymentValues & Pick<EventRecord, 'fee' | 'depositAmount'>,
): number {
  return calculateBalanceDueCents(event) - convertToCents(event.balanceReceivedAmount);
}

function getUnpaidDepositCents({ depositAmount, depositPaid }: EventRecord): number {
  return depositPaid ? 0 : convertToCents(depositAmount);
}

/** The payment that settles the deposit. A smaller amount received is a part payment of it. */
export function calculateDepositDueCents(event: EventRecord): number {
  const depositCents = getUnpaidDepositCents(event);
  const receivedCents = convertToCents(event.balanceReceivedAmount);
  if (receivedCents < depositCents) return depositCents - receivedCents;
  return Math.min(depositCents, Math.max(0, calculateRemainingCents(event)));
}

/**
 * Returns the event's values after a payment. An unpaid deposit is settled first, once the
 * payments cover it, so that the same money cannot be counted again by marking the deposit paid.
 */
export function applyPayment(event: EventRecord, paymentCents: number): PaymentValues {
  const receivedCents = convertToCents(event.balanceReceivedAmount) + paymentCents;
  const depositCents = getUnpaidDepositCents(event);
  const settlesDeposit = depositCents > 0 && receivedCents >= depositCents;
  return {
    depositPaid: event.depositPaid || settlesDeposit,
    balanceReceivedAmount: convertToAmount(receivedCents - (settlesDeposit ? depositCents : 0)),
  };
}

/** `values` show until the next pull. The server adds `paymentAmount` to its own total instead. */
export function draftPayment(event: EventRecord, paymentCents: number): MutationDraft {
  return {
    ...draftUpdate('event', event, applyPayment(event, paymentCents)),
    paymentAmount: convertToAmount(paymentCents),
  };
}

/** Returns the event's values once its deposit is paid, counting a part payment towards it. */
export function settleDeposit(event: EventRecord): PaymentValues {
  return { ...applyPayment(event, calculateDepositDueCents(event)), depositPaid: true };
}

export const selectEventsWithDepositDue = createSelector([selectEventsInDateOrder], (events) =>
  events.filter(isDepositDue),
);

/** The booked events that are not paid in full, oldest first. */
export const selectDebts = createSelector([selectEventsInDateOrder], (events): Debt[] =>
  events
    .filter(isBooked)
    .map((event) => ({ event, remainingCents: calculateRemainingCents(event) }))
    .filter((debt) => debt.remainingCents > 0),
);
