import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { useConfirm, type Confirmation } from '@/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { getErrorMessage } from '@/services/error-message';
import { getLocalDate } from '@/utils/dates';
import { FeedLinkCard } from '../components/FeedLinkCard';
import { useCalendarFeed } from '../hooks/useCalendarFeed';

const REPLACE_CONFIRMATION: Confirmation = {
  title: 'Create a new link?',
  message: 'Calendars that use the current link stop updating.',
  confirmLabel: 'Create link',
};

const REVOKE_CONFIRMATION: Confirmation = {
  title: 'Turn off the calendar feed?',
  message: 'Calendars that use your link stop updating.',
  confirmLabel: 'Turn off',
  isDestructive: true,
};

function CalendarFeedContent() {
  const { feed, error, isSaving, loadFeed, createLink, revokeLink } = useCalendarFeed();
  const { formatShortDate } = useFormatter();
  const confirmAction = useConfirm();

  async function runIfConfirmed(confirmation: Confirmation, action: () => Promise<void>) {
    if (await confirmAction(confirmation)) await action();
  }

  if (!feed && error === undefined) return <Skeleton rowCount={2} />;
  if (!feed) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title="This needs a connection"
        message={getErrorMessage(error)}
      >
        <Button label="Retry" onPress={loadFeed} />
      </EmptyView>
    );
  }
  if (feed.createdAt === null) {
    return (
      <EmptyView
        icon="calendar-outline"
        title="See bookings in your own calendar"
        message="A private link shows your events and appointments in Apple Calendar, Google Calendar or Outlook. Fees and notes stay in Cuebook."
      >
        <ErrorNotice error={error} />
        <Button
          label="Create my link"
          icon="link"
          isLoading={isSaving}
          onPress={() => void createLink()}
        />
      </EmptyView>
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          title="Your feed is on"
          subtitle={`Since ${formatShortDate(getLocalDate(new Date(feed.createdAt)))}. Calendar apps can take up to a day to show a change.`}
          leading={<IconTile icon="checkmark-circle-outline" tone="success" />}
        />
      </ListCard>
      {feed.url !== undefined && <FeedLinkCard url={feed.url} />}
      <ErrorNotice error={error} />
      {feed.url === undefined && (
        <Button
          label="Create a new link"
          icon="refresh"
          variant="secondary"
          isDisabled={isSaving}
          onPress={() => void runIfConfirmed(REPLACE_CONFIRMATION, createLink)}
        />
      )}
      <Button
        label="Turn off"
        variant="danger"
        isDisabled={isSaving}
        onPress={() => void runIfConfirmed(REVOKE_CONFIRMATION, revokeLink)}
      />
    </>
  );
}

export function CalendarFeedScreen() {
  return (
    <DetailLayout title="Calendar feed">
      <ScrollContent>
        <CalendarFeedContent />
      </ScrollContent>
    </DetailLayout>
  );
}
