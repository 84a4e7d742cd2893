import { foldCell, type Cell } from './cell.js';

const UNIT_PATTERN = /^[x×]|(x|×|pcs?|pieces?|units?|unites?|ms|s|sec)$/g;
const GROUP_SEPARATOR_PATTERN = /(?<=\d)[,.](?=\d{3}(?:[,.]|$))/g;
const NUMBER_PATTERN = /^\d+(\.\d+)?(e\+?\d+)?$/;

/** Parses `2`, `x2`, `2.0`, `1,200` or `215093 ms`. Returns undefined for anything else. */
export function parseWholeNumber(cell: Cell): number | undefined {
  if (typeof cell === 'number') return Number.isInteger(cell) ? cell : undefined;
  const text = foldCell(cell)
    .replace(/\s/g, '')
    .replace(UNIT_PATTERN, '')
    .replace(GROUP_SEPARATOR_PATTERN, '')
    .replace(',', '.');
  return NUMBER_PATTERN.test(text) ? parseWholeNumber(Number(text)) : undefined;
}
