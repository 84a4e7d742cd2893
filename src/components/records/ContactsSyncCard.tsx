import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useContactsSync, useContactsSyncStatus } from '@/hooks/useContactsSync';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { ContactsSync } from '@/sync/contacts-sync';
import { formatNumber } from '@/utils/text';

function ContactsSyncControls({ contactsSync }: { contactsSync: ContactsSync }) {
  const { links } = useServices();
  const isEnabled = useAppSelector((state) => state.deviceSettings.contactsSyncEnabled);
  const status = useContactsSyncStatus(contactsSync);

  function setEnabled(value: boolean) {
    contactsSync.setEnabled(value).catch(showErrorToast);
  }

  return (
    <>
      <Card className="px-4">
        <SwitchRow
          label="Sync to contacts"
          description="See who's calling. Clients go in a Cuebook group."
          leading={<IconTile icon="people-outline" tone="success" />}
          value={isEnabled}
          onValueChange={setEnabled}
        />
        {status.state === 'syncing' && (
          <View className="gap-1.5 pb-3">
            <ProgressBar label="Syncing contacts" fraction={status.doneCount / status.totalCount} />
            <Text variant="caption" color="secondary">
              {formatNumber(status.doneCount)} of {formatNumber(status.totalCount)} synced
            </Text>
          </View>
        )}
      </Card>
      {status.state === 'permissionDenied' && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          title="Cuebook can't reach your contacts"
          message="Allow full access to Contacts in your phone's settings, then turn sync on again."
          action={{ label: 'Open settings', onPress: () => void links.openSettings() }}
        />
      )}
      {status.state === 'failed' && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message="Your phone didn't accept a contact. Cuebook will keep trying."
          action={{ label: 'Retry', onPress: () => void contactsSync.requestSync() }}
        />
      )}
    </>
  );
}

/** The contacts sync switch, with its progress and its problems. */
export function ContactsSyncCard() {
  const contactsSync = useContactsSync();
  return contactsSync ? <ContactsSyncControls contactsSync={contactsSync} /> : null;
}
