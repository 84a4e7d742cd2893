import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenLink } from '@/hooks/useOpenLink';
import { createEmailUrl, createPhoneUrl } from '@/utils/contact-urls';

interface ContactButtonsProps {
  name: string;
  phone: string | null;
  email: string | null;
}

/** Call and E-mail. Each is hidden while its field is empty. */
export function ContactButtons({ name, phone, email }: ContactButtonsProps) {
  const openLink = useOpenLink();
  return (
    <View className="flex-row gap-2">
      {phone ? (
        <IconButton
          icon="call-outline"
          tone="success"
          label={`Call ${name}`}
          onPress={() => openLink(createPhoneUrl(phone))}
        />
      ) : null}
      {email ? (
        <IconButton
          icon="mail-outline"
          tone="info"
          label={`E-mail ${name}`}
          onPress={() => openLink(createEmailUrl(email))}
        />
      ) : null}
    </View>
  );
}
