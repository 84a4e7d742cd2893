import { UploadCard } from '@/components/records/UploadCard';
import { EmptyView } from '@/components/ui/EmptyView';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ListContent } from '@/layouts/ListContent';
import { selectFailedUploads } from '@/store/files-slice';
import { selectRefusedEntries } from '@/store/sync-selectors';
import { RefusedMutationCard } from '../components/RefusedMutationCard';

export function NotSavedScreen() {
  const items = [...useAppSelector(selectRefusedEntries), ...useAppSelector(selectFailedUploads)];
  return (
    <DetailLayout title="Not saved">
      {items.length === 0 ? (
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
            'mutation' in item ? <RefusedMutationCard entry={item} /> : <UploadCard upload={item} />
          }
          ListHeaderComponent={
            <Text color="secondary" className="pb-3 pt-2">
              These changes couldn't be saved. They stay on this phone until you decide.
            </Text>
          }
        />
      )}
    </DetailLayout>
  );
}
