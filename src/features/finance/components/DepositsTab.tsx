import { View } from 'react-native';
import { DepositRow } from '@/components/records/DepositRow';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { sumCents } from '@/domain/finance';
import { calculateDepositDueCents, selectEventsWithDepositDue } from '@/domain/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ListContent } from '@/layouts/ListContent';
import { ScrollContent } from '@/layouts/ScrollContent';

export function DepositsTab() {
  const events = useAppSelector(selectEventsWithDepositDue);
  const { formatShortAmount } = useFormatter();

  if (events.length === 0) {
    return (
      <ScrollContent>
        <EmptyView
          icon="wallet"
          title="No deposits to chase"
          message="An event's deposit stays here until you mark it paid."
        />
      </ScrollContent>
    );
  }
  return (
    <ListContent
      data={events}
      keyExtractor={(event) => event.id}
      ListHeaderComponent={
        <View className="pb-3">
          <SectionHeader
            title="Unconfirmed deposits"
            caption={`${formatShortAmount(sumCents(events, calculateDepositDueCents))} due`}
          />
        </View>
      }
      renderItem={({ item }) => (
        <Card className="px-4">
          <DepositRow event={item} />
        </Card>
      )}
    />
  );
}
