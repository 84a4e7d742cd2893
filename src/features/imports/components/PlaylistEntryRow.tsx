import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import {
  findAvoidedArtist,
  formatDuration,
  getEntryDescription,
  getEntryName,
  MUSIC_LIST_STYLES,
} from '@/domain/music-entries';
import type { MusicEntryRecord } from '@/services/api/generated';
import type { ListedEntry } from '../utils/plan-playlist-import';

interface PlaylistEntryRowProps {
  entry: ListedEntry;
  eventEntries: MusicEntryRecord[];
}

export function PlaylistEntryRow({ entry, eventEntries }: PlaylistEntryRowProps) {
  const isWanted = entry.list === 'wanted';
  const avoidedArtist = isWanted ? findAvoidedArtist(eventEntries, entry) : undefined;

  return (
    <ListRow
      title={getEntryName(entry)}
      subtitle={getEntryDescription(entry)}
      leading={
        <IconTile
          icon={isWanted ? 'musical-note' : 'ban-outline'}
          tone={MUSIC_LIST_STYLES[entry.list].tone}
        />
      }
      trailing={
        entry.durationSec !== null && (
          <Text variant="caption" color="secondary">
            {formatDuration(entry.durationSec)}
          </Text>
        )
      }
    >
      {avoidedArtist && (
        <Text variant="caption" weight="medium" color="warning">
          {avoidedArtist.artist} is on the Avoid list
        </Text>
      )}
    </ListRow>
  );
}
