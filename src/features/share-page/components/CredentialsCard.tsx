import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/utils/toast';

type CredentialRowProps = PropsWithChildren<{ label: string; copiedText: string | undefined }>;

function CredentialRow({ label, copiedText, children }: CredentialRowProps) {
  const { clipboard } = useServices();
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {children}
      </View>
      {copiedText !== undefined && (
        <IconButton
          icon="copy-outline"
          tone="info"
          label={`Copy ${label}`}
          onPress={() =>
            void clipboard
              .copyText(copiedText)
              .then(() => showToast(`${label} copied`), showErrorToast)
          }
        />
      )}
    </View>
  );
}

export function CredentialsCard({ url, pin }: { url: string; pin: string | undefined }) {
  return (
    <ListCard>
      <CredentialRow label="Link" copiedText={url}>
        <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
          {url}
        </Text>
      </CredentialRow>
      <CredentialRow label="PIN" copiedText={pin}>
        <Text
          variant="display"
          color={pin ? 'foreground' : 'secondary'}
          aria-label={pin ? `PIN ${[...pin].join(' ')}` : 'PIN hidden'}
          className="tracking-[4px]"
        >
          {pin ?? '••••••'}
        </Text>
        <Text variant="caption" color={pin ? 'warning' : 'secondary'}>
          {pin
            ? "Send or copy it now. It won't be shown again."
            : 'A PIN is shown only once. If it is lost, regenerate it.'}
        </Text>
      </CredentialRow>
    </ListCard>
  );
}
