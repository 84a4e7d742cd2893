import { EmptyView } from '@/components/ui/EmptyView';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ListContent } from '@/layouts/ListContent';
import { selectRefusedEntries } from '@/store/sync-selectors';
import { RefusedMutationCard } from '../components/RefusedMutationCard';

export function NotSavedScreen() {
  const entries = useAppSelector(selectRefusedEntries);
  return (
    <DetailLayout title="Not saved">
      {entries.length === 0 ? (
        <EmptyView
          icon="cloud-done-outline"
          title="Nothing to review"
          message="If a change can't be saved, it waits here with everything you typed."
        />
      ) : (
        <ListContent
          data={entries}
          keyExtractor={(entry) => entry.mutation.id}
          renderItem={({ item }) => <RefusedMutationCard entry={item} />}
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
