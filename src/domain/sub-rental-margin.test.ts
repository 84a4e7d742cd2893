import { calculateMarginCents, calculateTotalMarginCents } from './sub-rental-margin';

describe('calculateMarginCents', () => {
  it('subtracts the cost of every unit from the price', () => {
    const subRental = { quantity: 2, supplierCost: '80.00', clientPrice: '140.00' };

    expect(calculateMarginCents(subRental)).toBe(-2_000);
  });

  it('is exactly zero for a price of 0.30 and three units at 0.10', () => {
    const subRental = { quantity: 3, supplierCost: '0.10', clientPrice: '0.30' };

    expect(calculateMarginCents(subRental)).toBe(0);
  });
});

describe('calculateTotalMarginCents', () => {
  it('offsets a loss against a profit', () => {
    const loss = { quantity: 2, supplierCost: '80.00', clientPrice: '140.00' };
    const profit = { quantity: 1, supplierCost: '220.00', clientPrice: '350.00' };

    expect(calculateTotalMarginCents([loss, profit])).toBe(11_000);
  });
});
