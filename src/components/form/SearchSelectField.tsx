import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ListSheet } from '@/components/sheets/ListSheet';
import { NoResultsView } from '@/components/ui/EmptyView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { createSearchText, filterByQuery } from '@/utils/search';
import type { FormFieldProps } from './field-props';
import { PickerField } from './PickerField';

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
  const { options, ...fieldProps } = props;
  return (
    <PickerField
      {...fieldProps}
      placeholder="Choose one"
      formatValue={(value) => options.find((option) => option.value === value)?.label ?? value}
      renderPicker={({ value, onChange, onClose }) => (
        <OptionPicker
          title={props.label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}
