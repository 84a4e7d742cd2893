import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useRef, useState } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { parsePastedPlaylist } from '../utils/parse-pasted-playlist';
import { PlaylistReview } from './PlaylistReview';
import { SourceCard } from './SourceCard';

interface PastedPlaylistReviewProps {
  eventId: string;
  text: string;
  onEdit: () => void;
  onImported: (changeCount: number) => void;
}

export function PastedPlaylistReview({
  eventId,
  text,
  onEdit,
  onImported,
}: PastedPlaylistReviewProps) {
  const navigation = useNavigation();
  const isImportedRef = useRef(false);
  const [isTitleFirst, setIsTitleFirst] = useState(false);
  const playlist = useMemo(
    () => parsePastedPlaylist(text, isTitleFirst ? 'titleFirst' : 'artistFirst'),
    [text, isTitleFirst],
  );

  // Back returns to the text instead of discarding it.
  usePreventRemove(true, ({ data }) => {
    if (isImportedRef.current) navigation.dispatch(data.action);
    else onEdit();
  });

  return (
    <PlaylistReview
      eventId={eventId}
      playlist={playlist}
      onImported={(changeCount) => {
        isImportedRef.current = true;
        onImported(changeCount);
      }}
      renderSource={(summary) => (
        <SourceCard
          icon="clipboard-outline"
          title="Pasted list"
          summary={summary}
          action={{ label: 'Edit', onPress: onEdit }}
        >
          <SwitchRow
            label="Title comes first"
            description={
              isTitleFirst ? 'Get Lucky - Daft Punk' : 'Turn on if titles and artists are swapped'
            }
            value={isTitleFirst}
            onValueChange={setIsTitleFirst}
          />
        </SourceCard>
      )}
    />
  );
}
