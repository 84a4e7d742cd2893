import { Platform } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useServices } from '@/hooks/useServices';

/** Google Calendar subscribes on its website only; its Android app fails on a `?cid=` link. */
const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/u/0/r/settings/addbyurl';

/** Starts a subscription to `feedUrl`. Only iOS has a built-in handler for `webcal:` URLs. */
export function CalendarAppList({ feedUrl }: { feedUrl: string }) {
  const { clipboard } = useServices();
  const openLink = useOpenLink();

  function openGoogleCalendar() {
    clipboard.copyText(feedUrl).then(() => openLink(GOOGLE_SUBSCRIPTION_URL), showErrorToast);
  }

  return (
    <ListCard>
      {Platform.OS === 'ios' && (
        <ListRow
          title="Add to Apple Calendar"
          subtitle="Then tap Subscribe."
          leading={<IconTile icon="logo-apple" tone="neutral" />}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={() => openLink(feedUrl.replace(/^https?/, 'webcal'))}
        />
      )}
      <ListRow
        title="Add to Google Calendar"
        subtitle="Paste the link on the page that opens, then turn on Sync in the Calendar app."
        leading={<IconTile icon="logo-google" />}
        trailing={<Icon name="open-outline" size={18} />}
        onPress={openGoogleCalendar}
      />
    </ListCard>
  );
}
