import { router } from 'expo-router';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { ListCard } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentEvent } from '@/hooks/useCurrentEvent';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useEventChildren } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { formatMusicCsv, formatMusicText } from '../utils/format-music-lists';

/** Imports into, and shares, the music lists of the event whose tab is showing. */
export function PlaylistActions() {
  const { fileStore, shareSheet } = useServices();
  const event = useCurrentEvent();
  const entries = useEventChildren('musicEntry', event.id);
  const shareMenu = useDisclosure();

  async function shareCsv() {
    const fileUri = await fileStore.writeTemporaryFile(formatMusicCsv(entries));
    await shareSheet.shareFile(fileUri, `${event.title} music.csv`);
  }

  return (
    <>
      <ListCard>
        <ListRow
          title="Import a playlist"
          subtitle="Paste your client’s list, or use a file"
          leading={<IconTile icon="download-outline" />}
          onPress={() => router.push(`/events/${event.id}/import-playlist`)}
        />
        {entries.length > 0 && (
          <ListRow
            title="Share the lists"
            subtitle="As a message or a CSV file"
            leading={<IconTile icon="share-outline" />}
            onPress={shareMenu.open}
          />
        )}
      </ListCard>
      {shareMenu.isOpen && (
        <ActionSheet
          title="Share the lists"
          onClose={shareMenu.close}
          actions={[
            {
              label: 'As text',
              description: 'For a message or an e-mail',
              icon: 'chatbubble-outline',
              onPress: () =>
                void shareSheet
                  .shareText(formatMusicText(event.title, entries))
                  .catch(showErrorToast),
            },
            {
              label: 'As a CSV file',
              description: 'For a spreadsheet or a playlist tool',
              icon: 'grid-outline',
              onPress: () => void shareCsv().catch(showErrorToast),
            },
          ]}
        />
      )}
    </>
  );
}
