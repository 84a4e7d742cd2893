import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { EventRecord } from '@/services/api/generated';

export function VenueCard({ event }: { event: EventRecord }) {
  const [title, subtitle] = [event.venueName, event.venueAddress].filter(Boolean);
  if (!title) return null;
  return (
    <ListCard>
      <ListRow title={title} subtitle={subtitle} leading={<IconTile icon="location-outline" />} />
    </ListCard>
  );
}
