import { router, Slot, useLocalSearchParams, useSegments } from 'expo-router';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Pills } from '@/components/ui/Pills';
import { Skeleton } from '@/components/ui/Skeleton';
import { CurrentEventContext } from '@/hooks/useCurrentEvent';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecord } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { EventMenu } from '../components/EventMenu';
import { EVENT_TABS } from '../constants/event-tabs';

export function EventDetailLayout() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useRecord('event', eventId);
  const lastSegment = useSegments().at(-1);
  const hasEventDetails = useAppSelector((state) => state.syncStatus.hasEventDetails);
  const menu = useDisclosure();
  if (!event) return <MissingRecordLayout recordName="event" />;

  return (
    <CurrentEventContext value={event}>
      <DetailLayout
        title={event.title}
        action={<IconButton icon="ellipsis-horizontal" label="Event actions" onPress={menu.open} />}
        tabs={
          <Pills
            options={EVENT_TABS.map(({ segment, label }) => ({ value: segment, label }))}
            selectedValue={EVENT_TABS.find(({ segment }) => segment === lastSegment)?.segment ?? ''}
            onSelect={(segment) => router.replace(`/events/${event.id}/${segment}`)}
          />
        }
      >
        {hasEventDetails ? (
          <Slot />
        ) : (
          <View className="p-4">
            <Skeleton />
          </View>
        )}
      </DetailLayout>
      {menu.isOpen && <EventMenu event={event} onClose={menu.close} />}
    </CurrentEventContext>
  );
}
