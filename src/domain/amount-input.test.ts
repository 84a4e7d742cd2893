import { parseAmountInput } from './amount-input';

describe('parseAmountInput', () => {
  it.each([
    ['123,00', '123.00'],
    ['1 200,50', '1200.50'],
    ['1,200.50', '1200.50'],
    ['1.200,50', '1200.50'],
    ["1'200.5", '1200.50'],
    ['€1200', '1200.00'],
    ['1200 eur', '1200.00'],
    ['1,20,000', '120000.00'],
    ['1.200.000', '1200000.00'],
    ['.5', '0.50'],
    ['007', '7.00'],
    ['', '0.00'],
  ])('reads "%s" as %s in any region', (text, amount) => {
    expect(parseAmountInput(text, { groupSeparator: ' ' })).toEqual({ amount });
  });

  it.each([
    ['1,200', ','],
    ['1.200', '.'],
  ])('reads "%s" as 1200.00 where the group separator is "%s"', (text, groupSeparator) => {
    expect(parseAmountInput(text, { groupSeparator })).toEqual({ amount: '1200.00' });
  });

  it.each([
    ['1,200', '.'],
    ['1.200', ','],
    ['0,125', ','],
    ['1,200.505', ','],
  ])(
    'names the two-decimal limit for "%s" where the group separator is "%s"',
    (text, groupSeparator) => {
      expect(parseAmountInput(text, { groupSeparator })).toEqual({
        errorMessage: 'Use at most 2 decimals.',
      });
    },
  );

  it.each([
    ['-5', "An amount can't be negative."],
    ['12k', 'Enter an amount, such as 1200 or 1200.50.'],
    ['1.2.3', 'Enter an amount, such as 1200 or 1200.50.'],
    ['10000000000', 'That amount is too large.'],
  ])('refuses "%s"', (text, errorMessage) => {
    expect(parseAmountInput(text, { groupSeparator: ',' })).toEqual({ errorMessage });
  });
});
