import { useState } from 'react';
import { View } from 'react-native';
import { UploadCard } from '@/components/records/UploadCard';
import { EmptyView } from '@/components/ui/EmptyView';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ListContent } from '@/layouts/ListContent';
import { selectFailedUploads } from '@/store/files-slice';
import type { OutboxEntry } from '@/store/outbox-slice';
import { selectRefusedEntries, selectUnreadableEntryCount } from '@/store/sync-selectors';
import { CorrectionSheet } from '../components/CorrectionSheet';
import { RefusedMutationCard } from '../components/RefusedMutationCard';
import { UnreadableEntriesCard } from '../components/UnreadableEntriesCard';

export function NotSavedScreen() {
  const items = [...useAppSelector(selectRefusedEntries), ...useAppSelector(selectFailedUploads)];
  const unreadableCount = useAppSelector(selectUnreadableEntryCount);
  const [correctedEntry, setCorrectedEntry] = useState<OutboxEntry>();
  return (
    <DetailLayout title="Not saved">
      {items.length + unreadableCount === 0 ? (
        <EmptyView
          icon="cloud-done-outline"
          title="Nothing to review"
          message="If a change can't be saved, it waits here with everything you typed."
        />
      ) : (
        <ListContent
          data={items}
          keyExtractor={(item) => ('mutation' in item ? item.mutation.id : item.id)}
          renderItem={({ item }) =>
            'mutation' in item ? (
              <RefusedMutationCard
                entry={item}
                onOpenCorrectionSheet={() => setCorrectedEntry(item)}
              />
            ) : (
              <UploadCard upload={item} />
            )
          }
          ListHeaderComponent={
            <View className="gap-3 pb-3 pt-2">
              {unreadableCount > 0 && <UnreadableEntriesCard entryCount={unreadableCount} />}
              {items.length > 0 && (
                <Text color="secondary">
                  These changes couldn't be saved. They stay on this phone until you decide.
                </Text>
              )}
            </View>
          }
        />
      )}
      {correctedEntry && (
        <CorrectionSheet entry={correctedEntry} onClose={() => setCorrectedEntry(undefined)} />
      )}
    </DetailLayout>
  );
}
