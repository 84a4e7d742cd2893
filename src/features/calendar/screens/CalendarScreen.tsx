import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { TabLayout } from '@/layouts/TabLayout';
import { AgendaView } from '../components/AgendaView';
import { FilterSheet } from '../components/FilterSheet';
import { MonthView } from '../components/MonthView';
import { WeekView } from '../components/WeekView';
import { useCalendarNavigation } from '../hooks/useCalendarNavigation';
import { useCalendarRecords, type CalendarFilters } from '../hooks/useCalendarRecords';

const VIEWS = { month: MonthView, week: WeekView, agenda: AgendaView };

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'agenda', label: 'Agenda' },
] as const;

export function CalendarScreen() {
  const [viewName, setViewName] = useState<keyof typeof VIEWS>('month');
  const [filters, setFilters] = useState<CalendarFilters>({
    isCancelledShown: false,
    isMineOnly: false,
  });
  const filterSheet = useDisclosure();
  const navigation = useCalendarNavigation();
  const records = useCalendarRecords(filters);
  const hasActiveFilter = Object.values(filters).includes(true);
  const CalendarView = VIEWS[viewName];

  return (
    <TabLayout title="Calendar">
      <View className="flex-row items-center gap-2 px-4 pt-3">
        <View className="flex-1">
          <SegmentedControl
            options={VIEW_OPTIONS}
            selectedValue={viewName}
            onSelect={setViewName}
          />
        </View>
        <IconButton
          icon={hasActiveFilter ? 'funnel' : 'funnel-outline'}
          label={hasActiveFilter ? 'Filters, on' : 'Filters'}
          tone={hasActiveFilter ? 'info' : 'neutral'}
          onPress={filterSheet.open}
        />
      </View>
      {filters.isMineOnly && (
        <View className="flex-row items-center gap-3 px-4 pt-3">
          <Text variant="caption" color="secondary" className="flex-1">
            Showing only the events you work.
          </Text>
          <TextButton
            label="Show all"
            onPress={() => setFilters({ ...filters, isMineOnly: false })}
          />
        </View>
      )}
      <CalendarView navigation={navigation} records={records} />
      {filterSheet.isOpen && (
        <FilterSheet filters={filters} onChange={setFilters} onClose={filterSheet.close} />
      )}
    </TabLayout>
  );
}
