import { useState } from 'react';
import { ContactsSyncCard } from '@/components/records/ContactsSyncCard';
import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/error-toast';
import { useContactsSync } from '@/hooks/useContactsSync';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { ContactsSync } from '@/sync/contacts-sync';

/** Shown from the first saved client until the user answers. */
export function ContactsSyncOffer() {
  const contactsSync = useContactsSync();
  const isUnanswered = useAppSelector((state) => state.deviceSettings.contactsOffer === 'shown');
  // The card stays after its switch is used, to show the progress or the denied permission.
  const [isVisible, setIsVisible] = useState(false);
  if (isUnanswered && !isVisible) setIsVisible(true);
  if (!contactsSync || !isVisible) return null;

  async function declineOffer(sync: ContactsSync) {
    await sync.setEnabled(false);
    setIsVisible(false);
  }

  return (
    <>
      <ContactsSyncCard />
      {isUnanswered && (
        <Button
          label="Not now"
          variant="plain"
          className="-my-3"
          onPress={() => void declineOffer(contactsSync).catch(showErrorToast)}
        />
      )}
    </>
  );
}
