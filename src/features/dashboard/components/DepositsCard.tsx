import { DepositRow } from '@/components/records/DepositRow';
import { selectEventsWithDepositDue } from '@/domain/payments';
import { useAppSelector } from '@/hooks/useWorkspace';
import { EmptyRow, type CardProps } from './CardSection';
import { PreviewCard } from './PreviewCard';

export function DepositsCard({ title }: CardProps) {
  return (
    <PreviewCard
      title={title}
      href="/finance?tab=deposits"
      items={useAppSelector(selectEventsWithDepositDue)}
      renderRow={(event) => <DepositRow key={event.id} event={event} />}
      emptyRow={
        <EmptyRow
          icon="wallet-outline"
          title="No deposits to chase"
          subtitle="An unpaid deposit shows here."
        />
      }
    />
  );
}
