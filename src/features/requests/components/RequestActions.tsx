import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { isRequestOpen, type RequestStatus } from '@/domain/requests';
import { useConfirm } from '@/hooks/useConfirm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import type { RequestRecord } from '@/services/api/generated';
import { draftUpdate } from '@/sync/mutation-drafts';
import { ConvertSheet } from './ConvertSheet';

const DECLINE_CONFIRMATION = {
  title: 'Decline this request?',
  message: "It leaves your calendar. Cuebook doesn't tell them, so call or e-mail them too.",
  confirmLabel: 'Decline',
  isDestructive: true,
};

/** The buttons that change a request's status. */
export function RequestActions({ request }: { request: RequestRecord }) {
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();
  const convertSheet = useDisclosure();

  const changeStatus = (status: RequestStatus) =>
    void saveMutations([draftUpdate('request', request, { status, eventId: null })]);

  async function declineRequest() {
    if (await confirmAction(DECLINE_CONFIRMATION)) changeStatus('declined');
  }

  if (!isRequestOpen(request)) {
    return (
      <Button
        label="Reopen request"
        icon="refresh-outline"
        variant="secondary"
        className="mt-auto"
        onPress={() => changeStatus('in_progress')}
      />
    );
  }
  return (
    <View className="mt-auto gap-3">
      <Button label="Convert to event" icon="musical-notes-outline" onPress={convertSheet.open} />
      <View className="flex-row flex-wrap gap-3">
        {request.status === 'new' && (
          <Button
            label="Mark in progress"
            variant="secondary"
            className="grow"
            onPress={() => changeStatus('in_progress')}
          />
        )}
        <Button
          label="Decline"
          variant="danger"
          className="grow"
          onPress={() => void declineRequest()}
        />
      </View>
      {convertSheet.isOpen && <ConvertSheet request={request} onClose={convertSheet.close} />}
    </View>
  );
}
