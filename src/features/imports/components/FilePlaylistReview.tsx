import { useMemo } from 'react';
import type { FileImport, LoadedFile } from '../hooks/useFileImport';
import { FileSummary } from './FileSummary';
import { PlaylistReview } from './PlaylistReview';

interface FilePlaylistReviewProps {
  eventId: string;
  fileImport: FileImport;
  loadedFile: LoadedFile;
  onImported: (changeCount: number) => void;
}

export function FilePlaylistReview({ loadedFile, ...props }: FilePlaylistReviewProps) {
  const { records, validationErrors } = loadedFile.preview;
  const entries = useMemo(
    () => records.flatMap((record) => (record.entityType === 'musicEntry' ? [record.values] : [])),
    [records],
  );

  return (
    <PlaylistReview
      {...props}
      playlist={{ entries, validationErrors }}
      renderSource={(summary) => (
        <FileSummary fileImport={props.fileImport} loadedFile={loadedFile} summary={summary} />
      )}
    />
  );
}
