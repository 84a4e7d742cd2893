import { useState } from 'react';
import { DateTile } from '@/components/records/DateTile';
import { ListSheet } from '@/components/sheets/ListSheet';
import { NoResultsView } from '@/components/ui/EmptyView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { EventRecord } from '@/services/api/generated';
import { formatCount, joinDetails } from '@/utils/text';
import { usePlanSources, type PlanSource } from '../hooks/usePlanSources';
import type { StepPlan } from '../utils/step-plans';

interface PlanPickerProps {
  event: EventRecord;
  onSelect: (plan: StepPlan) => void;
  onClose: () => void;
}

export function PlanPicker({ event, onSelect, onClose }: PlanPickerProps) {
  const { formatShortDate, formatTime } = useFormatter();
  const [query, setQuery] = useState('');
  const sources = usePlanSources(event.id, query);

  function renderSource(source: PlanSource) {
    const isEvent = 'date' in source;
    const plan = source.getPlan();
    return (
      <ListRow
        title={source.name}
        subtitle={joinDetails([
          isEvent ? formatShortDate(source.date) : 'Template',
          formatCount(plan.steps.length, 'step'),
        ])}
        leading={
          isEvent ? <DateTile date={source.date} /> : <IconTile icon={source.icon} tone="accent" />
        }
        onPress={() => {
          onClose();
          onSelect(plan);
        }}
      >
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {plan.steps.map((step) => step.label).join(', ')}
        </Text>
      </ListRow>
    );
  }

  return (
    <ListSheet
      title="Use a template or an event"
      onClose={onClose}
      header={
        <>
          <SearchField placeholder="Search by name" value={query} onChangeText={setQuery} />
          <Text variant="caption" color="secondary">
            {event.startTime && `Times move to match your ${formatTime(event.startTime)} start. `}
            Notes from other events aren’t copied.
          </Text>
        </>
      }
      items={sources}
      getKey={(source) => source.key}
      renderItem={renderSource}
      emptyView={<NoResultsView message="Only events that have a running order are listed." />}
    />
  );
}
