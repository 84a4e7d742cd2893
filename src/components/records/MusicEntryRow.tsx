import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import {
  formatDuration,
  getEntryDescription,
  getEntryName,
  MUSIC_LIST_STYLES,
} from '@/domain/music-entries';
import type { MusicEntryRecord } from '@/services/api/generated';
import { UnsyncedIcon } from './UnsyncedBadge';

/** An entry in an import's preview has no `id` yet. */
type ShownEntry = Pick<MusicEntryRecord, 'list' | 'kind' | 'title' | 'artist' | 'durationSec'> &
  Partial<Pick<MusicEntryRecord, 'id' | 'played'>>;

function getEntryIcon({ list, kind }: ShownEntry): IconName {
  if (list === 'avoid') return 'ban-outline';
  return kind === 'artist' ? 'person' : 'musical-note';
}

interface MusicEntryRowProps {
  entry: ShownEntry;
  isByAvoidedArtist: boolean;
  onPress?: () => void;
}

export function MusicEntryRow({ entry, isByAvoidedArtist, onPress }: MusicEntryRowProps) {
  return (
    <ListRow
      title={getEntryName(entry)}
      subtitle={getEntryDescription(entry)}
      leading={<IconTile icon={getEntryIcon(entry)} tone={MUSIC_LIST_STYLES[entry.list].tone} />}
      trailing={
        <>
          {entry.id !== undefined && <UnsyncedIcon recordId={entry.id} />}
          {entry.durationSec !== null && (
            <Text variant="caption" color="secondary">
              {formatDuration(entry.durationSec)}
            </Text>
          )}
        </>
      }
      onPress={onPress}
    >
      {(isByAvoidedArtist || entry.played) && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {isByAvoidedArtist && <Badge label="Artist is on Avoid" tone="warning" />}
          {entry.played && <Badge label="Played" tone="success" icon="checkmark" />}
        </View>
      )}
    </ListRow>
  );
}
