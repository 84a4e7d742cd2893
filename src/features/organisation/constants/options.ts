import timeZones from '@vvo/tzdb/raw-time-zones.json';
import type { SelectOption } from '@/components/form/SearchSelectField';
import { sortByKey } from '@/utils/collections';
// English names from the Unicode CLDR. Hermes has no Intl.DisplayNames or Intl.supportedValuesOf.
import currencyNames from './currency-names.json';

// Not localeCompare, which is slow on Hermes: the lists are sorted when the module loads.
function sortByLabel(options: SelectOption[]): SelectOption[] {
  return sortByKey(options, (option) => option.label);
}

export const CURRENCY_OPTIONS = sortByLabel(
  Object.entries(currencyNames).map(([code, name]) => ({
    value: code,
    label: name,
    description: code,
  })),
);

export const TIME_ZONE_OPTIONS = sortByLabel(
  timeZones.map(({ name, countryName, mainCities }) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    description: `${countryName} · ${mainCities.join(', ')}`,
  })),
);
