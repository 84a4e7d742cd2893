import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRecord } from '@/hooks/useRecords';
import { DetailLayout } from '@/layouts/DetailLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { navigateBack } from '@/utils/navigation';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';
import { FilePlaylistReview } from '../components/FilePlaylistReview';
import { PastedPlaylistReview } from '../components/PastedPlaylistReview';
import { PlaylistSourceForm } from '../components/PlaylistSourceForm';
import { useFileImport } from '../hooks/useFileImport';

const MAX_PASTED_LENGTH = 200_000;

const pasteFormSchema = z.object({
  text: z
    .string()
    .regex(/\S/, 'Paste some tracks, or choose a file below.')
    .max(MAX_PASTED_LENGTH, 'This is too long for one event. Paste a shorter list.'),
});

function finishImport(changeCount: number): void {
  showToast(`${formatCount(changeCount, 'track')} added`);
  navigateBack();
}

export function PlaylistImportScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useRecord('event', eventId);
  const fileImport = useFileImport('musicEntry');
  const form = useForm({ resolver: zodResolver(pasteFormSchema), defaultValues: { text: '' } });
  const [pastedText, setPastedText] = useState<string>();
  const { loadedFile } = fileImport;

  if (!event) return <MissingRecordLayout recordName="event" />;
  if (pastedText !== undefined) {
    return (
      <DetailLayout title="Import a playlist">
        <PastedPlaylistReview
          eventId={eventId}
          text={pastedText}
          onEdit={() => setPastedText(undefined)}
          onImported={finishImport}
        />
      </DetailLayout>
    );
  }
  if (loadedFile) {
    return (
      <DetailLayout title="Import a playlist">
        <FilePlaylistReview
          eventId={eventId}
          fileImport={fileImport}
          loadedFile={loadedFile}
          onImported={finishImport}
        />
      </DetailLayout>
    );
  }
  return <PlaylistSourceForm form={form} fileImport={fileImport} onPreview={setPastedText} />;
}
