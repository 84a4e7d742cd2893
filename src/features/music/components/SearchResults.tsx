import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import {
  findMatchingEntry,
  MUSIC_LIST_STYLES,
  MUSIC_LISTS,
  type MusicList,
} from '@/domain/music-entries';
import type { ServerSearch } from '@/hooks/useServerSearch';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { CatalogueTrack, MusicEntryRecord } from '@/services/api/generated';
import { listCandidates, type Candidate } from '../utils/search-candidates';
import { SearchResultRow } from './SearchResultRow';

const LIST_OPTIONS = MUSIC_LISTS.map((value) => ({
  value,
  label: `Add to ${MUSIC_LIST_STYLES[value].label}`,
}));

interface SearchResultsProps {
  query: string;
  search: ServerSearch<CatalogueTrack>;
  entries: MusicEntryRecord[];
  selectedList: MusicList;
  onSelectList: (list: MusicList) => void;
  onAddCandidate: (candidate: Candidate) => void;
  onAddManually: () => void;
}

export function SearchResults(props: SearchResultsProps) {
  const { query, search, entries, selectedList, onSelectList, onAddCandidate, onAddManually } =
    props;
  const { status, results, retry } = search;
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);

  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="gap-3 px-4 pb-4 pt-3"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <SegmentedControl
        options={LIST_OPTIONS}
        selectedValue={selectedList}
        onSelect={onSelectList}
      />
      {status === 'failed' && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="Search unavailable — add manually"
          action={isOnline ? { label: 'Retry', onPress: retry } : undefined}
        />
      )}
      {status === 'loaded' && results.length === 0 && (
        <Notice
          tone="neutral"
          icon="search-outline"
          title="Not in the catalogue"
          message="Check the spelling, or add it yourself."
        />
      )}
      {status === 'loading' && results.length === 0 && <Skeleton rowCount={2} />}
      {results.length > 0 && (
        <ListCard>
          {listCandidates(results, query).map((candidate) => (
            <SearchResultRow
              key={candidate.catalogueId ?? candidate.artist}
              candidate={candidate}
              currentList={findMatchingEntry(entries, candidate)?.list}
              selectedList={selectedList}
              onPress={() => onAddCandidate(candidate)}
            />
          ))}
        </ListCard>
      )}
      <Button
        label="Add manually"
        icon="create-outline"
        variant="secondary"
        onPress={onAddManually}
      />
    </ScrollView>
  );
}
