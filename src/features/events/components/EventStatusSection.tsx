import { Notice } from '@/components/ui/Notice';
import { shouldSuggestCompletion } from '@/domain/event-status';
import { useNow } from '@/hooks/useNow';
import type { EventRecord } from '@/services/api/generated';
import { useEventActions } from '../hooks/useEventActions';
import { StatusStepper } from './StatusStepper';

export function EventStatusSection({ event }: { event: EventRecord }) {
  const now = useNow();
  const { changeStatus } = useEventActions(event);

  if (event.status === 'cancelled') {
    return (
      <Notice
        tone="danger"
        icon="close-circle-outline"
        title="Cancelled"
        message="This event no longer holds its date or its equipment."
        action={{ label: 'Reopen as an inquiry', onPress: () => void changeStatus('inquiry') }}
      />
    );
  }
  return (
    <>
      <StatusStepper status={event.status} onSelect={(status) => void changeStatus(status)} />
      {shouldSuggestCompletion(event, now) && (
        <Notice
          tone="success"
          icon="checkmark-done-outline"
          title="This event is over"
          action={{ label: 'Mark completed', onPress: () => void changeStatus('completed') }}
        />
      )}
    </>
  );
}
