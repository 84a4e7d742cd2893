import type { EventValues } from './events.schemas.js';

type PaymentValues = Pick<EventValues, 'depositPaid' | 'balanceReceivedAmount'>;

function convertToCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

/** Adds a payment, which settles an unpaid deposit first. The app's `applyPayment` previews this. */
export function applyPayment(event: EventValues, paymentAmount: string): PaymentValues {
  const receivedCents = convertToCents(event.balanceReceivedAmount) + convertToCents(paymentAmount);
  const depositCents = event.depositPaid ? 0 : convertToCents(event.depositAmount);
  const settlesDeposit = depositCents > 0 && receivedCents >= depositCents;
  const balanceCents = receivedCents - (settlesDeposit ? depositCents : 0);
  return {
    depositPaid: event.depositPaid || settlesDeposit,
    balanceReceivedAmount: (balanceCents / 100).toFixed(2),
  };
}
