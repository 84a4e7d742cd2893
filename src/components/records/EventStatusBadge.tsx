import { Badge } from '@/components/ui/Badge';
import { EVENT_STATUS_STYLES, type EventStatus } from '@/domain/event-status';

export function EventStatusBadge({ status }: { status: EventStatus }) {
  return <Badge {...EVENT_STATUS_STYLES[status]} />;
}
