import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import type { EventRecord } from '@/services/api/generated';
import { DateTile } from './DateTile';
import { EventStatusBadge } from './EventStatusBadge';
import { UnsyncedIcon } from './UnsyncedBadge';

interface EventRowProps {
  event: EventRecord;
  subtitle: string;
  /** Defaults to the date. */
  leading?: ReactNode;
  /** Shown after the status badge. */
  badge?: ReactNode;
  /** Replaces the badges. */
  trailing?: ReactNode;
  actions?: ReactNode;
  /** Defaults to the event's Overview. */
  href?: string;
}

/** A row for a `ListCard`. It opens the event. */
export function EventRow(props: EventRowProps) {
  const { event, subtitle, leading, badge, trailing, actions, href } = props;
  return (
    <ListRow
      title={event.title}
      subtitle={subtitle}
      leading={
        leading ?? (
          <DateTile date={event.date} tone={event.status === 'cancelled' ? 'neutral' : 'info'} />
        )
      }
      badges={
        trailing === undefined && (
          <>
            <EventStatusBadge status={event.status} />
            {badge}
          </>
        )
      }
      trailing={
        <>
          <UnsyncedIcon recordId={event.id} />
          {trailing}
        </>
      }
      actions={actions}
      onPress={() => router.push(href ?? `/events/${event.id}`)}
    />
  );
}
