import { router } from 'expo-router';
import { ClashNotices } from '@/components/records/ClashNotices';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Clash } from '@/domain/equipment-clashes';
import { useCurrentEvent } from '@/hooks/useCurrentEvent';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useEventChildren } from '@/hooks/useRecords';
import { ScrollContent } from '@/layouts/ScrollContent';
import { joinDetails } from '@/utils/text';
import { AssignedList } from '../components/AssignedList';
import { AssignSheet } from '../components/AssignSheet';
import { SubRentalList } from '../components/SubRentalList';
import { usePackingList } from '../hooks/usePackingList';

export function EventEquipmentScreen() {
  const event = useCurrentEvent();
  const { lineCount, checkedCounts } = usePackingList(event.id);
  const hasAssignments = useEventChildren('assignment', event.id).length > 0;
  const assignSheet = useDisclosure();
  const newSubRentalHref = `/sub-rentals/new?eventId=${event.id}`;
  const addSubRental = () => router.push(newSubRentalHref);

  function subRentShortfall({ item, quantity, shortfall }: Clash) {
    // A sub-rental covers only this event's demand.
    router.push(`${newSubRentalHref}&itemId=${item.id}&quantity=${Math.min(quantity, shortfall)}`);
  }

  return (
    <>
      <ScrollContent>
        {lineCount === 0 && !hasAssignments ? (
          <EmptyView
            icon="cube"
            title="No equipment yet"
            message="Choose what goes in the van. Cuebook checks that it's free at that time."
          >
            <Button label="Assign" icon="add" onPress={assignSheet.open} />
            <Button label="Add sub-rental" variant="plain" onPress={addSubRental} />
          </EmptyView>
        ) : (
          <>
            <ClashNotices event={event} onSubRent={subRentShortfall} />
            <SectionHeader
              title="Assigned"
              action={{ label: 'Assign', onPress: assignSheet.open }}
            />
            <AssignedList event={event} />
            <SectionHeader
              title="Sub-rentals"
              action={{ label: 'Add sub-rental', onPress: addSubRental }}
            />
            <SubRentalList eventId={event.id} />
            <SectionHeader title="On the day" />
            <ListCard>
              <ListRow
                title="Packing list"
                subtitle={joinDetails([
                  `${checkedCounts.loaded} of ${lineCount} loaded`,
                  checkedCounts.returned > 0 && `${checkedCounts.returned} returned`,
                ])}
                leading={<IconTile icon="checkbox-outline" tone="success" />}
                onPress={() => router.push(`/events/${event.id}/packing`)}
              />
            </ListCard>
          </>
        )}
      </ScrollContent>
      {assignSheet.isOpen && <AssignSheet event={event} onClose={assignSheet.close} />}
    </>
  );
}
