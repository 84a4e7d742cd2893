import { LinkCard } from '@/components/records/LinkCard';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useConfirm, type Confirmation } from '@/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { isConnectionError } from '@/services/api/api-errors';
import { getErrorMessage } from '@/services/error-message';
import { getLocalDate } from '@/utils/dates';
import { CalendarAppList } from '../components/CalendarAppList';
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
  const { feed, error, isSaving, retryLoad, createLink, revokeLink } = useCalendarFeed();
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
        title={isConnectionError(error) ? 'This needs a connection' : "Your feed didn't load"}
        message={getErrorMessage(error)}
      >
        <Button label="Retry" onPress={retryLoad} />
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
      {feed.url === undefined ? (
        <ListCard>
          <ListRow
            title="Your feed is on"
            subtitle={`Since ${formatShortDate(getLocalDate(new Date(feed.createdAt)))}. Calendar apps can take up to a day to show a change.`}
            leading={<IconTile icon="checkmark-circle-outline" tone="success" />}
          />
          <ListRow
            title="The link is hidden"
            subtitle="It is shown only once. To add another calendar, create a new link."
            leading={<IconTile icon="eye-off-outline" tone="neutral" />}
          />
        </ListCard>
      ) : (
        <>
          <CalendarAppList feedUrl={feed.url} />
          <LinkCard
            title="Your private link"
            description="It is shown only now. Anyone who has it can see your bookings."
            url={feed.url}
          />
          <Text variant="caption" color="secondary" className="px-1">
            You can also share the link to your computer, and add a calendar from a URL in Google
            Calendar or Outlook there.
          </Text>
        </>
      )}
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
