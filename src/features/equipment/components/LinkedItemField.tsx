import { SelectField } from '@/components/form/SelectField';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecord } from '@/hooks/useRecords';
import { getCategoryStyle } from '../constants/equipment-styles';
import { InventoryPicker } from './InventoryPicker';

interface LinkedItemFieldProps {
  itemId: string | null;
  onChange: (itemId: string | null) => void;
}

export function LinkedItemField({ itemId, onChange }: LinkedItemFieldProps) {
  const linkedItem = useRecord('equipmentItem', itemId);
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        label="In place of"
        hint="Choose an item you're short of, and this event needs that many fewer of your own."
        icon="cube-outline"
        valueText={linkedItem?.name}
        placeholder="Nothing, it's an extra"
        onPress={picker.open}
        onClear={() => onChange(null)}
      />
      {picker.isOpen && (
        <InventoryPicker
          title="In place of which item?"
          onClose={picker.close}
          renderItem={(item) => (
            <ListRow
              title={item.name}
              leading={<IconTile {...getCategoryStyle(item.category)} />}
              trailing={null}
              onPress={() => {
                onChange(item.id);
                picker.close();
              }}
            />
          )}
        />
      )}
    </>
  );
}
