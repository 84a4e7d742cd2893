const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '’': "'",
};

/** Removes differences of case, accents and spacing. */
export function normaliseText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđ’]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

export function createSearchText(fields: (string | null | undefined)[]): string {
  return normaliseText(fields.join(' '));
}

/** Keeps the items whose `createSearchText` result contains every word of `query`. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const normalisedQuery = normaliseText(query);
  if (normalisedQuery === '') return items;
  return normalisedQuery
    .split(' ')
    .reduce((matches, word) => matches.filter((item) => getSearchText(item).includes(word)), items);
}
