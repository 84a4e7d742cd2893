import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/hooks/useRecords';
import { DetailLayout } from '@/layouts/DetailLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { PackingChecklist } from '../components/PackingChecklist';

export function PackingListScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useRecord('event', eventId);
  if (!event) return <MissingRecordLayout recordName="event" />;

  return (
    <DetailLayout title="Packing list">
      <PackingChecklist event={event} />
    </DetailLayout>
  );
}
