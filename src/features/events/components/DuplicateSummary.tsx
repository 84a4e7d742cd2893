import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { convertToCents } from '@/domain/money';
import { useFormatter } from '@/hooks/useFormatter';
import { useEventChildren } from '@/hooks/useRecords';
import type { EventRecord } from '@/services/api/generated';
import { formatCount, joinDetails } from '@/utils/text';

/** Says what a copy of `event` will hold. */
export function DuplicateSummary({ event }: { event: EventRecord }) {
  const { formatShortAmount, formatTimeRange } = useFormatter();
  const stepCount = useEventChildren('runStep', event.id).length;
  const entryCount = useEventChildren('musicEntry', event.id).length;
  const assignmentCount = useEventChildren('assignment', event.id).length;
  const subRentalCount = useEventChildren('subRental', event.id).length;

  return (
    <>
      <SectionHeader title="What’s copied" />
      <ListCard>
        <ListRow
          title="Times, venue, fee and notes"
          subtitle={joinDetails([
            formatTimeRange(event.startTime, event.endTime),
            event.venueName,
            formatShortAmount(convertToCents(event.fee)),
          ])}
          leading={<IconTile icon="calendar-outline" />}
        />
        {stepCount > 0 && (
          <ListRow
            title="Running order"
            subtitle={formatCount(stepCount, 'step')}
            leading={<IconTile icon="time-outline" tone="warning" />}
          />
        )}
        {entryCount > 0 && (
          <ListRow
            title="Music"
            subtitle={formatCount(entryCount, 'track or artist', 'tracks and artists')}
            leading={<IconTile icon="musical-note" tone="success" />}
          />
        )}
        {assignmentCount + subRentalCount > 0 && (
          <ListRow
            title="Equipment"
            subtitle={joinDetails([
              assignmentCount > 0 &&
                formatCount(assignmentCount, 'item or pack', 'items and packs'),
              subRentalCount > 0 && formatCount(subRentalCount, 'sub-rental'),
            ])}
            leading={<IconTile icon="cube-outline" tone="accent" />}
          />
        )}
      </ListCard>
      <Text variant="caption" color="secondary">
        The copy starts as an inquiry with nothing paid. Files and the share page stay with the
        original.
      </Text>
    </>
  );
}
