import { foldText } from '../text/fold-text.js';

/** Splits text at spaces and punctuation into lower-case words without accents. */
export function splitIntoWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the text's letters and digits: `AC/DC` gives `acdc`. */
export function removeSeparators(text: string): string {
  return splitIntoWords(text).join('');
}

/**
 * Lists the terms under which a name is indexed, so that a query matches with or without its
 * punctuation: `Don't Stop` gives `don`, `t`, `stop`, `dont` and `dontstop`.
 */
export function listIndexTerms(name: string): string[] {
  const spelledName = name.replaceAll('&', ' and ');
  const terms = [
    ...splitIntoWords(spelledName),
    ...spelledName.split(' ').map(removeSeparators),
    removeSeparators(name),
  ];
  return [...new Set(terms)];
}

/** Lists the variants of `word` with two adjacent letters swapped. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}
