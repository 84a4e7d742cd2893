import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import type { MusicList } from '@/domain/music-entries';
import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import { useCurrentEvent } from '@/hooks/useCurrentEvent';
import { useMusicEntries } from '@/hooks/useMusicEntries';
import type { MusicEntryRecord } from '@/services/api/generated';
import { EntryMenu } from '../components/EntryMenu';
import { EntrySheet } from '../components/EntrySheet';
import { MusicLists } from '../components/MusicLists';
import { PreferencesSection } from '../components/PreferencesSection';
import { PreferencesSheet } from '../components/PreferencesSheet';
import { SearchResults } from '../components/SearchResults';
import { useMusicEditor, type NewEntry } from '../hooks/useMusicEditor';
import type { Candidate } from '../utils/search-candidates';

const MAX_QUERY_LENGTH = 200;

type OpenSheet =
  | { name: 'add'; list: MusicList }
  | { name: 'menu' | 'edit'; entry: MusicEntryRecord }
  | { name: 'preferences' };

/** `footer` goes under the preferences. */
export function MusicScreen({ footer }: { footer: ReactNode }) {
  const event = useCurrentEvent();
  const entries = useMusicEntries(event.id);
  const editor = useMusicEditor(event.id, entries);
  const [query, setQuery] = useState('');
  const search = useCatalogueSearch(query);
  const [selectedList, setSelectedList] = useState<MusicList>('wanted');
  const [sheet, setSheet] = useState<OpenSheet>();
  const isAddingRef = useRef(false);
  const closeSheet = () => setSheet(undefined);

  async function addEntry(values: NewEntry) {
    const isSaved = await editor.addEntry(values);
    if (isSaved) setQuery('');
    return isSaved;
  }

  async function addCandidate(candidate: Candidate) {
    // A double tap would otherwise pass the duplicate check twice.
    if (isAddingRef.current) return;
    isAddingRef.current = true;
    await addEntry({ ...candidate, list: selectedList });
    isAddingRef.current = false;
  }

  return (
    <>
      <View className="px-4 pb-1 pt-4">
        <SearchField
          placeholder="Search a track or an artist"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
        />
      </View>
      {search.status === 'idle' ? (
        <MusicLists
          entries={entries}
          footer={
            <View className="gap-4">
              <PreferencesSection
                musicNote={event.musicNote}
                onEdit={() => setSheet({ name: 'preferences' })}
              />
              {footer}
            </View>
          }
          onAddManually={(list) => setSheet({ name: 'add', list })}
          onPressEntry={(entry) => setSheet({ name: 'menu', entry })}
        />
      ) : (
        <SearchResults
          query={query}
          search={search}
          entries={entries}
          selectedList={selectedList}
          onSelectList={setSelectedList}
          onAddCandidate={(candidate) => void addCandidate(candidate)}
          onAddManually={() => setSheet({ name: 'add', list: selectedList })}
        />
      )}

      {sheet?.name === 'add' && (
        <EntrySheet
          title="Add a track or an artist"
          initialValues={{ kind: 'track', list: sheet.list, title: query.trim(), artist: '' }}
          onSubmit={addEntry}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'menu' && (
        <EntryMenu
          entry={sheet.entry}
          editor={editor}
          onEdit={() => setSheet({ name: 'edit', entry: sheet.entry })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'edit' && (
        <EntrySheet
          title={`Edit ${sheet.entry.kind}`}
          initialValues={sheet.entry}
          onSubmit={(values) => editor.updateEntry(sheet.entry, values)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'preferences' && <PreferencesSheet event={event} onClose={closeSheet} />}
    </>
  );
}
