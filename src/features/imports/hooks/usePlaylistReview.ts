import { useMemo, useState } from 'react';
import type { MusicList } from '@/domain/music-entries';
import { useEventChildren } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { draftCreate, draftUpdate, type MutationDraft } from '@/sync/mutation-drafts';
import { planPlaylistImport } from '../utils/plan-playlist-import';
import type { PlaylistEntry } from '../utils/playlist-entry';

/** The user's choices about a playlist, and the mutations that follow from them. */
export function usePlaylistReview(eventId: string, playlistEntries: PlaylistEntry[]) {
  const { generateId } = useServices();
  const eventEntries = useEventChildren('musicEntry', eventId);
  const [list, setList] = useState<MusicList>('wanted');
  const [shouldMoveConflicts, setShouldMoveConflicts] = useState(false);
  const plan = useMemo(
    () => planPlaylistImport(playlistEntries, list, eventEntries),
    [playlistEntries, list, eventEntries],
  );
  const movedEntries = shouldMoveConflicts ? plan.conflicts : [];

  function createDrafts(): MutationDraft[] {
    const creates = plan.additions.map((entry) =>
      draftCreate('musicEntry', generateId(), {
        ...entry,
        eventId,
        catalogueId: null,
        played: false,
      }),
    );
    const moves = movedEntries.map((entry) =>
      draftUpdate('musicEntry', entry, { list: entry.list === 'wanted' ? 'avoid' : 'wanted' }),
    );
    return [...creates, ...moves];
  }

  return {
    ...plan,
    eventEntries,
    list,
    setList,
    shouldMoveConflicts,
    setShouldMoveConflicts,
    changeCount: plan.additions.length + movedEntries.length,
    resultingEntryCount: eventEntries.length + plan.additions.length,
    createDrafts,
  };
}
