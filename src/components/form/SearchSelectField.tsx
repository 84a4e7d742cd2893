import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ListSheet } from '@/components/sheets/ListSheet';
import { NoResultsView } from '@/components/ui/EmptyView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { createSearchText, filterByQuery } from '@/utils/search';
import type { FormFieldProps } from './field-props';
import { SelectField } from './SelectField';

export interface SelectOption {
  value: string;
  label: string;
  description: string;
}

interface OptionPickerProps {
  title: string;
  options: SelectOption[];
  selectedValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

function OptionPicker({ title, options, selectedValue, onSelect, onClose }: OptionPickerProps) {
  const [query, setQuery] = useState('');
  const matches = filterByQuery(options, query, ({ label, description }) =>
    createSearchText([label, description]),
  );
  const selectedFirst = [
    ...matches.filter((option) => option.value === selectedValue),
    ...matches.filter((option) => option.value !== selectedValue),
  ];

  return (
    <ListSheet
      title={title}
      onClose={onClose}
      header={<SearchField placeholder="Search" value={query} onChangeText={setQuery} />}
      items={selectedFirst}
      getKey={(option) => option.value}
      renderItem={({ value, label, description }) => (
        <ListRow
          title={label}
          subtitle={description}
          trailing={value === selectedValue ? <Icon name="checkmark" color="info" /> : null}
          onPress={() => {
            onSelect(value);
            onClose();
          }}
        />
      )}
      emptyView={<NoResultsView />}
    />
  );
}

interface SearchSelectFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  string
> {
  icon: IconName;
  options: SelectOption[];
}

/** One of many options, picked from a searchable sheet. */
export function SearchSelectField<Values extends FieldValues>(
  props: SearchSelectFieldProps<Values>,
) {
  const { control, name, label, hint, icon, options } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const picker = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SelectField
        ref={ref}
        label={label}
        hint={hint}
        errorMessage={error?.message}
        icon={icon}
        valueText={selectedOption?.label ?? (value || undefined)}
        placeholder="Choose one"
        onPress={picker.open}
      />
      {picker.isOpen && (
        <OptionPicker
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
