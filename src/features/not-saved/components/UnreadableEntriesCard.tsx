import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/utils/text';

export function UnreadableEntriesCard({ entryCount }: { entryCount: number }) {
  const { outbox } = useWorkspace();
  return (
    <Card className="gap-3 p-4">
      <Text variant="heading">{formatCount(entryCount, 'change')} couldn't be read</Text>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message="This phone's storage damaged what you saved, so it may not have been sent. Check your latest edits and enter any missing ones again."
      />
      <Button
        label="Dismiss"
        variant="secondary"
        onPress={() => void outbox.discardUnreadableEntries().catch(showErrorToast)}
      />
    </Card>
  );
}
