import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCurrentEvent } from '@/hooks/useCurrentEvent';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ScrollContent } from '@/layouts/ScrollContent';
import { selectIsOffline } from '@/store/sync-selectors';
import { CredentialsCard } from '../components/CredentialsCard';
import { LockNotice } from '../components/LockNotice';
import { VisibilitySummary } from '../components/VisibilitySummary';
import { useSharePage } from '../hooks/useSharePage';

function composeInvitation(eventTitle: string, url: string, pin: string | undefined): string {
  const invitation = `Here is the plan for ${eventTitle}: the running order, the music and your documents.\n${url}`;
  return pin ? `${invitation}\nPIN: ${pin}` : invitation;
}

export function EventShareScreen() {
  const event = useCurrentEvent();
  const { shareSheet } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const page = useSharePage(event.id);
  const { url, pin, lockedUntil, runningAction } = page;
  const areActionsDisabled = isOffline || runningAction !== undefined;

  return (
    <ScrollContent>
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="A connection is needed"
          message={
            url
              ? 'Your client can still open the page. Changing the PIN or revoking needs signal.'
              : 'You can create the share page once you have signal.'
          }
        />
      )}
      <ErrorNotice error={page.error} onRetry={page.retryAction} />
      {lockedUntil !== null && <LockNotice lockedUntil={lockedUntil} />}
      {url ? (
        <>
          <CredentialsCard url={url} pin={pin} />
          <Button
            label="Send to client"
            icon="share-outline"
            onPress={() =>
              void shareSheet
                .shareText(composeInvitation(event.title, url, pin))
                .catch(showErrorToast)
            }
          />
          <View className="flex-row flex-wrap gap-3">
            <Button
              label="Regenerate PIN"
              variant="secondary"
              className="grow"
              isLoading={runningAction === 'regenerate'}
              isDisabled={areActionsDisabled}
              onPress={page.regeneratePin}
            />
            <Button
              label="Revoke"
              variant="danger"
              className="grow"
              isLoading={runningAction === 'revoke'}
              isDisabled={areActionsDisabled}
              onPress={page.revokePage}
            />
          </View>
        </>
      ) : (
        <Card className="items-center gap-2 p-5">
          <IconTile icon="link" />
          <Text role="heading" variant="title" className="text-center">
            Show your client the plan
          </Text>
          <Text color="secondary" className="text-center">
            A read-only page, protected by a PIN. It opens in any browser and stays up to date.
          </Text>
          <Button
            label="Create share page"
            className="mt-2 self-stretch"
            isLoading={runningAction === 'create'}
            isDisabled={isOffline}
            onPress={page.createPage}
          />
        </Card>
      )}
      <VisibilitySummary eventId={event.id} />
    </ScrollContent>
  );
}
