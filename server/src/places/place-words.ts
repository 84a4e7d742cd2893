import { foldText } from '../text/fold-text.js';

export const KEY_SEPARATOR = '|';

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

const COUNTRY_ALIASES = new Map([
  ['United Kingdom', ['uk', 'england', 'scotland', 'wales']],
  ['United States', ['usa']],
]);

/** Splits text into lower-case words without accents. Drops any with a digit, such as `OX1 4AP`. */
export function splitPlaceWords(text: string): string[] {
  return foldText(text).match(/(?<![\p{L}\d])\p{L}+(?![\p{L}\d])/gu) ?? [];
}

/** Splits a region's name into words, and adds its country's other names. */
export function listRegionWords(regionName: string): string[] {
  const countryName = regionName.split(', ').at(-1) ?? '';
  return [...splitPlaceWords(regionName), ...(COUNTRY_ALIASES.get(countryName) ?? [])];
}

function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Returns a key that is equal for `Saint-Étienne` and `st etienne`. */
export function getNameKey(words: string[]): string {
  return words.map(abbreviateWord).join(' ');
}

/** Adds the other form of each word that has an abbreviation, and removes duplicates. */
function addWordVariants(words: string[]): string[] {
  const variants = new Set(words);
  ABBREVIATIONS.forEach((abbreviation, fullForm) => {
    if (words.includes(fullForm)) variants.add(abbreviation);
    if (words.includes(abbreviation)) variants.add(fullForm);
  });
  return Array.from(variants);
}

/** Precedes each word with a space, so that a word prefix is a substring with a leading space. */
export function toSearchText(words: string[]): string {
  return ['', ...words].join(' ');
}

/** Returns the name's key, a separator, then its other spellings: ` st etienne | saint`. */
export function createNameSearchText(name: string, asciiName: string): string {
  const nameWords = splitPlaceWords(name);
  const keyWords = nameWords.map(abbreviateWord);
  const otherWords = addWordVariants([...nameWords, ...splitPlaceWords(asciiName)]).filter(
    (word) => !keyWords.includes(word),
  );
  return toSearchText([...keyWords, KEY_SEPARATOR, ...otherWords]);
}
