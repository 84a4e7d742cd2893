import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type { FormFieldProps } from '@/components/form/field-props';
import { PickerField } from '@/components/form/PickerField';
import { ListSheet } from '@/components/sheets/ListSheet';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { useAppSelector } from '@/hooks/useWorkspace';
import { filterByQuery, normaliseText } from '@/utils/search';
import { getCategoryStyle, SUGGESTED_CATEGORIES } from '../constants/equipment-styles';
import { selectItemGroups } from '../utils/inventory-selectors';

interface CategoryPickerProps {
  selectedCategory: string;
  onSelect: (category: string) => void;
  onClose: () => void;
}

function CategoryPicker({ selectedCategory, onSelect, onClose }: CategoryPickerProps) {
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
          trailing={name === selectedCategory ? <Icon name="checkmark" color="info" /> : null}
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
export function CategoryField<Values extends FieldValues>(props: FormFieldProps<Values, string>) {
  const category = useWatch({ control: props.control, name: props.name });
  return (
    <PickerField
      {...props}
      isOptional
      icon={getCategoryStyle(category).icon}
      placeholder="Choose a category"
      formatValue={(value) => value}
      renderPicker={({ value, onChange, onClose }) => (
        <CategoryPicker selectedCategory={value} onSelect={onChange} onClose={onClose} />
      )}
    />
  );
}
