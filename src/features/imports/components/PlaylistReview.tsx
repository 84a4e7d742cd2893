import type { ReactNode } from 'react';
import { MusicEntryRow } from '@/components/records/MusicEntryRow';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  findAvoidedArtist,
  getEntryName,
  MAX_MUSIC_ENTRIES_PER_EVENT,
  MUSIC_LIST_STYLES,
  MUSIC_LISTS,
} from '@/domain/music-entries';
import { ScrollContent } from '@/layouts/ScrollContent';
import { formatCount } from '@/utils/text';
import type { FileImport } from '../hooks/useFileImport';
import { useImportSubmission } from '../hooks/useImportSubmission';
import { usePlaylistReview } from '../hooks/usePlaylistReview';
import type { Playlist } from '../utils/playlist-entry';
import { ImportReview } from './ImportReview';
import { PlaylistLimitNotice } from './PlaylistLimitNotice';

const MAX_NAMED_CONFLICT_COUNT = 5;
const LIST_OPTIONS = MUSIC_LISTS.map((list) => ({
  value: list,
  label: `Into ${MUSIC_LIST_STYLES[list].label}`,
}));

interface PlaylistReviewProps {
  eventId: string;
  playlist: Playlist;
  renderSource: (summary: string) => ReactNode;
  fileImport?: FileImport;
  onImported: (changeCount: number) => void;
}

function PlaylistPlanReview({
  eventId,
  playlist,
  renderSource,
  fileImport,
  onImported,
}: PlaylistReviewProps) {
  const review = usePlaylistReview(eventId, playlist.entries);
  const { isSubmitting, submitDrafts } = useImportSubmission();
  const { conflicts, duplicateCount, changeCount, resultingEntryCount } = review;
  const isOverLimit = resultingEntryCount > MAX_MUSIC_ENTRIES_PER_EVENT;
  const conflictNames = conflicts.slice(0, MAX_NAMED_CONFLICT_COUNT).map(getEntryName).join(', ');

  const header = (
    <>
      {renderSource(
        duplicateCount > 0 ? `${formatCount(duplicateCount, 'duplicate')} skipped` : '',
      )}
      {playlist.entries.some((entry) => !entry.list) && (
        <SegmentedControl
          options={LIST_OPTIONS}
          selectedValue={review.list}
          onSelect={review.setList}
        />
      )}
      {conflicts.length > 0 && (
        <ListCard>
          <SwitchRow
            label={`Move ${formatCount(conflicts.length, 'track')} from the other list`}
            description={
              conflicts.length > MAX_NAMED_CONFLICT_COUNT ? `${conflictNames}…` : conflictNames
            }
            value={review.shouldMoveConflicts}
            onValueChange={review.setShouldMoveConflicts}
          />
        </ListCard>
      )}
      {isOverLimit && <PlaylistLimitNotice resultingEntryCount={resultingEntryCount} />}
    </>
  );

  return (
    <ImportReview
      header={header}
      records={review.additions}
      renderRecord={(entry) => (
        <MusicEntryRow
          entry={entry}
          isByAvoidedArtist={
            entry.list === 'wanted' && !!findAvoidedArtist(review.eventEntries, entry)
          }
        />
      )}
      validationErrors={playlist.validationErrors}
      fileImport={fileImport}
      submitLabel={`Add ${formatCount(changeCount, 'track')}`}
      canSubmit={changeCount > 0 && !isOverLimit}
      isSubmitting={isSubmitting}
      onSubmit={() => void submitDrafts(review.createDrafts(), () => onImported(changeCount))}
    />
  );
}

export function PlaylistReview(props: PlaylistReviewProps) {
  const entryCount = props.playlist.entries.length;
  if (entryCount <= MAX_MUSIC_ENTRIES_PER_EVENT) return <PlaylistPlanReview {...props} />;

  // Planning the import of a whole music library would block the JavaScript thread for seconds.
  return (
    <ScrollContent>
      {props.renderSource(formatCount(entryCount, 'track'))}
      <PlaylistLimitNotice />
    </ScrollContent>
  );
}
