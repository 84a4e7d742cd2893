import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/utils/toast';

export function FeedLinkCard({ url }: { url: string }) {
  const { clipboard } = useServices();
  const openLink = useOpenLink();

  async function copyLink() {
    await clipboard.copyText(url);
    showToast('Link copied');
  }

  return (
    <Card className="gap-3 p-4">
      <View>
        <Text role="heading" variant="heading">
          Your private link
        </Text>
        <Text variant="caption" color="secondary">
          It is shown only now. Anyone who has it can see your bookings.
        </Text>
      </View>
      <View className="rounded-control bg-muted px-3.5 py-3">
        <Text variant="caption" selectable>
          {url}
        </Text>
      </View>
      <Button
        label="Add to my calendar"
        icon="calendar-outline"
        onPress={() => openLink(url.replace(/^https?/, 'webcal'))}
      />
      <Button
        label="Copy link"
        icon="copy-outline"
        variant="secondary"
        onPress={() => void copyLink()}
      />
      <Text variant="caption" color="secondary">
        For Google Calendar or Outlook, copy the link, open their website and add a calendar from a
        URL.
      </Text>
    </Card>
  );
}
