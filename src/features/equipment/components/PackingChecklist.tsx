import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { hasEventEnded } from '@/domain/event-status';
import { isLineChecked, type PackingStage } from '@/domain/packing-list';
import { ScrollContent } from '@/layouts/ScrollContent';
import type { EventRecord } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';
import { usePackingList } from '../hooks/usePackingList';
import { PackingLineRow } from './PackingLineRow';

const STAGE_OPTIONS = [
  { value: 'loaded', label: 'Loading' },
  { value: 'returned', label: 'Returning' },
] as const;

export function PackingChecklist({ event }: { event: EventRecord }) {
  const { groups, lineCount, checkedCounts, checkLines, uncheckLine } = usePackingList(event.id);
  const [stage, setStage] = useState<PackingStage>(() =>
    checkedCounts.returned > 0 || hasEventEnded(event, new Date()) ? 'returned' : 'loaded',
  );
  const checkedCount = checkedCounts[stage];

  if (lineCount === 0) {
    return (
      <ScrollContent>
        <EmptyView
          icon="checkbox"
          title="Nothing to pack"
          message="Assign equipment or add a sub-rental, and it's listed here."
        >
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </EmptyView>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <SegmentedControl options={STAGE_OPTIONS} selectedValue={stage} onSelect={setStage} />
      <View className="gap-1 rounded-card bg-primary p-4">
        <Text variant="caption" color="on-primary">
          {event.title}
        </Text>
        <Text aria-live="polite" variant="title" color="on-primary" className="mb-2">
          {checkedCount === lineCount
            ? `Everything is ${stage}`
            : `${checkedCount} of ${lineCount} ${stage}`}
        </Text>
        <ProgressBar label={`Lines ${stage}`} fraction={checkedCount / lineCount} isOnPrimary />
      </View>
      {groups.map(({ category, entries }) => {
        const uncheckedLines = entries.filter((line) => !isLineChecked(line, stage));
        const checkAllAction = {
          label: 'Tick all',
          accessibilityLabel: `Tick all in ${category}`,
          onPress: () => checkLines(uncheckedLines, stage),
        };
        return (
          <Fragment key={category}>
            <SectionHeader
              title={category}
              action={uncheckedLines.length > 1 ? checkAllAction : undefined}
            />
            <ListCard>
              {entries.map((line) => (
                <PackingLineRow
                  key={line.id}
                  line={line}
                  stage={stage}
                  onChange={(isChecked) =>
                    isChecked ? checkLines([line], stage) : uncheckLine(line, stage)
                  }
                />
              ))}
            </ListCard>
          </Fragment>
        );
      })}
    </ScrollContent>
  );
}
