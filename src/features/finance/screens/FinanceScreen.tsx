import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DetailLayout } from '@/layouts/DetailLayout';
import { DebtsTab } from '../components/DebtsTab';
import { DepositsTab } from '../components/DepositsTab';
import { RevenueTab } from '../components/RevenueTab';

const TABS = [
  { value: 'revenue', label: 'Revenue', Content: RevenueTab },
  { value: 'owed', label: 'Owed', Content: DebtsTab },
  { value: 'deposits', label: 'Deposits', Content: DepositsTab },
] as const;

export function FinanceScreen() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { value: selectedValue, Content } = TABS.find(({ value }) => value === tab) ?? TABS[0];
  return (
    <DetailLayout
      title="Finance"
      tabs={
        <View className="px-4 pb-1">
          <SegmentedControl
            options={TABS}
            selectedValue={selectedValue}
            onSelect={(value) => router.setParams({ tab: value })}
          />
        </View>
      }
    >
      <Content />
    </DetailLayout>
  );
}
