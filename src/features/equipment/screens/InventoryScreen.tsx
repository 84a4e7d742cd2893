import { useState } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabLayout } from '@/layouts/TabLayout';
import { InventoryList, type InventorySection } from '../components/InventoryList';

const SECTION_OPTIONS = [
  { value: 'items', label: 'Items' },
  { value: 'packs', label: 'Packs' },
] as const;

export function InventoryScreen() {
  const [section, setSection] = useState<InventorySection>('items');
  return (
    <TabLayout title="Inventory">
      <View className="px-4 pt-4">
        <SegmentedControl options={SECTION_OPTIONS} selectedValue={section} onSelect={setSection} />
      </View>
      <InventoryList key={section} section={section} />
    </TabLayout>
  );
}
