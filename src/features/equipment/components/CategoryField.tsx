import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FormFieldProps } from '@/components/form/field-props';
import { SelectField } from '@/components/form/SelectField';
import { ListSheet } from '@/components/sheets/ListSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useWorkspace';
import { filterByQuery, normaliseText } from '@/utils/search';
import { getCategoryStyle, SUGGESTED_CATEGORIES } from '../constants/equipment-styles';
import { selectItemGroups } from '../utils/inventory-selectors';

interface CategoryPickerProps {
  onSelect: (category: string) => void;
  onClose: () => void;
}

function CategoryPicker({ onSelect, onClose }: CategoryPickerProps) {
  const usedNames = useAppSelector(selectItemGroups).map((group) => group.category);
  const [query, setQuery] = useState('');
  const knownNames = [...usedNames, ...SUGGESTED_CATEGORIES.map(({ name }) => name)];
  const candidates = [...filterByQuery(knownNames, query, normaliseText), query.trim()].filter(
    Boolean,
  );
  const keys = candidates.map(normaliseText);
  const names = candidates.filter((name, index) => keys.indexOf(normaliseText(name)) === index);

  return (
    <ListSheet
      title="Choose a category"
      onClose={onClose}
      header={
        <SearchField
          placeholder="Search, or name your own"
          autoCapitalize="sentences"
          value={query}
          onChangeText={setQuery}
        />
      }
      items={names}
      getKey={(name) => name}
      renderItem={(name) => (
        <ListRow
          title={name}
          subtitle={knownNames.includes(name) ? undefined : 'New category'}
          leading={<IconTile {...getCategoryStyle(name)} />}
          trailing={null}
          onPress={() => {
            onSelect(name);
            onClose();
          }}
        />
      )}
    />
  );
}

/** The value is the category's name, or empty. */
export function CategoryField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values, string>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        ref={ref}
        label={label}
        errorMessage={error?.message}
        icon={getCategoryStyle(value).icon}
        valueText={value || undefined}
        placeholder="Choose a category"
        onPress={picker.open}
        onClear={() => onChange('')}
      />
      {picker.isOpen && <CategoryPicker onSelect={onChange} onClose={picker.close} />}
    </>
  );
}
