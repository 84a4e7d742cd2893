import {
  findAvoidedArtist,
  findMatchingEntry,
  getEntryName,
  MAX_MUSIC_ENTRIES_PER_EVENT,
  MUSIC_LIST_STYLES,
  type MusicList,
} from '@/domain/music-entries';
import { useConfirm } from '@/hooks/useConfirm';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useServices } from '@/hooks/useServices';
import type { MusicEntryRecord } from '@/services/api/generated';
import { draftCreate, draftDelete, draftUpdate, type MutationDraft } from '@/sync/mutation-drafts';
import { formatNumber } from '@/utils/text';
import { showToast } from '@/utils/toast';
import type { ListedIdentity } from '../utils/entry-form';
import type { Candidate } from '../utils/search-candidates';

export type NewEntry = Candidate & { list: MusicList };

const NO_CATALOGUE_VALUES = { catalogueId: null, durationSec: null };

const getListLabel = (list: MusicList) => MUSIC_LIST_STYLES[list].label;

const describeDuplicate = (entry: MusicEntryRecord) =>
  `${getEntryName(entry)} is already on ${getListLabel(entry.list)}`;

export type MusicEditor = ReturnType<typeof useMusicEditor>;

/** Edits an event's music. Each function resolves with whether it saved a change. */
export function useMusicEditor(eventId: string, entries: MusicEntryRecord[]) {
  const { generateId } = useServices();
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();

  async function saveDraft(draft: MutationDraft, message: string) {
    const isSaved = await saveMutations([draft]);
    if (isSaved) showToast(message);
    return isSaved;
  }

  function showRefusal(message: string) {
    showToast(message, 'error');
    return false;
  }

  async function confirmAvoidedArtist(track: ListedIdentity) {
    const isWantedTrack = track.kind === 'track' && track.list === 'wanted';
    const avoidedArtist = isWantedTrack && findAvoidedArtist(entries, track);
    if (!avoidedArtist) return true;
    return confirmAction({
      title: `${avoidedArtist.artist} is on Avoid`,
      message: `Put ${getEntryName(track)} on Wanted as an exception?`,
      confirmLabel: 'Add anyway',
    });
  }

  async function moveEntry(entry: MusicEntryRecord, list: MusicList) {
    if (!(await confirmAvoidedArtist({ ...entry, list }))) return false;
    const message = `${getEntryName(entry)} moved to ${getListLabel(list)}`;
    return saveDraft(draftUpdate('musicEntry', entry, { list }), message);
  }

  async function offerMove(entry: MusicEntryRecord, list: MusicList) {
    const isConfirmed = await confirmAction({
      title: describeDuplicate(entry),
      message: "It can't be on both lists.",
      confirmLabel: `Move to ${getListLabel(list)}`,
    });
    return isConfirmed && moveEntry(entry, list);
  }

  async function addEntry(values: NewEntry) {
    const duplicate = findMatchingEntry(entries, values);
    if (duplicate?.list === values.list) return showRefusal(describeDuplicate(duplicate));
    if (duplicate) return offerMove(duplicate, values.list);
    if (entries.length >= MAX_MUSIC_ENTRIES_PER_EVENT) {
      const limit = formatNumber(MAX_MUSIC_ENTRIES_PER_EVENT);
      return showRefusal(`An event can have up to ${limit} tracks and artists.`);
    }
    if (!(await confirmAvoidedArtist(values))) return false;

    const record = { ...NO_CATALOGUE_VALUES, ...values, eventId, played: false };
    const message = `${getEntryName(values)} added to ${getListLabel(values.list)}`;
    return saveDraft(draftCreate('musicEntry', generateId(), record), message);
  }

  async function updateEntry(entry: MusicEntryRecord, values: ListedIdentity) {
    const otherEntries = entries.filter(({ id }) => id !== entry.id);
    const duplicate = findMatchingEntry(otherEntries, values);
    if (duplicate) return showRefusal(describeDuplicate(duplicate));
    if (!(await confirmAvoidedArtist(values))) return false;

    const isSameTrack = findMatchingEntry([entry], values) !== undefined;
    const changes = isSameTrack ? values : { ...values, ...NO_CATALOGUE_VALUES };
    return saveMutations([draftUpdate('musicEntry', entry, changes)]);
  }

  async function removeEntry(entry: MusicEntryRecord) {
    const name = getEntryName(entry);
    const isConfirmed = await confirmAction({
      title: `Remove ${name} from ${getListLabel(entry.list)}?`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    return isConfirmed && saveDraft(draftDelete('musicEntry', entry.id), `${name} removed`);
  }

  return { addEntry, updateEntry, moveEntry, removeEntry };
}
