import { router } from 'expo-router';
import { useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ScrollContent } from '@/layouts/ScrollContent';
import type { ImportPreview } from '@/services/api/generated';
import type { OutboxEntry } from '@/store/outbox-slice';
import { selectPendingEntries, selectRefusedEntries } from '@/store/sync-selectors';
import { formatCount, formatNumber } from '@/utils/text';
import { SPREADSHEET_TYPES, type SpreadsheetEntityType } from '../constants/spreadsheet-types';

interface ImportProgressProps {
  entityType: SpreadsheetEntityType;
  preview: ImportPreview;
  onRestart: () => void;
}

function countEntries(entries: OutboxEntry[], entityIds: Set<string>): number {
  return entries.filter((entry) => entityIds.has(entry.mutation.entityId)).length;
}

/** Follows an enqueued import through the outbox. Leaving the screen does not stop it. */
export function ImportProgress({ entityType, preview, onRestart }: ImportProgressProps) {
  const { title, recordName, listHref } = SPREADSHEET_TYPES[entityType];
  const { records, clientUpdates, validationErrors } = preview;
  const entityIds = useMemo(
    () => new Set([...records, ...clientUpdates].map(({ entityId }) => entityId)),
    [records, clientUpdates],
  );
  const pendingCount = countEntries(useAppSelector(selectPendingEntries), entityIds);
  const refusedCount = countEntries(useAppSelector(selectRefusedEntries), entityIds);
  const isWhollyRefused = refusedCount === entityIds.size;
  const sentCount = entityIds.size - pendingCount;
  const recordCount = records.filter((record) => record.entityType === entityType).length;
  const skippedRowCount = new Set(validationErrors.map(({ row }) => row)).size;

  const result =
    recordCount > 0
      ? `${formatCount(recordCount, recordName)} imported`
      : `${formatCount(clientUpdates.length, 'client')} updated`;
  const endView =
    refusedCount > 0
      ? ({
          icon: 'alert-circle-outline',
          title: isWhollyRefused ? 'Nothing was imported' : 'Imported in part',
          message: `${formatCount(refusedCount, 'record')} couldn't be saved. You'll find the reason under Not saved.`,
        } as const)
      : ({
          icon: 'checkmark-circle-outline',
          title: result,
          message: 'Everything is on this phone and synced with your team.',
        } as const);
  const syncingView = {
    icon: 'cloud-upload-outline',
    title: result,
    message: 'Everything is on this phone. Syncing goes on if you leave this screen.',
  } as const;

  return (
    <ScrollContent>
      <EmptyView {...(pendingCount > 0 ? syncingView : endView)}>
        {pendingCount > 0 && (
          <Card className="mb-2 gap-2 p-4">
            <Text weight="medium">
              {formatNumber(sentCount)} of {formatCount(entityIds.size, 'record')} synced
            </Text>
            <ProgressBar label="Import progress" fraction={sentCount / entityIds.size} />
          </Card>
        )}
        {skippedRowCount > 0 && (
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            title={`${formatCount(skippedRowCount, 'row')} left out`}
            message="Correct the file and import it again: nothing is added twice."
          />
        )}
        {isWhollyRefused ? (
          <Button label="See why" onPress={() => router.push('/not-saved')} />
        ) : (
          <Button
            label={`View ${title.toLowerCase()}`}
            onPress={() => router.dismissTo(listHref)}
          />
        )}
        <Button label="Import another file" variant="plain" onPress={onRestart} />
      </EmptyView>
    </ScrollContent>
  );
}
