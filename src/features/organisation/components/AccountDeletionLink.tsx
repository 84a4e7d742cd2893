import { View } from 'react-native';
import { DeletionSheet } from '@/components/sheets/DeletionSheet';
import { TextButton } from '@/components/ui/TextButton';
import { useDeletions } from '@/hooks/useDeletions';
import { useDisclosure } from '@/hooks/useDisclosure';

/** A user without an organisation cannot reach Settings, where this action otherwise is. */
export function AccountDeletionLink() {
  const { deleteOwnAccount } = useDeletions();
  const sheet = useDisclosure();
  return (
    <>
      <View className="mt-3 items-center">
        <TextButton label="Delete account" color="secondary" onPress={sheet.open} />
      </View>
      {sheet.isOpen && (
        <DeletionSheet
          title="Delete your account?"
          message="Your name, e-mail address and password are removed from Cuebook."
          onDelete={deleteOwnAccount}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
