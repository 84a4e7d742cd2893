import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EquipmentItemRecord } from '@/services/api/generated';
import { formatCount, formatNumber } from '@/utils/text';
import { selectItemGroups } from '../utils/inventory-selectors';
import type { Quantities } from '../utils/quantity-links';
import { InventoryPicker } from './InventoryPicker';
import { QuantityRow } from './QuantityRow';

interface PackContentsFieldProps {
  quantities: Quantities;
  onChange: (quantities: Quantities) => void;
}

/** An item reduced to 0 stays listed until the pack is saved, so that it can be added back. */
export function PackContentsField({ quantities, onChange }: PackContentsFieldProps) {
  const picker = useDisclosure();
  const items = useAppSelector(selectItemGroups)
    .flatMap((group) => group.entries)
    .filter((item) => item.id in quantities);
  const unitCount = items.reduce((total, item) => total + (quantities[item.id] ?? 0), 0);

  function renderItem({ id, name, quantityOwned }: EquipmentItemRecord) {
    const quantity = quantities[id] ?? 0;
    return (
      <QuantityRow
        key={id}
        name={name}
        subtitle={`You own ${formatNumber(quantityOwned)}`}
        warning={
          quantity > quantityOwned ? `${formatNumber(quantity - quantityOwned)} short` : undefined
        }
        quantity={quantity}
        onChange={(newQuantity) => onChange({ ...quantities, [id]: newQuantity })}
      />
    );
  }

  return (
    <>
      <SectionHeader title="In this pack" caption={formatCount(unitCount, 'item')} />
      {items.length === 0 ? (
        <Text color="secondary">Add the items that always go out together.</Text>
      ) : (
        <ListCard>{items.map(renderItem)}</ListCard>
      )}
      <Button label="Add items" icon="add" variant="secondary" onPress={picker.open} />
      {picker.isOpen && (
        <InventoryPicker
          title="Add items"
          renderItem={renderItem}
          footer={<Button label="Done" onPress={picker.close} />}
          onClose={picker.close}
        />
      )}
    </>
  );
}
