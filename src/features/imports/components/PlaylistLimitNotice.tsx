import { Notice } from '@/components/ui/Notice';
import { MAX_MUSIC_ENTRIES_PER_EVENT } from '@/domain/music-entries';
import { formatNumber } from '@/utils/text';

/** `resultingEntryCount` includes the entries that the event already has. */
export function PlaylistLimitNotice({ resultingEntryCount }: { resultingEntryCount?: number }) {
  const limitText = `An event holds up to ${formatNumber(MAX_MUSIC_ENTRIES_PER_EVENT)} tracks and artists`;
  const resultText = resultingEntryCount
    ? `, and this one would have ${formatNumber(resultingEntryCount)}`
    : '';
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title="This playlist is too long"
      message={`${limitText}${resultText}. Import a shorter list.`}
    />
  );
}
