import { readFile, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { PLACE_LIST_PATH, type PlaceRow } from '../src/places/place-list.js';
import { createNameSearchText, getNameKey, splitPlaceWords } from '../src/places/place-words.js';

type City = ReturnType<typeof parseCity>;

/** GeoNames feature codes of historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLCH', 'PPLQ', 'PPLW'];
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 200_000;
/** A capitalised name in Latin script. Excludes airport codes and lower-case transliterations. */
const ALTERNATE_NAME_PATTERN = /^(?=.*\p{Ll})\p{Lu}[\p{Script=Latin} '-]+$/u;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const toNameKey = (name: string) => getNameKey(splitPlaceWords(name));

const roundDegrees = (degrees: number) => Number(degrees.toFixed(4));

/** Parses one line of a GeoNames dump. Its readme.txt lists the columns. */
function parseCity(line: string) {
  const columns = line.split('\t');
  const getColumn = (index: number) => columns[index] ?? '';
  return {
    geonameId: Number(getColumn(0)),
    name: getColumn(1),
    asciiName: getColumn(2),
    alternateNames: getColumn(3).split(','),
    latitude: Number(getColumn(4)),
    longitude: Number(getColumn(5)),
    featureCode: getColumn(7),
    countryCode: getColumn(8),
    admin1Code: getColumn(10),
    population: Number(getColumn(14)),
  };
}

function formatRegion({ countryCode, admin1Code }: City): string {
  const countryName = countryNames.of(countryCode) ?? countryCode;
  return countryCode === 'US' && admin1Code ? `${admin1Code}, ${countryName}` : countryName;
}

function listAlternateNameKeys({ name, alternateNames, population }: City): string[] {
  if (population < MIN_POPULATION_FOR_ALTERNATE_NAMES) return [];
  const nameKeys = new Set(
    alternateNames.filter((alternate) => ALTERNATE_NAME_PATTERN.test(alternate)).map(toNameKey),
  );
  nameKeys.delete(toNameKey(name));
  return [...nameKeys];
}

function toPlaceRow(city: City): PlaceRow {
  const { geonameId, name, asciiName, latitude, longitude } = city;
  return [
    geonameId,
    name,
    formatRegion(city),
    roundDegrees(latitude),
    roundDegrees(longitude),
    createNameSearchText(name, asciiName),
    listAlternateNameKeys(city),
  ];
}

const [dumpPath] = process.argv.slice(2);
if (!dumpPath) throw new Error('Usage: npm run generate:places -- <path of cities500.txt>');

const dump = await readFile(dumpPath, 'utf8');
const lines = dump
  .trimEnd()
  .split('\n')
  .map(parseCity)
  .filter((city) => !EXCLUDED_FEATURE_CODES.includes(city.featureCode))
  .sort((first, second) => second.population - first.population)
  .map((city) => `${JSON.stringify(toPlaceRow(city))}\n`);

await writeFile(PLACE_LIST_PATH, gzipSync(lines.join(''), { level: 9 }));
console.log(`Wrote ${lines.length} places to ${PLACE_LIST_PATH}`);
