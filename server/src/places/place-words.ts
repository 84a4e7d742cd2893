import { foldText } from '../text/fold-text.js';

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** Splits text into lower-case words without accents. Numbers, such as postcodes, are dropped. */
export function splitPlaceWords(text: string): string[] {
  return foldText(text).match(/\p{L}+/gu) ?? [];
}

export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Returns a key that is equal for `Saint-Étienne` and `st etienne`. */
export function getNameKey(words: string[]): string {
  return words.map(abbreviateWord).join(' ');
}

/** Adds the other form of each word that has an abbreviation, and removes duplicates. */
export function addWordVariants(words: string[]): string[] {
  const variants = new Set(words);
  for (const [fullForm, abbreviation] of ABBREVIATIONS) {
    if (words.includes(fullForm)) variants.add(abbreviation);
    if (words.includes(abbreviation)) variants.add(fullForm);
  }
  return [...variants];
}
