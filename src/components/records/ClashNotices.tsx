import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { findClashes, type Clash, type PlannedEvent } from '@/domain/equipment-clashes';
import { selectEquipmentTables } from '@/domain/equipment-demand';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { Formatter } from '@/utils/formatter';
import { formatCount, formatNumber } from '@/utils/text';

/** An over-booked pack causes one clash per item, which would fill the screen. */
const COLLAPSED_CLASH_COUNT = 2;

interface ClashNoticesProps {
  event: PlannedEvent;
  onSubRent?: (clash: Clash) => void;
}

function describeClash(
  { item, quantity, reservations }: Clash,
  date: string,
  formatter: Formatter,
): string {
  const otherEventLines = reservations.map(({ event, quantity: reservedQuantity }) => {
    const dateText = event.date === date ? '' : `${formatter.formatDayAndMonth(event.date)}, `;
    const timeText = formatter
      .formatTimeRange(event.startTime, event.endTime)
      .toLocaleLowerCase('en');
    return `${event.title} (${event.status}) needs ${formatNumber(reservedQuantity)}, ${dateText}${timeText}.`;
  });
  return [
    `You own ${formatNumber(item.quantityOwned)} and this event needs ${formatNumber(quantity)}.`,
    ...otherEventLines,
  ].join('\n');
}

export function ClashNotices({ event, onSubRent }: ClashNoticesProps) {
  const clashes = findClashes(useAppSelector(selectEquipmentTables), event);
  const formatter = useFormatter();
  const fullList = useDisclosure();
  const visibleClashes = fullList.isOpen ? clashes : clashes.slice(0, COLLAPSED_CLASH_COUNT);
  const hiddenCount = clashes.length - visibleClashes.length;

  return (
    <>
      {visibleClashes.map((clash) => (
        <Notice
          key={clash.item.id}
          tone="danger"
          icon="warning-outline"
          title={`${clash.item.name}: ${formatNumber(clash.shortfall)} short`}
          message={describeClash(clash, event.date, formatter)}
          action={
            onSubRent && {
              label: 'Sub-rent it',
              accessibilityLabel: `Sub-rent it: ${clash.item.name}`,
              onPress: () => onSubRent(clash),
            }
          }
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more clash', 'more clashes')}`}
          variant="secondary"
          onPress={fullList.open}
        />
      )}
    </>
  );
}
