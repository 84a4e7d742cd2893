import { router } from 'expo-router';
import { View } from 'react-native';
import { MineToggle } from '@/components/records/MineToggle';
import { Button } from '@/components/ui/Button';
import { EmptyView, NoResultsView } from '@/components/ui/EmptyView';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { LabelledDivider } from '@/components/ui/LabelledDivider';
import { Pills, type PillOption } from '@/components/ui/Pills';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { EVENT_STATUS_STYLES, EVENT_STATUSES } from '@/domain/event-status';
import { useFormatter } from '@/hooks/useFormatter';
import { ListContent } from '@/layouts/ListContent';
import { ScrollContent } from '@/layouts/ScrollContent';
import { formatCount } from '@/utils/text';
import { useEventList } from '../hooks/useEventList';
import type { EventListRow, StatusFilter } from '../utils/event-list';
import { EventCard } from './EventCard';

const STATUS_FILTERS: PillOption<StatusFilter>[] = [
  { value: 'all', label: 'All' },
  ...EVENT_STATUSES.map((status) => ({ value: status, label: EVENT_STATUS_STYLES[status].label })),
];

function openNewEvent(): void {
  router.push('/events/new');
}

function EventListItem({ row }: { row: EventListRow }) {
  const { formatMonth } = useFormatter();
  if (row.type === 'event') return <EventCard event={row.event} />;
  if (row.type === 'past') return <LabelledDivider icon="time-outline" label="Earlier months" />;
  return (
    <SectionHeader title={formatMonth(row.month)} caption={formatCount(row.eventCount, 'event')} />
  );
}

export function EventList() {
  const {
    rows,
    counts,
    hasEvents,
    query,
    setQuery,
    statusFilter,
    setStatusFilter,
    isMineOnly,
    setIsMineOnly,
  } = useEventList();

  if (!hasEvents) {
    return (
      <ScrollContent>
        <EmptyView
          icon="musical-notes"
          title="No events yet"
          message="Every booking lives here, from the first inquiry to the last song."
        >
          <Button label="New event" icon="add" onPress={openNewEvent} />
        </EmptyView>
      </ScrollContent>
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
        <View className="flex-1">
          <SearchField
            placeholder="Title or client"
            aria-label="Search by title or client"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <MineToggle isOn={isMineOnly} onChange={setIsMineOnly} />
      </View>
      <Pills
        options={STATUS_FILTERS.map((filter) => ({ ...filter, count: counts[filter.value] }))}
        selectedValue={statusFilter}
        onSelect={setStatusFilter}
      />
      <ListContent
        key={statusFilter}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <EventListItem row={item} />}
        ListEmptyComponent={<NoResultsView message="Try other words, or another filter." />}
      />
      <FloatingAddButton label="New event" onPress={openNewEvent} />
    </>
  );
}
