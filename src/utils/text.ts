const NUMBER_FORMAT = new Intl.NumberFormat();

/** Groups the digits as the phone's locale does, as in `2,000`. */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats `1 event` or `3 events`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have text, as in `Léa Martin · 18:00`. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  const [first = '', ...others] = initials;
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** Joins each run of adjacent words: `['ac', 'dc']` gives `ac`, `acdc` and `dc`. */
export function joinAdjacentWords(words: string[]): string[] {
  return words.flatMap((_word, start) =>
    words.slice(start).map((_lastWord, offset) => words.slice(start, start + offset + 1).join('')),
  );
}
