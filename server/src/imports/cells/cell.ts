/** A workbook's number keeps its type, because its decimal separator is not ambiguous. */
export type Cell = string | number;

/** Thrown by a cell parser. The message follows the quoted cell in the text that the user sees. */
export class CellError extends Error {}

/**
 * Converts to lower case without Latin accents, and full-width characters to their ASCII form.
 * Unlike `foldText` it keeps the marks of other scripts, which tell two names apart.
 */
export function foldCell(cell: Cell): string {
  return String(cell)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Equal for texts that differ only in case, accents or spacing. */
export function createTextKey(...texts: (string | null)[]): string {
  return texts.map((text) => foldCell(text ?? '').replace(/\s/g, '')).join('\n');
}

/** Builds a parser that returns the value whose list of spellings contains the cell. */
export function createKeywordParser<Value>(spellings: [Value, string[]][], errorMessage: string) {
  const valuesByKey = new Map(
    spellings.flatMap(([value, words]) => words.map((word) => [createTextKey(word), value])),
  );
  return (cell: Cell): Value => {
    const value = valuesByKey.get(createTextKey(String(cell)));
    if (value === undefined) throw new CellError(errorMessage);
    return value;
  };
}
