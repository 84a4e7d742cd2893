import { DepositRow } from '@/components/records/DepositRow';
import { ListCard } from '@/components/ui/Card';
import { selectEventsWithDepositDue } from '@/domain/payments';
import { useAppSelector } from '@/hooks/useWorkspace';
import {
  CardSection,
  EmptyRow,
  formatSeeAllLabel,
  PREVIEW_ROW_COUNT,
  type CardProps,
} from './CardSection';

export function DepositsCard({ title }: CardProps) {
  const events = useAppSelector(selectEventsWithDepositDue);
  return (
    <CardSection
      title={title}
      linkLabel={formatSeeAllLabel(events.length)}
      href="/finance?tab=deposits"
    >
      <ListCard>
        {events.slice(0, PREVIEW_ROW_COUNT).map((event) => (
          <DepositRow key={event.id} event={event} />
        ))}
        {events.length === 0 && (
          <EmptyRow
            icon="wallet-outline"
            title="No deposits to chase"
            subtitle="An unpaid deposit shows here."
          />
        )}
      </ListCard>
    </CardSection>
  );
}
