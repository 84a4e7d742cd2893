import type { Control, FieldValues } from 'react-hook-form';
import { SearchSelectField } from '@/components/form/SearchSelectField';
import { LAST_FIELD_PROPS, TextField } from '@/components/form/TextField';
import { CURRENCY_OPTIONS } from '../constants/options';
import type { OrganisationFormInput } from '../utils/organisation-forms';

interface OrganisationFieldsProps {
  control: Control<OrganisationFormInput, unknown, FieldValues>;
  currencyHint?: string;
}

export function OrganisationFields({ control, currencyHint }: OrganisationFieldsProps) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Organisation name"
        placeholder="Your DJ or agency name"
        hint="Clients see it on the pages that you share."
        icon="business-outline"
        autoCapitalize="words"
        {...LAST_FIELD_PROPS}
      />
      <SearchSelectField
        control={control}
        name="currency"
        label="Currency"
        hint={currencyHint}
        icon="cash-outline"
        options={CURRENCY_OPTIONS}
      />
    </>
  );
}
