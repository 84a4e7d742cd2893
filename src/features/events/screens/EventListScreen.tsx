import { TabLayout } from '@/layouts/TabLayout';
import { EventList } from '../components/EventList';

export function EventListScreen() {
  return (
    <TabLayout title="Events">
      <EventList />
    </TabLayout>
  );
}
