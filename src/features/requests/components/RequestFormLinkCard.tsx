import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/utils/toast';

export function RequestFormLinkCard({ url }: { url: string }) {
  const { clipboard, shareSheet } = useServices();
  const openLink = useOpenLink();

  async function copyLink() {
    await clipboard.copyText(url);
    showToast('Link copied');
  }

  return (
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <Text variant="heading">Your link</Text>
        <Text variant="caption" color="secondary">
          Put it on your website or profile. Requests arrive in Cuebook for your whole team.
        </Text>
      </View>
      <View className="rounded-control bg-muted p-3">
        <Text selectable>{url}</Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Copy link"
          icon="copy-outline"
          className="grow"
          onPress={() => void copyLink()}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          className="grow"
          onPress={() => void shareSheet.shareText(url)}
        />
      </View>
      <Button
        label="Open the form"
        icon="open-outline"
        variant="plain"
        onPress={() => openLink(url)}
      />
    </Card>
  );
}
