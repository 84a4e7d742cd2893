import timeZones from '@vvo/tzdb/raw-time-zones.json';
import type { SelectOption } from '@/components/form/SearchSelectField';
// English names from the Unicode CLDR. Hermes has no Intl.DisplayNames or Intl.supportedValuesOf.
import currencyNames from './currency-names.json';

// Not localeCompare, which is slow on Hermes: the lists are sorted when the module loads.
function compareLabels(first: SelectOption, second: SelectOption): number {
  return first.label < second.label ? -1 : 1;
}

export const CURRENCY_OPTIONS: SelectOption[] = Object.entries(currencyNames)
  .map(([code, name]) => ({ value: code, label: name, description: code }))
  .sort(compareLabels);

export const TIME_ZONE_OPTIONS: SelectOption[] = timeZones
  .map(({ name, countryName, mainCities }) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    description: `${countryName} · ${mainCities.join(', ')}`,
  }))
  .sort(compareLabels);
