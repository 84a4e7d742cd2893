import { LinkCard } from '@/components/records/LinkCard';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { selectIsOwner } from '@/domain/organisation-selectors';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { useRequestFormSettings } from '../hooks/useRequestFormSettings';

export function RequestFormScreen() {
  const [form] = useRecords('requestForm');
  const isOwner = useAppSelector(selectIsOwner);
  const openLink = useOpenLink();
  const { isSaving, failure, setActive, replaceLink } = useRequestFormSettings();

  return (
    <DetailLayout title="Request form">
      <ScrollContent>
        <ErrorNotice error={failure?.error} onRetry={failure?.retry} />
        {form?.active ? (
          <>
            <LinkCard
              title="Your link"
              description="Put it on your website or profile. Requests arrive in Cuebook for your whole team."
              url={form.url}
            />
            <ListCard>
              <ListRow
                title="Open the form"
                subtitle="See it as your clients do."
                leading={<IconTile icon="globe-outline" />}
                trailing={<Icon name="open-outline" size={18} />}
                onPress={() => openLink(form.url)}
              />
            </ListCard>
          </>
        ) : (
          <EmptyView
            icon="globe"
            title="Let clients come to you"
            message="Get a link for your website or profile, where anyone can ask for a date. The form shows only your organisation's name."
          >
            {isOwner ? (
              <Button
                label="Turn on the form"
                isLoading={isSaving}
                onPress={() => setActive(true)}
              />
            ) : (
              <Notice tone="neutral" icon="key-outline" message="Ask the Owner to turn it on." />
            )}
          </EmptyView>
        )}
        {form?.active && isOwner && (
          <ListCard>
            <SwitchRow
              label="Accept requests"
              description="The link stays the same if you pause."
              leading={<IconTile icon="mail-outline" />}
              value
              isDisabled={isSaving}
              onValueChange={setActive}
            />
            <ListRow
              title="Replace link"
              subtitle="If it gets spam, or is somewhere it shouldn't be."
              leading={<IconTile icon="refresh-outline" tone="danger" />}
              onPress={() => void replaceLink()}
            />
          </ListCard>
        )}
      </ScrollContent>
    </DetailLayout>
  );
}
