import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import {
  formatDuration,
  getEntryDescription,
  getEntryName,
  MUSIC_LIST_STYLES,
  type MusicList,
} from '@/domain/music-entries';
import { joinDetails } from '@/utils/text';
import type { Candidate } from '../utils/search-candidates';

interface SearchResultRowProps {
  candidate: Candidate;
  /** The list that already holds the candidate. */
  currentList: MusicList | undefined;
  selectedList: MusicList;
  onPress: () => void;
}

export function SearchResultRow(props: SearchResultRowProps) {
  const { candidate, currentList, selectedList, onPress } = props;
  const duration = candidate.durationSec ? formatDuration(candidate.durationSec) : undefined;
  return (
    <ListRow
      title={getEntryName(candidate)}
      subtitle={joinDetails([getEntryDescription(candidate), duration])}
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
