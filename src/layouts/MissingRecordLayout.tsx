import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { navigateBack } from '@/utils/navigation';
import { DetailLayout } from './DetailLayout';

/** Replaces a screen whose record does not exist. `recordName` is a word such as "event". */
export function MissingRecordLayout({ recordName }: { recordName: string }) {
  return (
    <DetailLayout title="Deleted">
      <EmptyView
        icon="trash-outline"
        title={`This ${recordName} was deleted`}
        message="You or a colleague removed it, so it's no longer in Cuebook."
      >
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </EmptyView>
    </DetailLayout>
  );
}
