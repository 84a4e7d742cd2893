import { calculateDepositDueCents, settleDeposit } from '@/domain/payments';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import type { EventRecord } from '@/services/api/generated';
import { draftUpdate } from '@/sync/mutation-drafts';
import { joinDetails } from '@/utils/text';
import { showToast } from '@/utils/toast';
import { TextButton } from '../ui/TextButton';
import { EventRow } from './EventRow';

/** An event whose deposit is due, with the button that marks it paid. */
export function DepositRow({ event }: { event: EventRecord }) {
  const { formatShortAmount, formatShortDate } = useFormatter();
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();
  const dueCents = calculateDepositDueCents(event);
  const amount = formatShortAmount(dueCents);

  async function markDepositPaid() {
    const isConfirmed = await confirmAction({
      title: `Mark the ${amount} deposit paid?`,
      message: `It comes off the balance of ${event.title}.`,
      confirmLabel: 'Mark paid',
    });
    if (!isConfirmed) return;
    if (await saveMutations([draftUpdate('event', event, settleDeposit(event))])) {
      showToast('Deposit marked paid');
    }
  }

  return (
    <EventRow
      event={event}
      subtitle={joinDetails([amount, formatShortDate(event.date)])}
      trailing={null}
      actions={
        <TextButton
          label="Mark paid"
          accessibilityLabel={`Mark paid: ${event.title}`}
          onPress={() => void markDepositPaid()}
        />
      }
    />
  );
}
