import type { SubRentalRecord } from '@/services/api/generated';
import { convertToCents } from './money';

export type SubRentalPricing = Pick<SubRentalRecord, 'clientPrice' | 'supplierCost' | 'quantity'>;

/** `supplierCost` is per unit, and `clientPrice` is for all units. */
export function calculateMarginCents({
  clientPrice,
  supplierCost,
  quantity,
}: SubRentalPricing): number {
  return convertToCents(clientPrice) - convertToCents(supplierCost) * quantity;
}

export function calculateTotalMarginCents(subRentals: SubRentalPricing[]): number {
  return subRentals.reduce((total, subRental) => total + calculateMarginCents(subRental), 0);
}
