import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/utils/toast';

interface LinkCardProps {
  title: string;
  description: string;
  url: string;
}

/** Shows `url` with the buttons that copy and share it. */
export function LinkCard({ title, description, url }: LinkCardProps) {
  const { clipboard, shareSheet } = useServices();

  function copyLink() {
    clipboard.copyText(url).then(() => showToast('Link copied'), showErrorToast);
  }

  function shareLink() {
    shareSheet.shareText(url).catch(showErrorToast);
  }

  return (
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
      <View className="rounded-control bg-muted px-3.5 py-3">
        <Text variant="caption" selectable>
          {url}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Copy link" icon="copy-outline" className="grow" onPress={copyLink} />
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          className="grow"
          onPress={shareLink}
        />
      </View>
    </Card>
  );
}
