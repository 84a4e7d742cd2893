import type { Region } from '@/utils/formatter';

export type ParsedAmount = { amount: string } | { errorMessage: string };

const MAX_INTEGER_DIGIT_COUNT = 10;

/** Digits and separators, with an optional currency sign or code on either side. */
const AMOUNT_PATTERN = /^(?:[A-Z]{0,3}[$€£¥₹]|[A-Z]{3})?([\d.,]+)(?:[$€£¥₹]|[A-Z]{3})?$/;
/** Groups of three digits, or of two and then three as in India, with one separator throughout. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:(?:,\d{2,3})*,\d{3}|(?:\.\d{3})+)$/;

const NOT_AN_AMOUNT = { errorMessage: 'Enter an amount, such as 1200 or 1200.50.' };
const TOO_MANY_DECIMALS = { errorMessage: 'Use at most 2 decimals.' };

/** Reads an amount as people type it, and returns it in the API's format. Empty text is zero. */
export function parseAmountInput(
  text: string,
  region: Pick<Region, 'groupSeparator'>,
): ParsedAmount {
  const compactText = text.replace(/[\s'’]/g, '').toUpperCase();
  if (compactText === '') return { amount: '0.00' };
  if (/^\D*[-−]/.test(compactText)) return { errorMessage: "An amount can't be negative." };

  const number = AMOUNT_PATTERN.exec(compactText)?.[1];
  if (!number || !/\d/.test(number)) return NOT_AN_AMOUNT;

  const [, integerPart = number, fraction = ''] = /^(.*)[.,](\d{0,2})$/.exec(number) ?? [];
  const separators = integerPart.match(/[.,]/g) ?? [];
  // A single separator before three digits is ambiguous, so the phone's region decides.
  const isAmbiguous = integerPart === number && separators.length === 1;
  if (isAmbiguous && separators[0] !== region.groupSeparator) return TOO_MANY_DECIMALS;
  if (separators.length > 0 && !GROUPED_INTEGER_PATTERN.test(integerPart)) {
    return integerPart === number ? TOO_MANY_DECIMALS : NOT_AN_AMOUNT;
  }

  const digits = String(Number(integerPart.replace(/[.,]/g, '')));
  if (Number(digits) >= 10 ** MAX_INTEGER_DIGIT_COUNT)
    return { errorMessage: 'That amount is too large.' };
  return { amount: `${digits}.${fraction.padEnd(2, '0')}` };
}

/** The text that an amount field starts with. Zero is shown as an empty field. */
export function formatAmountInput(
  amount: string,
  region: Pick<Region, 'decimalSeparator'>,
): string {
  return amount === '0.00' ? '' : amount.replace('.', region.decimalSeparator);
}
