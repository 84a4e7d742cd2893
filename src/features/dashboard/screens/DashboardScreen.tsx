import { router } from 'expo-router';
import { LiveModeBanner } from '@/components/records/LiveModeBanner';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ScrollContent } from '@/layouts/ScrollContent';
import { TabLayout } from '@/layouts/TabLayout';
import { getLocalDate } from '@/utils/dates';
import { Greeting } from '../components/Greeting';
import { DASHBOARD_CARDS } from '../constants/dashboard-cards';
import { useCardKeys } from '../hooks/useCardKeys';
import { selectIsDashboardEmpty } from '../utils/card-selectors';

function FirstEventPrompt() {
  return (
    <EmptyView
      icon="musical-notes"
      title="Create your first event"
      message="Keep the venue, the music, the equipment and the fee together."
    >
      <Button label="New event" icon="add" onPress={() => router.push('/events/new')} />
      <Button
        label="Import from a spreadsheet"
        variant="plain"
        onPress={() => router.push('/import/event')}
      />
    </EmptyView>
  );
}

function DashboardCards() {
  const { cardKeys } = useCardKeys();
  const now = useNow();
  const today = getLocalDate(now);
  return (
    <>
      <Greeting now={now} />
      <LiveModeBanner />
      {cardKeys.map((key) => {
        const { title, Content } = DASHBOARD_CARDS[key];
        return <Content key={key} title={title} now={now} today={today} />;
      })}
      {cardKeys.length === 0 && (
        <EmptyView icon="grid" title="No cards on Home" message="Choose what you want to see here.">
          <Button label="Add cards" icon="add" onPress={() => router.push('/dashboard/edit')} />
        </EmptyView>
      )}
    </>
  );
}

export function DashboardScreen() {
  const isEmpty = useAppSelector(selectIsDashboardEmpty);
  return (
    <TabLayout title="Home">
      <ScrollContent>{isEmpty ? <FirstEventPrompt /> : <DashboardCards />}</ScrollContent>
    </TabLayout>
  );
}
