import { RequestRow } from '@/components/records/RequestRow';
import { selectNewRequests } from '@/domain/requests';
import { useAppSelector } from '@/hooks/useWorkspace';
import { EmptyRow, type CardProps } from './CardSection';
import { PreviewCard } from './PreviewCard';

export function NewRequestsCard({ title }: CardProps) {
  return (
    <PreviewCard
      title={title}
      href="/events?segment=requests"
      items={useAppSelector(selectNewRequests)}
      renderRow={(request) => <RequestRow key={request.id} request={request} />}
      emptyRow={
        <EmptyRow
          icon="mail-outline"
          title="Nobody is waiting"
          subtitle="Add a request when someone asks for a date."
          href="/requests/new"
        />
      }
    />
  );
}
