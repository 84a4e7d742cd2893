import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useEventChildren } from '@/hooks/useRecords';
import { formatCount } from '@/utils/text';

export function VisibilitySummary({ eventId }: { eventId: string }) {
  const stepCount = useEventChildren('runStep', eventId).length;
  const attachments = useEventChildren('attachment', eventId);
  const sharedNames = attachments
    .filter((file) => file.sharedWithClient)
    .map((file) => file.fileName);
  const privateFileCount = attachments.length - sharedNames.length;

  return (
    <>
      <SectionHeader title="Your client sees" />
      <ListCard>
        <ListRow
          title="The event"
          subtitle="Title, date, times and venue"
          leading={<IconTile icon="calendar-outline" tone="success" />}
        />
        <ListRow
          title="Running order"
          subtitle={
            stepCount > 0 ? `${formatCount(stepCount, 'step')}, notes included` : 'No steps yet'
          }
          leading={<IconTile icon="time-outline" tone="success" />}
        />
        <ListRow
          title="Music"
          subtitle="Wanted, Avoid and the preferences note"
          leading={<IconTile icon="musical-note" tone="success" />}
        />
        <ListRow
          title="Shared files"
          subtitle={sharedNames.sort().join(', ') || 'None yet. Choose them under Files.'}
          leading={<IconTile icon="document-text-outline" tone="success" />}
        />
      </ListCard>
      <SectionHeader title="Stays private" />
      <ListCard>
        <ListRow
          title="Money"
          subtitle="Fee, deposit, payments and sub-rentals"
          leading={<IconTile icon="cash-outline" tone="neutral" />}
        />
        <ListRow
          title="Your preparation"
          subtitle={`Internal notes, equipment and ${privateFileCount > 0 ? formatCount(privateFileCount, 'unshared file') : 'unshared files'}`}
          leading={<IconTile icon="eye-off-outline" tone="neutral" />}
        />
      </ListCard>
    </>
  );
}
