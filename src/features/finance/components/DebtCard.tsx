import { View } from 'react-native';
import { AmountText } from '@/components/records/AmountText';
import { EventRow } from '@/components/records/EventRow';
import { Card, Divider } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { selectOrganisation } from '@/domain/organisation-selectors';
import type { Debt } from '@/domain/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useRecord } from '@/hooks/useRecords';
import { useSignedInSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { ClientRecord } from '@/services/api/generated';
import { createEmailUrl, createPhoneUrl } from '@/utils/contact-urls';
import { joinDetails } from '@/utils/text';
import { createReminderMessage } from '../utils/reminder-message';

/** A pre-filled e-mail, or a call if the client has only a phone number. */
function ReminderButton({ debt, client }: { debt: Debt; client: ClientRecord }) {
  const { name, email, phone } = client;
  const formatter = useFormatter();
  const openLink = useOpenLink();
  const senderName = useSignedInSession().user.displayName;
  const organisationName = useAppSelector(selectOrganisation)?.name ?? '';

  if (email) {
    const names = { clientName: name, senderName, organisationName };
    return (
      <TextButton
        label="Send reminder"
        accessibilityLabel={`Send reminder to ${name}`}
        onPress={() =>
          openLink(createEmailUrl(email, createReminderMessage(debt, names, formatter)))
        }
      />
    );
  }
  if (!phone) return null;
  return (
    <TextButton
      label="Call"
      accessibilityLabel={`Call ${name}`}
      onPress={() => openLink(createPhoneUrl(phone))}
    />
  );
}

export function DebtCard({ debt, onRecordPayment }: { debt: Debt; onRecordPayment: () => void }) {
  const { event, remainingCents } = debt;
  const client = useRecord('client', event.clientId);
  const { formatShortDate } = useFormatter();
  return (
    <Card className="px-4">
      <EventRow
        event={event}
        subtitle={joinDetails([client?.name, formatShortDate(event.date)])}
        trailing={<AmountText cents={remainingCents} />}
      />
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-5 py-3">
        <TextButton
          label="Record payment"
          accessibilityLabel={`Record payment for ${event.title}`}
          onPress={onRecordPayment}
        />
        {client && <ReminderButton debt={debt} client={client} />}
      </View>
    </Card>
  );
}
