import { useLocalSearchParams } from 'expo-router';
import { EventRow } from '@/components/records/EventRow';
import { NotesCard } from '@/components/records/NotesCard';
import { RecordHeading } from '@/components/records/RecordHeading';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getRequestTitle, isRequestOpen, REQUEST_STATUS_STYLES } from '@/domain/requests';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { DetailLayout } from '@/layouts/DetailLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { getLocalDate } from '@/utils/dates';
import { formatRelativeDate } from '@/utils/formatter';
import { AvailabilityNotice } from '../components/AvailabilityNotice';
import { RequestActions } from '../components/RequestActions';
import { RequestDetailsCard } from '../components/RequestDetailsCard';
import { RequestMenu } from '../components/RequestMenu';

export function RequestDetailScreen() {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const request = useRecord('request', requestId);
  const event = useRecord('event', request?.eventId);
  const { formatShortDate } = useFormatter();
  const today = useToday();
  const menu = useDisclosure();
  if (!request) return <MissingRecordLayout recordName="request" />;

  const { status, wishedDate, message, receivedAt } = request;
  const receivedText = formatRelativeDate(getLocalDate(new Date(receivedAt)), today);

  return (
    <DetailLayout
      title="Request"
      action={<IconButton icon="ellipsis-horizontal" label="Request actions" onPress={menu.open} />}
    >
      <ScrollContent>
        <RecordHeading
          recordId={requestId}
          title={getRequestTitle(request)}
          caption={`Received ${receivedText.toLowerCase()}`}
        >
          <Badge {...REQUEST_STATUS_STYLES[status]} />
        </RecordHeading>
        <RequestDetailsCard request={request} />
        {isRequestOpen(request) && wishedDate ? <AvailabilityNotice date={wishedDate} /> : null}
        <NotesCard label="Message" icon="chatbubble-ellipses-outline" text={message} />
        {status === 'converted' && !event && (
          <Notice tone="neutral" icon="trash-outline" message="Its event was deleted." />
        )}
        {event ? (
          <>
            <SectionHeader title="Event" />
            <ListCard>
              <EventRow event={event} subtitle={formatShortDate(event.date)} />
            </ListCard>
          </>
        ) : (
          <RequestActions request={request} />
        )}
      </ScrollContent>
      {menu.isOpen && <RequestMenu request={request} onClose={menu.close} />}
    </DetailLayout>
  );
}
