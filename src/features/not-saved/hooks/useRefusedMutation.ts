import { showErrorToast } from '@/components/ui/error-toast';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import type { OutboxEntry } from '@/store/outbox-slice';
import { selectRefusedEntries } from '@/store/sync-selectors';
import { findDependentEntries } from '@/sync/outbox';
import { areEqualAsJson } from '@/utils/collections';
import { formatCount } from '@/utils/text';
import { describeMutation } from '../utils/describe-mutation';

export function useRefusedMutation(entry: OutboxEntry) {
  const { store, outbox } = useWorkspace();
  const confirmAction = useConfirm();
  const formatter = useFormatter();
  const description = useAppSelector(
    (state) => describeMutation(state, entry.mutation, formatter),
    areEqualAsJson,
  );

  async function discardMutation() {
    const dependentCount = findDependentEntries(
      selectRefusedEntries(store.getState()),
      entry,
    ).length;
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message:
        dependentCount > 0
          ? `This also discards ${formatCount(dependentCount, 'related change')}.`
          : 'What you typed will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardMutation(entry).catch(showErrorToast);
  }

  return {
    description,
    retryMutation: () => void outbox.retryMutation(entry).catch(showErrorToast),
    discardMutation,
  };
}
