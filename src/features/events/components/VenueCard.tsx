import { Platform, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';
import { createDirectionsUrl, getPin } from '../utils/venues';

export function VenueCard({ event }: { event: EventRecord }) {
  const { PinMap } = useServices();
  const openLink = useOpenLink();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const [title, subtitle] = [event.venueName, event.venueAddress].filter(Boolean);
  if (!title) return null;

  const pin = getPin(event);
  // Map tiles need the network.
  const hasMap = PinMap !== undefined && pin !== undefined && isOnline;
  return (
    <Card className="overflow-hidden">
      {hasMap && (
        <View className="h-28">
          <PinMap pin={pin} />
        </View>
      )}
      <View className="px-4">
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={!hasMap && <IconTile icon="location-outline" />}
          actions={
            <TextButton
              label="Directions"
              onPress={() => openLink(createDirectionsUrl(event, Platform.OS))}
            />
          }
        />
      </View>
    </Card>
  );
}
