import { RequestRow } from '@/components/records/RequestRow';
import { ListCard } from '@/components/ui/Card';
import { selectNewRequests } from '@/domain/requests';
import { useAppSelector } from '@/hooks/useWorkspace';
import {
  CardSection,
  EmptyRow,
  formatSeeAllLabel,
  PREVIEW_ROW_COUNT,
  type CardProps,
} from './CardSection';

export function NewRequestsCard({ title }: CardProps) {
  const requests = useAppSelector(selectNewRequests);
  return (
    <CardSection
      title={title}
      linkLabel={formatSeeAllLabel(requests.length)}
      href="/events?segment=requests"
    >
      <ListCard>
        {requests.slice(0, PREVIEW_ROW_COUNT).map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
        {requests.length === 0 && (
          <EmptyRow
            icon="mail-outline"
            title="Nobody is waiting"
            subtitle="Add a request when someone asks for a date."
            href="/requests/new"
          />
        )}
      </ListCard>
    </CardSection>
  );
}
