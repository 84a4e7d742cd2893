import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatDuration, MUSIC_LIST_STYLES, type MusicList } from '@/domain/music-entries';
import type { CatalogueTrack } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

interface SearchResultRowProps {
  track: CatalogueTrack;
  /** The list that already holds the track. */
  currentList: MusicList | undefined;
  selectedList: MusicList;
  onPress: () => void;
}

export function SearchResultRow({
  track,
  currentList,
  selectedList,
  onPress,
}: SearchResultRowProps) {
  return (
    <ListRow
      title={track.title}
      subtitle={joinDetails([track.artist, formatDuration(track.durationSec)])}
      trailing={
        currentList ? (
          <Badge {...MUSIC_LIST_STYLES[currentList]} icon="checkmark" />
        ) : (
          <Icon name="add-circle-outline" size={26} color={MUSIC_LIST_STYLES[selectedList].tone} />
        )
      }
      onPress={onPress}
    />
  );
}
