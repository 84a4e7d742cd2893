import { CellError, foldCell, type Cell } from './cell.js';

const CURRENCY_CODES = Intl.supportedValuesOf('currency').join('|').toLowerCase();
const CURRENCY_PATTERN = new RegExp(
  `(?:us|ca|au|nz)?\\p{Sc}|euros?|dollars?|pounds?|${CURRENCY_CODES}|ttc|ht|[.,]-$`,
  'gu',
);
const EXPONENT_PATTERN = /^\d(\.\d+)?e[+-]?\d{1,2}$/;
const AMOUNT_PATTERN =
  /^(?<units>\d+|[1-9]\d{0,2}(?<groupSeparator>[.,])\d{3}(?:\k<groupSeparator>\d{3})*)(?:(?<decimalSeparator>[.,])(?<decimals>\d{1,2}))?$/;

function removeCurrency(text: string): string {
  return foldCell(text)
    .replace(/(?<=\d)€(?=\d{2}$)/, ',')
    .replace(CURRENCY_PATTERN, '')
    .replace(/[\s'’]/g, '');
}

/** Returns the characters that the cells unambiguously use as a decimal separator. */
export function findDecimalSeparators(cells: Cell[]): Set<string> {
  return new Set(
    cells
      .filter((cell) => typeof cell === 'string')
      .flatMap((text) => AMOUNT_PATTERN.exec(removeCurrency(text))?.groups?.decimalSeparator ?? []),
  );
}

/**
 * Parses an amount to integer cents. Amounts have at most 2 decimals, so the separator in `1,200`
 * is a group separator, unless it is one of the file's `decimalSeparators`.
 */
export function parseAmountCents(cell: Cell, decimalSeparators: Set<string>): number {
  const text = removeCurrency(String(cell));
  if (/^[-−(]/.test(text)) throw new CellError("is negative. Amounts can't be below 0.");
  if (typeof cell === 'number') return Math.round(cell * 100);
  if (EXPONENT_PATTERN.test(text)) return Math.round(Number(text) * 100);

  const { units, groupSeparator, decimalSeparator, decimals } =
    AMOUNT_PATTERN.exec(text)?.groups ?? {};
  if (!units || (groupSeparator && groupSeparator === decimalSeparator)) {
    throw new CellError("isn't an amount. Write it like 1200.50, with at most 2 decimals.");
  }
  if (groupSeparator && !decimalSeparator && decimalSeparators.has(groupSeparator)) {
    throw new CellError(
      `is unclear, because other rows use "${groupSeparator}" for decimals. Write it without a thousands separator.`,
    );
  }
  return Number(units.replace(/\D/g, '')) * 100 + Number((decimals ?? '').padEnd(2, '0'));
}
