import { foldCell, type Cell } from '../cells/cell.js';

export interface FieldDefinition {
  label: string;
  /** The headers that name the field, most specific first. The label is one of them. */
  headers: string[];
  /** Whether every matching column is guessed, instead of only the best one. */
  acceptsSeveralColumns?: boolean;
}

export const MAX_HEADER_LENGTH = 100;

const IGNORED_WORD_PATTERN = /^(\d+|of|the|value|d|de|des|du|l|la|le|en|eur|usd|gbp|ht|ttc)$/;

/** Reduces `Phone 1 - Value` to `phone`, and `Montant de l'acompte (€)` to `montantacompte`. */
export function createHeaderKey(header: Cell): string {
  return foldCell(String(header).slice(0, MAX_HEADER_LENGTH))
    .replace(/\(?%\)?/, ' percent ')
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .split(/[^\p{L}\d]+/u)
    .filter((word) => !IGNORED_WORD_PATTERN.test(word))
    .join('');
}

/** Matches a file's headers with the fields of one record type. */
export class FieldMatcher {
  private readonly headerKeysByField: Map<string, string[]>;

  constructor(private readonly fields: Record<string, FieldDefinition>) {
    this.headerKeysByField = new Map(
      Object.entries(fields).map(([field, { label, headers }]) => [
        field,
        [label, ...headers].map(createHeaderKey),
      ]),
    );
  }

  hasField(field: string): boolean {
    return this.headerKeysByField.has(field);
  }

  /** Returns 0 for the field's best header, and the highest rank for one that does not name it. */
  getHeaderRank(field: string, header: string): number {
    const headerKeys = this.headerKeysByField.get(field) ?? [];
    const index = headerKeys.indexOf(createHeaderKey(header));
    return index === -1 ? headerKeys.length : index;
  }

  /** Returns the field of each recognised header. Earlier fields have priority. */
  guessFields(headers: string[]): Map<string, string> {
    const fieldsByHeader = new Map<string, string>();
    const columns = headers.map((header) => ({ header, key: createHeaderKey(header) }));
    for (const [field, headerKeys] of this.headerKeysByField) {
      const matches = headerKeys
        .flatMap((headerKey) => columns.filter(({ key }) => key === headerKey))
        .filter(({ header }) => !fieldsByHeader.has(header));
      const guesses = this.fields[field]?.acceptsSeveralColumns ? matches : matches.slice(0, 1);
      for (const { header } of guesses) fieldsByHeader.set(header, field);
    }
    return fieldsByHeader;
  }
}
