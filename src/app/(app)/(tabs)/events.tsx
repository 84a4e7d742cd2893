import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { selectNewRequests } from '@/domain/requests';
import { EventList } from '@/features/events';
import { RequestList } from '@/features/requests';
import { useAppSelector } from '@/hooks/useWorkspace';
import { TabLayout } from '@/layouts/TabLayout';

export default function EventsTab() {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  const newRequestCount = useAppSelector(selectNewRequests).length;
  const isShowingRequests = segment === 'requests';
  const requestsLabel = newRequestCount > 0 ? `Requests · ${newRequestCount}` : 'Requests';

  return (
    <TabLayout title="Events">
      <View className="px-4 pt-3">
        <SegmentedControl
          options={[
            { value: 'events', label: 'Events' },
            { value: 'requests', label: requestsLabel },
          ]}
          selectedValue={isShowingRequests ? 'requests' : 'events'}
          onSelect={(value) => router.setParams({ segment: value })}
        />
      </View>
      {isShowingRequests ? <RequestList /> : <EventList />}
    </TabLayout>
  );
}
